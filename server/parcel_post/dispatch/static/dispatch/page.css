* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #f3f6f5;
  color: #13211c;
  font:
    15px/21px Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 56px;
  padding: 0 16px;
  background: #0a4f3d;
  color: #fff;
  font-size: 18px;
  font-weight: 700;
}
header img {
  width: 28px;
}
main {
  display: grid;
  gap: 12px;
  max-width: 440px;
  margin: auto;
  padding: 16px;
}
section {
  padding: 16px;
  border: 1px solid #dce4e1;
  border-radius: 24px;
  background: #fff;
}
h1,
h2 {
  font-size: 18px;
  line-height: 24px;
}
p,
dt {
  color: #586862;
}
dl div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid #dce4e1;
}
dt {
  flex: none;
}
dd {
  font-weight: 500;
}
.centered {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 24px 16px;
  text-align: center;
}
.centered img {
  width: min(256px, 100%);
  aspect-ratio: 1;
}
output {
  font-size: 34px;
  font-weight: 900;
  letter-spacing: 6px;
  line-height: 40px;
}
a {
  padding: 12px;
  color: #0b6b51;
  font-weight: 500;
}
