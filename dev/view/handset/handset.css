.stage {
  grid-area: phone;
  position: sticky;
  top: 0;
  height: 100dvh;
  overflow: clip;
}

@media (max-width: 700px) {
  .stage {
    position: relative;
    height: min(90dvh, 185vw);
  }
}

.handset,
.screen {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
}

.handset {
  padding: 12px;
  border-radius: 48px;
  background: #17101c;
  box-shadow:
    inset 0 0 0 2px #6b5a78,
    inset 0 0 0 4px #2c2134,
    0 10px 26px -6px #3b214566;
}

.handset::after {
  /* Covers the clip path's antialiased edge, where a light window shows through a dark one. */
  content: '';
  position: absolute;
  inset: 10px;
  border: 3px solid #17101c;
  border-radius: 39px;
  pointer-events: none;
}

.glass {
  position: relative;
  clip-path: inset(0 round 36px);
  background: #050307;
}

/* The camera cutout. The landscape safe area has no inset for it, so it is portrait-only. */
.screen[data-landscape='false']::after {
  content: '';
  position: absolute;
  top: 9px;
  left: calc(50% - 7px);
  width: 14px;
  height: 14px;
  border-radius: 50%;
  background: radial-gradient(circle at 40% 35%, #33407a, #08060c 55%);
  pointer-events: none;
}

.screen {
  overflow: clip;
  color: #1d1b22;
  font:
    400 15px/1.35 Roboto,
    system-ui,
    sans-serif;
  user-select: none;
  container-type: size;
}

.screen img {
  -webkit-user-drag: none;
}

.lit {
  position: absolute;
  inset: 0;
}

.lit[data-off='true'] {
  visibility: hidden;
}

.lit[data-dimmed='true'] {
  filter: brightness(0.7);
}

.dark-screen {
  margin-top: 48cqh;
  color: #8d8496;
  text-align: center;
}

.side-keys {
  position: absolute;
  top: 17%;
  left: 100%;
  display: grid;
  gap: 4px;
}

.side-key {
  display: flex;
  align-items: center;
  gap: 9px;
  width: 46px;
  height: 68px;
  color: var(--inkSoft);
  touch-action: none;
}

.side-key::before {
  content: '';
  flex: 0 0 7px;
  align-self: stretch;
  border-radius: 0 5px 5px 0;
  background: #4a3b56;
}

.side-key:last-child {
  margin-top: 36px;
}

.side-key:is(:hover, .held) {
  color: var(--action);
  opacity: 1;
}

.side-key:is(:hover, .held)::before {
  background: var(--action);
}

.side-key.held::before {
  flex-basis: 3px;
}

.sideways .side-keys {
  top: -46px;
  left: 17%;
  grid-auto-flow: column;
}

.sideways .side-key {
  flex-direction: column-reverse;
  width: 68px;
  height: 46px;
}

.sideways .side-key::before {
  border-radius: 5px 5px 0 0;
}

.sideways .side-key:last-child {
  margin: 0 0 0 36px;
}

.pointer-marker {
  position: absolute;
  z-index: 2;
  width: 34px;
  height: 34px;
  translate: -50% -50%;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #f0955acc;
  box-shadow: 0 1px 6px #0006;
  pointer-events: none;
}
