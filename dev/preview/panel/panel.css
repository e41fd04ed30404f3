@import '../fonts.css';

:root {
  color-scheme: light dark;
  --border: 1px solid light-dark(#e2e8f0, #334155);
  --primary: light-dark(#2563eb, #60a5fa);
  --secondary-text: light-dark(#475569, #cbd5e1);
  accent-color: var(--primary);
}
body {
  margin: 0;
  background: light-dark(#e2e8f0, #020617);
  color: light-dark(#0f172a, #f8fafc);
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: start;
  gap: 32px;
  padding: 16px;
}
iframe {
  height: clamp(568px, 100vh - 56px, 844px);
  border: 10px solid light-dark(#0f172a, #475569);
  border-radius: 52px;
}
/* While the panel fits beside the phone, scrolling it keeps the phone in view. */
@media (min-width: 1140px) {
  iframe {
    position: sticky;
    top: 16px;
  }
}
aside {
  flex: 0 1 600px;
  columns: 270px;
  column-gap: 12px;
}
h1,
h2 {
  margin: 0;
  font: 14px Poppins-SemiBold;
}
h1 {
  column-span: all;
  margin-block: 8px 12px;
  font-size: 22px;
}
section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: light-dark(#fff, #1e293b);
  break-inside: avoid;
}
p,
small {
  margin: 0;
  color: var(--secondary-text);
  overflow-wrap: anywhere;
}
label {
  display: flex;
  justify-content: space-between;
  align-items: center;
}
button,
select {
  padding: 7px 10px;
  border: var(--border);
  border-radius: 10px;
  background: light-dark(#f8fafc, #0f172a);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
select {
  width: 160px;
}
button:hover {
  border-color: var(--primary);
}
.notification {
  display: grid;
  gap: 2px;
  text-align: start;
}
