.map-view,
.map-view > .maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map-marker-raised {
  z-index: 1;
}

.map-marker-passive {
  pointer-events: none;
}

.map-attribution {
  position: absolute;
  left: 0;
  margin: 6px 8px;
  padding: 1px 6px;
  border-radius: 6px;
  background: rgb(var(--color-background) / 85%);
  color: rgb(var(--color-muted));
  font: 10px/14px Onest-Regular;
  pointer-events: none;
}
