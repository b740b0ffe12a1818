@font-face {
  font-family: 'Nunito-Bold';
  src: url('../src/assets/fonts/Nunito-Bold.ttf');
}

html {
  color-scheme: light dark;
  height: 100%;
  display: grid;
  place-items: center;
  background: light-dark(#e2e8f0, #020617);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

/* The body is the phone. The transform keeps the app's dialogs inside it. */
body {
  width: 100vw;
  height: 100dvh;
  margin: 0;
  transform: translate(0);
}

#root,
main {
  display: flex;
  flex-direction: column;
  height: 100%;
}

main {
  overflow: hidden;
}

main[hidden] {
  display: none;
}

option {
  background: Canvas;
}

@media (min-width: 500px) {
  body {
    width: 390px;
    max-height: 844px;
    box-shadow: 0 8px 40px #0004;
  }
}

.date-time-input {
  flex: 1;
  min-width: 0;
  padding: 0 12px;
  border: 0;
  border-radius: 14px;
  background: none;
  font:
    16px system-ui,
    sans-serif;
}
