/* A 58 mm roll prints 48 mm wide. The height fits the longest names, address and reference. */
@page {
  size: 58mm 140mm;
  margin: 5mm;
}
* {
  margin: 0;
}
article {
  width: 48mm;
  color: #000;
  font:
    8pt/1.2 Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
article + article {
  break-before: page;
}
header {
  display: flex;
  justify-content: space-between;
  border-bottom: 0.4mm solid;
  font-weight: 700;
}
img {
  display: block;
  width: 30mm;
  margin: auto;
}
h1 {
  margin-bottom: 2mm;
  border-bottom: 0.4mm solid;
  font-size: 16pt;
  text-align: center;
}
h2 {
  font-size: 10pt;
}
footer {
  margin-top: 2mm;
}
nav {
  display: none;
}
@media screen {
  body {
    display: flex;
    flex-wrap: wrap;
    align-items: start;
    gap: 16px;
    padding: 16px;
    background: #e7edea;
  }
  article {
    padding: 5mm;
    background: #fff;
  }
  nav {
    display: flex;
    align-items: center;
    justify-content: space-between;
    width: 100%;
    font:
      500 15px Roboto,
      sans-serif;
  }
  nav a {
    color: #0b6b51;
  }
  nav button {
    padding: 12px 16px;
    border: 0;
    border-radius: 10px;
    background: #0b6b51;
    color: #fff;
    font: inherit;
    cursor: pointer;
  }
}
