:root {
  color-scheme: light dark;
  --paper: #ffffff;
  --wash: #f7f2f3;
  --line: #e4dadd;
  --outline: #8c7e83;
  --ink: #21161a;
  --muted: #66585d;
  --brand: #a3123f;
  --on-brand: #ffffff;
  --brand-wash: #fbe9ee;
  --note: #8e0f37;
  --on-note: #ffffff;
  --paid: #0b6b3f;
  --paid-wash: #e3f4ea;
  --waiting: #7a5200;
  --waiting-wash: #fff3d6;
  --failed: #a83400;
  --failed-wash: #ffece2;
  --serif: 'IBM Plex Serif', ui-serif, serif;
  --margin: max(20px, (100% - 1200px) / 2);
}

/* Not light-dark(), which payers' older phones lack. */
@media screen and (prefers-color-scheme: dark) {
  :root {
    --paper: #171214;
    --wash: #251e21;
    --line: #3b3135;
    --ink: #f6eff1;
    --muted: #b9abb0;
    --brand: #ff9db6;
    --on-brand: #3d0416;
    --brand-wash: #3f1623;
    --note: #5e0c26;
    --paid: #74d9a3;
    --paid-wash: #12301f;
    --waiting: #f2c661;
    --waiting-wash: #352a0e;
    --failed: #ffab85;
    --failed-wash: #3d1c0d;
  }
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
  overflow-wrap: break-word;
}

h1 {
  font: 600 32px/40px var(--serif);
  overflow-wrap: anywhere;
}

h2,
.figure {
  font: 600 22px/28px var(--serif);
  font-variant-numeric: lining-nums tabular-nums;
}

a {
  color: var(--brand);
  font-weight: 600;
  text-underline-offset: 3px;
}

section,
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}

.muted,
label,
dt,
th {
  color: var(--muted);
  font-size: 14px;
  font-weight: 400;
}

.problem {
  color: var(--failed);
  font-size: 14px;
}

.empty,
.banner {
  padding: 16px;
  border-radius: 6px;
}

.chip {
  display: inline-block;
  padding: 0 12px;
  border-radius: 999px;
  font:
    600 13px/24px system-ui,
    sans-serif;
  white-space: nowrap;
}

.empty,
.neutral {
  background: var(--wash);
  color: var(--muted);
}

.paid {
  background: var(--paid-wash);
  color: var(--paid);
}

.waiting {
  background: var(--waiting-wash);
  color: var(--waiting);
}

.failed {
  background: var(--failed-wash);
  color: var(--failed);
}

dl div {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  gap: 16px;
  padding: 10px 0;
  border-bottom: 1px solid var(--line);
}

.table {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  max-width: 420px;
  padding: 12px 20px 12px 0;
  border-bottom: 1px solid var(--line);
  text-align: left;
  vertical-align: baseline;
}

:is(th, td):last-child {
  padding-right: 0;
}

.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.field {
  display: grid;
  gap: 4px;
}

input,
select,
textarea,
button,
.button {
  min-height: 48px;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 6px;
  color: var(--ink);
  font: inherit;
}

input,
select,
textarea {
  width: 100%;
  min-width: 0;
  background: var(--wash);
}

textarea {
  resize: vertical;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  font-size: inherit;
}

.checkbox input {
  flex: 0 0 20px;
  accent-color: var(--brand);
}

.payload {
  font:
    13px/18px ui-monospace,
    monospace;
  word-break: break-all;
}

[aria-invalid='true'] {
  border: 2px solid var(--failed);
}

button,
.button {
  justify-self: start;
  padding: 12px 20px;
  background: var(--paper);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

:is(button, .button):hover {
  background: var(--wash);
}

:is(button, .button):is(:active, :disabled) {
  opacity: 0.7;
}

:is(button, .button).main {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--on-brand);
}
