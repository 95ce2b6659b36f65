/* A 58 mm roll prints 48 mm wide. */
@page {
  size: 58mm 120mm;
  margin: 5mm;
}
* {
  margin: 0;
}
article {
  width: 48mm;
  padding-bottom: 5mm;
  break-after: page;
  color: #000;
  font:
    9pt/1.25 Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  justify-content: space-between;
  border-bottom: 0.4mm solid;
  font-weight: 700;
}
img {
  display: block;
  width: 36mm;
  margin: auto;
}
h1 {
  margin-bottom: 2mm;
  border-bottom: 0.4mm solid;
  font-size: 16pt;
  text-align: center;
}
h2 {
  font-size: 11pt;
}
footer {
  margin-top: 2mm;
  font-size: 8pt;
}
