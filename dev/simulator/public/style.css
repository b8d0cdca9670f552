@font-face {
  font-family: 'IBM Plex Serif';
  font-weight: 600;
  src: url('/serif.ttf');
}

:root {
  color-scheme: light dark;
  --paper: light-dark(#ffffff, #171214);
  --wash: light-dark(#f7f2f3, #251e21);
  --line: light-dark(#e4dadd, #3b3135);
  --outline: #8c7e83;
  --ink: light-dark(#21161a, #f6eff1);
  --muted: light-dark(#66585d, #b9abb0);
  --brand: light-dark(#a3123f, #ff9db6);
  --on-brand: light-dark(#ffffff, #3d0416);
  --note: light-dark(#8e0f37, #5e0c26);
  --on-note: #ffffff;
  --paid: light-dark(#0b6b3f, #74d9a3);
  --paid-wash: light-dark(#e3f4ea, #12301f);
  --waiting: light-dark(#7a5200, #f2c661);
  --waiting-wash: light-dark(#fff3d6, #352a0e);
  --failed: light-dark(#a83400, #ffab85);
  --failed-wash: light-dark(#ffece2, #3d1c0d);
  --serif: 'IBM Plex Serif', serif;
  --margin: max(20px, (100% - 1200px) / 2);
}

* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

body {
  background: var(--paper);
  color: var(--ink);
  font:
    16px/22px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px 32px;
  padding: 24px var(--margin);
  background: var(--note);
  color: var(--on-note);
}

h1 {
  font: 600 32px/40px var(--serif);
}

h2,
.now,
.figure {
  font: 600 22px/28px var(--serif);
  font-variant-numeric: lining-nums tabular-nums;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0 64px;
  padding: 0 var(--margin) 96px;
}

@media (width >= 960px) {
  main {
    grid-template-columns: minmax(0, 8fr) minmax(0, 7fr);
  }
}

section {
  margin-top: 32px;
}

section > form,
section > ul,
section > div {
  margin-top: 12px;
}

ul {
  padding: 0;
  border-top: 1px solid var(--line);
  list-style: none;
}

ul + div ul {
  margin-top: -12px;
  border-top: 0;
}

li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 12px 0;
  border-bottom: 1px solid var(--line);
}

a {
  color: var(--brand);
  font-weight: 600;
}

.title {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 600;
}

.muted,
label {
  color: var(--muted);
  font-size: 14px;
}

.empty {
  padding: 16px;
  border-radius: 6px;
  background: var(--wash);
  color: var(--muted);
}

.code {
  font-size: 32px;
  line-height: 40px;
  letter-spacing: 4px;
  user-select: all;
}

dd {
  font:
    13px/18px ui-monospace,
    monospace;
  word-break: break-all;
  user-select: all;
}

.chip {
  padding: 0 12px;
  border-radius: 999px;
  background: var(--wash);
  color: var(--muted);
  font-size: 13px;
  text-transform: capitalize;
}

.chip.open {
  background: var(--waiting-wash);
  color: var(--waiting);
}

.chip.paid,
.success {
  background: var(--paid-wash);
  color: var(--paid);
}

#stopped,
.failure {
  background: var(--failed-wash);
  color: var(--failed);
}

#stopped {
  padding: 12px var(--margin);
}

form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}

label {
  display: grid;
  flex: 1 1 180px;
  gap: 4px;
}

li form {
  flex-wrap: nowrap;
}

label:has([type='file']) {
  flex-basis: 260px;
}

label.wide {
  flex-basis: 100%;
}

input,
select,
textarea,
button {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  color: var(--ink);
  font:
    16px/22px system-ui,
    sans-serif;
}

input,
select,
textarea {
  width: 100%;
  min-width: 0;
  background: var(--wash);
}

textarea {
  padding: 12px;
  font:
    13px/18px ui-monospace,
    monospace;
  resize: vertical;
  word-break: break-all;
}

::file-selector-button {
  height: 46px;
  margin-right: 12px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--brand);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button {
  min-width: 72px;
  padding: 0 16px;
  background: var(--paper);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

button:hover {
  background: var(--wash);
}

button:active,
button:disabled {
  opacity: 0.7;
}

button.main {
  min-width: 96px;
  border-color: var(--brand);
  background: var(--brand);
  color: var(--on-brand);
}

.steps button {
  flex: 1 1 112px;
}

#result:not(:empty) {
  position: fixed;
  pointer-events: none;
  inset: auto 20px 24px;
  width: fit-content;
  margin: auto;
  padding: 12px 20px;
  border: 1px solid;
  border-radius: 6px;
  font-weight: 600;
}

.mail-text {
  margin-top: 8px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
