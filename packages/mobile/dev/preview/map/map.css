/* The z-index keeps Leaflet's panes below the app's own views. */
.map-canvas {
  position: absolute;
  inset: 0;
  z-index: 0;
  outline: none;
  font-family: inherit;
}

/* The phone unmounts an inactive map. */
.map-canvas[data-active='false'] {
  visibility: hidden;
}

/* Hides the seams between tiles at a fractional zoom. */
.map-canvas canvas {
  mix-blend-mode: plus-lighter;
}

.map-marker span {
  display: grid;
  place-items: center;
  box-sizing: border-box;
  height: 100%;
  border: 2.5px solid #fff;
  border-radius: 50%;
  box-shadow: 0 1px 4px rgb(0 0 0 / 35%);
  color: #fff;
  font-size: 11px;
  font-weight: 700;
}
