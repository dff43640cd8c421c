body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 48px;
  min-height: 100vh;
  margin: 0;
  background: light-dark(#dcdde3, #26262b);
  font: 14px system-ui;
}

:root {
  color-scheme: light dark;
}

.phone {
  overflow: hidden;
  border: 8px solid #111;
  border-radius: 28px;
  background: light-dark(#fff, #000);
}

iframe {
  display: block;
  width: 390px;
  height: min(800px, 100vh - 48px);
  border: 0;
}

h1 {
  font-size: 18px;
}

label {
  display: grid;
  gap: 4px;
  margin-bottom: 14px;
}

label.switch {
  display: flex;
}

select {
  padding: 6px;
}
