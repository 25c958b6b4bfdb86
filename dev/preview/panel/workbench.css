:root {
  --page: #e9eef5;
  --surface: #fff;
  --border: #cbd5e1;
  --text: #0f172a;
  --muted: #475569;
  --accent: #1d4ed8;
  --on-accent: #fff;
  --error: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #1b2433;
    --surface: #273247;
    --border: #475569;
    --text: #f1f5f9;
    --muted: #b6c2d3;
    --accent: #93b4fb;
    --on-accent: #0f172a;
    --error: #fca5a5;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}
.workbench {
  display: flex;
  justify-content: center;
  gap: 32px;
  height: 100vh;
  padding: 16px 24px;
}
.phone {
  flex: none;
  height: min(864px, 100%);
  overflow: hidden;
  border: 10px solid #05080f;
  border-radius: 44px;
  box-shadow: 0 16px 40px rgb(15 23 42 / 25%);
}
.phone iframe {
  display: block;
  width: 390px;
  height: 100%;
  border: 0;
}
aside {
  flex: 0 1 760px;
  overflow-y: auto;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  margin: 4px 0 12px;
}
h1 {
  margin: 0;
  font-size: 20px;
}
h2 {
  margin: 0;
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
a {
  color: var(--accent);
}
p {
  margin: 0;
  color: var(--muted);
}
[role='alert'] {
  color: var(--error);
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 0 12px;
}
section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}
ul {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin: 0;
  padding: 0;
}
li,
form,
label {
  display: flex;
  align-items: center;
  gap: 8px;
}
li > div,
form > input {
  flex: 1;
  min-width: 0;
}
li strong,
li small {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
small {
  color: var(--muted);
}
.code {
  font-size: 20px;
  letter-spacing: 0.12em;
}
button,
input:not([type='radio'], [type='checkbox']) {
  min-height: 34px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
  white-space: nowrap;
}
button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 500;
}
button:disabled {
  cursor: default;
  opacity: 0.45;
}
.choice {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
  margin: 0;
  padding: 0;
  border: 0;
}
.choice legend {
  margin-bottom: 4px;
  padding: 0;
  color: var(--muted);
}
label input {
  margin: 0;
  accent-color: var(--accent);
}
