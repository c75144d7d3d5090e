.overlay {
  position: absolute;
  z-index: 1;
  overflow: clip;
  touch-action: none;
}

.overlay[data-shield='false'] {
  cursor: pointer;
}

.overlay > * {
  position: absolute;
}

.overlay > * > * {
  position: absolute;
  width: 100%;
  height: 100%;
}

.overlay .action {
  left: 0;
  border-radius: 24px;
  outline-offset: -3px;
}

.plate {
  display: flex;
  align-items: center;
  font-family: Nunito, sans-serif;
  font-weight: 700;
  /* LINE_HEIGHT / TEXT_SIZE in Sketch.kt. */
  line-height: 1.4;
  text-align: center;
  white-space: pre-line;
}

.plate span {
  width: 100%;
}

.fill {
  animation: fade linear;
}

@keyframes fade {
  from {
    opacity: var(--from);
  }
}

.ring {
  rotate: -90deg;
}

.ring .timed {
  stroke-dasharray: 1;
  stroke-linecap: round;
  animation: fill-ring linear;
}

@keyframes fill-ring {
  from {
    stroke-dashoffset: var(--unfilled);
  }
}
