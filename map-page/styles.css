/* The color variables are set from src/constants/tokens.ts with the theme. */
@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#map {
  background: var(--map-sea);
  font:
    12px/15px MapLabel,
    sans-serif;
  outline: none;
  /* Leaflet changes the cursor with each drag, which would restyle every marker. */
  cursor: default;
  user-select: none;
  -webkit-text-size-adjust: 100%;
  -webkit-touch-callout: none;
}

.plain-grid #map {
  background: var(--map-land);
}

/* Under the tiles, so that a tile that fails leaves the built-in map showing. */
.leaflet-base-pane {
  z-index: 100;
}

.leaflet-names-pane {
  z-index: 150;
}

.leaflet-grid-pane {
  z-index: 450;
}

.leaflet-zoom-anim .grid-labels {
  visibility: hidden;
}

/* Labels */

.label {
  --halo: var(--map-land);
  color: var(--secondary);
  text-shadow:
    1px 1px 1px var(--halo),
    -1px 1px 1px var(--halo),
    1px -1px 1px var(--halo),
    -1px -1px 1px var(--halo),
    0 0 3px var(--halo);
  position: absolute;
  text-align: center;
  white-space: pre;
  pointer-events: none;
}

.label.sea {
  --halo: var(--map-sea);
}

.label.city,
.label.monument {
  color: var(--foreground);
}

/* Scale bar */

.leaflet-bottom.leaflet-left {
  bottom: var(--inset-bottom);
  left: var(--inset-left);
}

.leaflet-bottom.leaflet-left .leaflet-control-scale {
  margin: 0 88px 8px 20px;
  padding: 3px 6px;
  border-radius: 8px;
  background: var(--map-land);
  opacity: 0.92;
  pointer-events: none;
}

.leaflet-control-scale-line {
  position: relative;
  padding: 0 0 6px;
  overflow: visible;
  border: 0;
  background: none;
  color: var(--foreground);
  text-shadow: none;
}

.leaflet-control-scale-line::after {
  position: absolute;
  inset: auto 0 0;
  height: 4px;
  border: 1.5px solid var(--foreground);
  border-top: 0;
  content: '';
}

.legend-caption {
  margin-top: 2px;
  color: var(--secondary);
  font-size: 10px;
  line-height: 12px;
}

/* Markers */

.marker {
  position: absolute;
  pointer-events: none;
}

.marker > * {
  position: absolute;
  transform: translate(-50%, -50%);
}

.touch-target,
.pin,
.cluster,
.selected,
.corner,
.fix {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  border-radius: 50%;
}

.touch-target {
  width: 48px;
  height: 48px;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
  pointer-events: auto;
}

.touch-target:active > * {
  transform: scale(0.9);
}

.touch-target:focus-visible {
  outline: 2px solid var(--foreground);
}

.pin,
.cluster,
.fix {
  box-shadow: 0 1px 3px rgb(14 17 23 / 25%);
}

.pin {
  position: relative;
  width: 30px;
  height: 30px;
  border: 2px solid var(--surface);
  background: var(--primary);
  color: var(--on-primary);
}

.pin svg {
  width: 70%;
  height: 70%;
  margin-top: -12%;
  fill: currentColor;
}

.pin path {
  fill: none;
  stroke: currentColor;
  stroke-linejoin: round;
}

.cluster {
  border: 2.5px solid var(--primary);
  background: var(--surface);
  color: var(--primary);
}

.selected {
  width: 56px;
  height: 56px;
}

.selected::before {
  position: absolute;
  inset: 0;
  border-radius: 50%;
  background: var(--accent);
  opacity: 0.22;
  content: '';
}

.selected .pin {
  width: 38px;
  height: 38px;
  border-width: 3px;
  background: var(--accent);
}

.fix {
  width: 18px;
  height: 18px;
  border: 3px solid var(--surface);
  background: var(--primary);
}

.corner {
  min-width: 22px;
  height: 22px;
  padding: 0 2px;
  border: 2px solid var(--accent);
  border-radius: 11px;
  background: var(--surface);
  color: var(--foreground);
  font-size: 11px;
}

/* Paths */

.accuracy-circle {
  fill: var(--primary);
  fill-opacity: 0.14;
  stroke: var(--primary);
  stroke-opacity: 0.5;
  stroke-width: 1;
}

.lot-area {
  fill: var(--accent);
  fill-opacity: 0.14;
  stroke: none;
}

.lot-boundary {
  stroke: var(--accent);
  stroke-width: 2.5;
}

.tie-line {
  stroke: var(--primary);
  stroke-dasharray: 6 6;
  stroke-width: 2;
}

.other-lot {
  fill: var(--secondary);
  fill-opacity: 0.12;
  stroke: var(--secondary);
  stroke-opacity: 0.7;
  stroke-width: 1.5;
}
