@import '../fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
[data-text]::before {
  content: attr(data-text);
}

.system-bar {
  position: fixed;
  z-index: 100000;
  inset-inline: 0;
  display: flex;
  align-items: center;
  color: light-dark(#0f172a, #f8fafc);
  pointer-events: none;
}
.status-bar {
  top: 0;
  justify-content: space-between;
  padding: 0 28px;
  font: 15px Inter-SemiBold;
}
.status-bar > div {
  display: flex;
  gap: 4px;
}
.home-bar {
  bottom: 0;
  justify-content: center;
}
.home-bar::before {
  content: '';
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.map,
.map-layer {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.map {
  overflow: clip;
  border-radius: inherit;
  background: light-dark(#e8edf1, #0b1220);
  touch-action: none;
  user-select: none;
}
.map-area,
.map-boundary {
  fill-rule: evenodd;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}
.map-area {
  fill: light-dark(#f1f5ef, #1a2436);
  stroke: light-dark(#cbd5e1, #334155);
}
.map-zone {
  stroke-dasharray: 5 4;
}
.map-label,
.map-marker,
.map-position {
  position: absolute;
  display: flex;
  translate: -50% -50%;
}
.map-label {
  color: light-dark(#64748b, #94a3b8);
  font: 11px Inter-SemiBold;
  white-space: nowrap;
}
.map-marker {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
.map-position {
  pointer-events: none;
}
.map-pin {
  position: absolute;
  display: flex;
  translate: -50% -100%;
  cursor: grab;
}
