:root {
  color-scheme: light dark;
  --primary: #2563eb; --background: #f8fafc; --surface: #fff; --border: #e2e8f0;
  --text: #0f172a; --secondary: #475569; --danger: #b91c1c;
  --green: #ecfdf5; --on-green: #065f46; --blue: #dbeafe; --on-blue: #1e3a8a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #60a5fa; --background: #0f172a; --surface: #1e293b; --border: #334155;
    --text: #f8fafc; --secondary: #cbd5e1; --danger: #fca5a5;
    --green: #064e3b; --on-green: #d1fae5; --blue: #1e3a8a; --on-blue: #dbeafe;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 40rem; margin: auto; padding: 16px; overflow-wrap: anywhere;
  background: var(--background); color: var(--text);
  font: 1rem/1.45 Inter, system-ui, sans-serif;
}
h1, h2, .number { font-family: Poppins, Inter, system-ui, sans-serif; font-weight: 600; line-height: 1.25; }
h1 { margin: 8px 0 4px; font-size: 1.5rem; }
h2 { font-size: 1.125rem; }
a { color: var(--primary); }
svg { flex: none; width: 24px; height: 24px; fill: currentColor; }
header svg, .status svg { width: 36px; height: 36px; }
main, .stack { display: grid; gap: 12px; }
section > h2 { margin-top: 12px; }
header, .row { display: flex; gap: 12px; align-items: center; }
header a, footer a { display: inline-block; padding: 14px 0; font-weight: 600; }
footer { margin-top: 24px; }
footer a { margin-right: 24px; }
.grow { flex: 1; }
.card { overflow: hidden; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.padded, .banner { padding: 16px; }
.banner { border-radius: 16px; text-decoration: none; }
.overline { font-size: .8125rem; font-weight: 600; letter-spacing: .03em; text-transform: uppercase; }
.instruction { font-size: 1.625rem; }
.small, .secondary { font-size: .875rem; }
.secondary { color: var(--secondary); }
.text { white-space: pre-line; }
.badge { display: inline-block; padding: 3px 10px; border-radius: 12px; font-size: .8125rem; font-weight: 600; }
.levels { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
.green { background: var(--green); color: var(--on-green); }
.blue, .severity-1 { background: var(--blue); color: var(--on-blue); }
.yellow, .severity-2 { background: #fde047; color: #0f172a; }
.orange, .severity-3 { background: #fb923c; color: #0f172a; }
.red, .severity-4 { background: #b91c1c; color: #fff; }
.grey { background: var(--border); color: var(--text); }
.updates { padding: 0; list-style: none; }
.updates li { padding-left: 12px; border-left: 3px solid var(--border); }
.updates li:first-child { border-color: var(--primary); }
.actions { padding: 0 16px; list-style: none; counter-reset: action; }
.actions li { display: flex; gap: 12px; align-items: baseline; padding: 12px 0; counter-increment: action; }
.actions li + li { border-top: 1px solid var(--border); }
.actions li::before {
  content: counter(action); flex: 0 0 1.75rem; border-radius: 50%; text-align: center;
  background: var(--blue); color: var(--on-blue); font-weight: 600; line-height: 1.75rem;
}
.number { display: block; flex: none; font-size: 1.5rem; }
.numbers { display: grid; grid-template-columns: repeat(auto-fit, minmax(4rem, 1fr)); gap: 8px; }
.numbers a { padding: 10px 0; font-size: .75rem; text-align: center; text-decoration: none; }
.numbers .number { color: var(--danger); font-size: 1.25rem; }
