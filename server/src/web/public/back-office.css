body > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 24px;
  min-height: 64px;
  padding: 8px var(--margin);
  background: var(--note);
  color: var(--on-note);
}

body > header form {
  display: flex;
  align-items: center;
  gap: 16px;
  font-size: 14px;
  overflow-wrap: anywhere;
}

body > header button,
body > header button:hover:enabled {
  padding: 0;
  border: 0;
  outline-color: currentcolor;
  background: none;
  color: inherit;
  text-decoration: underline;
  text-underline-offset: 3px;
}

body > nav {
  display: flex;
  gap: 28px;
  padding: 0 var(--margin);
  border-bottom: 1px solid var(--line);
  overflow-x: auto;
}

body > nav a {
  padding: 14px 0 11px;
  border-bottom: 3px solid transparent;
  color: var(--muted);
  text-decoration: none;
  white-space: nowrap;
}

body > nav a:is(:hover, [aria-current]) {
  color: var(--brand);
}

body > nav a[aria-current] {
  border-color: var(--brand);
}

main,
.stack,
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 28px 64px;
}

main {
  padding: 32px var(--margin) 64px;
}

main > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
}

main.narrow {
  max-width: 440px;
  margin: 32px auto;
  padding-inline: 20px;
}

main.narrow button {
  width: 100%;
  margin-top: 8px;
}

main form {
  max-width: 560px;
}

@media (width >= 900px) {
  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

main form.inline {
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
}

td:first-child {
  min-width: 160px;
}

.links {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

/* Lines up the columns of tables that stand one above another. */
.report .numeric {
  width: 15%;
}
