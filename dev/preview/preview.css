@font-face {
  font-family: 'IBMPlexSerif-SemiBold';
  src: url('../../mobile/assets/fonts/IBMPlexSerif-SemiBold.ttf');
}

html {
  color-scheme: light dark;
  background: light-dark(#e4dadd, #3b3135);
}

body {
  display: grid;
  grid-template: min(100dvh, 860px) / min(100vw, 430px);
  place-content: center;
  height: 100dvh;
  margin: 0;
}

#phone {
  display: flex;
  grid-area: 1 / 1;
  overflow: hidden;
}

#toasts {
  z-index: 1;
  display: grid;
  grid-area: 1 / 1;
  gap: 8px;
  place-self: start center;
  margin: 16px;
  pointer-events: none;
}

#toasts p {
  margin: 0;
  padding: 12px 20px;
  border-radius: 24px;
  background: light-dark(#21161a, #f6eff1);
  color: light-dark(#ffffff, #21161a);
  font:
    15px/20px system-ui,
    sans-serif;
}

/* react-native-web ignores `thumbColor` while a switch is on, and paints the thumb teal. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A phone draws no ring round the field in use. */
#phone input {
  outline: none;
}

input[type='date'] {
  padding: 14px 12px;
  font:
    16px system-ui,
    sans-serif;
}

.scanner {
  margin: auto 24px;
  color: white;
  font:
    15px system-ui,
    sans-serif;
}

.scanner input {
  width: 100%;
  margin: 8px 0 24px;
}
