:root {
  --margin: max(20px, (100% - 440px) / 2);
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 12px var(--margin);
  background: var(--note);
  color: var(--on-note);
}

header div,
li span {
  min-width: 0;
}

header a {
  flex: none;
  padding: 13px 0;
  outline-color: currentcolor;
  color: inherit;
  font-size: 14px;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  padding: 20px var(--margin) 24px;
}

h1 {
  font-size: 22px;
  line-height: 28px;
}

h2 {
  font:
    600 17px/24px system-ui,
    sans-serif;
}

.lead {
  gap: 8px;
  justify-items: center;
  padding: 12px 0;
  text-align: center;
}

.lead > * {
  max-width: 100%;
}

.lead.paid,
.lead.neutral {
  padding: 28px 16px;
  border-radius: 6px;
}

.lead.neutral h1 {
  color: var(--ink);
}

.banner a {
  display: block;
  padding-top: 12px;
  color: inherit;
}

.amount {
  font: 600 40px/48px var(--serif);
  font-variant-numeric: lining-nums tabular-nums;
}

.amount.long {
  font-size: 26px;
}

.tick {
  width: 56px;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.75;
}

.code {
  gap: 8px;
  text-align: center;
}

.code img {
  width: 288px;
  max-width: 100%;
  height: auto;
  margin: auto;
  border: 1px solid var(--line);
  border-radius: 6px;
}

.split,
.lines li,
dl div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
}

#countdown {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

ol {
  display: grid;
  gap: 8px;
  padding-left: 24px;
}

.lines {
  padding: 0;
  border-top: 1px solid var(--line);
  list-style: none;
}

.lines li {
  padding: 10px 0;
  border-bottom: 1px solid var(--line);
}

.lines small {
  display: block;
  color: var(--muted);
  font-size: 14px;
}

.lines b,
dt {
  flex: none;
}

dd {
  min-width: 0;
  text-align: right;
}

button,
.button {
  width: 100%;
  text-align: center;
  white-space: normal;
}

.main {
  min-height: 56px;
  padding: 16px 20px;
}

/* Pay stays under the thumb, however many lines the invoice has. */
form {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  background: var(--paper);
}

@media print {
  header {
    color: var(--ink);
  }

  a,
  form {
    display: none;
  }
}
