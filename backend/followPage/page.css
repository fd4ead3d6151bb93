body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  margin: 0;
  color: #374151;
  font:
    16px/1.4 system-ui,
    sans-serif;
}
#map {
  flex: 1;
  min-height: 45dvh;
  background: #eef0f3;
}
main {
  box-sizing: border-box;
  width: 100%;
  max-width: 40rem;
  margin: auto;
  padding: 20px;
  overflow-wrap: anywhere;
}
h1 {
  margin: 0;
  color: #111;
  font-size: 1.375rem;
  font-weight: 800;
}
p {
  margin: 4px 0 0;
}
dl:not([hidden]) {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px 16px;
  margin: 16px 0 0;
  padding: 14px;
  border-radius: 16px;
  background: #f5f5f5;
}
dd {
  margin: 0;
  color: #111;
  font-weight: 700;
}
