/* The few of MapLibre's rules that a map without its controls needs. */
.maplibregl-map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
}

.maplibregl-canvas,
.maplibregl-marker {
  position: absolute;
  top: 0;
  left: 0;
}

.maplibregl-interactive {
  cursor: grab;
  touch-action: none;
}

.maplibregl-marker {
  will-change: transform;
}
