export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --background: #f6f5f9; --surface: #fff; --text: #1c1a27; --secondary: #575368; --line: #dfdce8;
  --accent: #5333b8; --on-accent: #fff; --success: #15803d; --pending: #a14a08; --error: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121019; --surface: #1e1b2a; --text: #f4f2fa; --secondary: #aca7c0; --line: #353048;
    --accent: #b9a5ff; --on-accent: #1c1a27; --success: #4ade80; --pending: #fbbf24; --error: #f87171;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0 auto; max-width: 40rem; padding: 16px 16px 40px; overflow-wrap: anywhere;
  background: var(--background); color: var(--text); font: 16px/1.45 system-ui, sans-serif;
}
header { color: var(--secondary); font-size: 13px; font-weight: 600; }
nav { display: flex; flex-wrap: wrap; border-bottom: 1px solid var(--line); }
nav a { flex: auto; padding: 13px 0; text-align: center; color: var(--secondary); text-decoration: none; }
nav a[aria-current='page'] { color: var(--accent); box-shadow: 0 2px var(--accent); }
a { color: var(--accent); }
h1 { margin: 20px 0 4px; font-size: 24px; }
h2 { margin: 28px 0 4px; font-size: 18px; }
p { margin: 4px 0; }
small, dt, .description, ::placeholder { color: var(--secondary); }
code { font: 600 14px/1.6 ui-monospace, monospace; user-select: all; }
section, ul { margin: 12px 0; padding: 16px; border: 1px solid var(--line); border-radius: 12px; background: var(--surface); }
ul { padding-block: 0; list-style: none; }
li { padding: 12px 0; }
li + li { border-top: 1px solid var(--line); }
dl, dd { margin: 0; }
dd { margin-bottom: 12px; font-size: 20px; font-weight: 600; user-select: all; }
summary { padding: 12px 0; color: var(--accent); cursor: pointer; }
.amount { font-size: 32px; font-weight: 700; }
.row { display: flex; flex-wrap: wrap; gap: 0 12px; justify-content: space-between; }
.example { display: grid; grid-template-columns: repeat(auto-fit, minmax(14rem, 1fr)); }
.columns { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
.actions { display: flex; flex-wrap: wrap; gap: 0 8px; }
.actions > * { flex: 1 1 auto; width: auto; }
.field { margin-bottom: 12px; }
label { display: block; margin-bottom: 4px; font-size: 14px; font-weight: 600; }
input, select, button, .button { width: 100%; min-height: 48px; padding: 11px 12px; border-radius: 8px; font: inherit; }
input, select { border: 1px solid var(--secondary); background: var(--surface); color: inherit; }
input[aria-invalid='true'] { border-color: var(--error); }
button, .button {
  display: block; margin-top: 8px; border: 1px solid var(--accent); background: var(--accent);
  color: var(--on-accent); font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
button:active, .button:active { opacity: 0.75; }
.secondary { background: none; color: var(--accent); }
.status, .error { font-size: 14px; font-weight: 600; }
.status { color: var(--secondary); text-transform: capitalize; }
.succeeded, .paid, .settled { color: var(--success); }
.pending, .open, .approved, .requested { color: var(--pending); }
.error, .failed, .declined { color: var(--error); }
`;
