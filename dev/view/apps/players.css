.picture {
  position: relative;
  flex: none;
  touch-action: none;
}

.picture:active {
  opacity: 1;
}

.cartoons .picture {
  aspect-ratio: 16 / 9;
}

.picture > :first-child,
.paused-sign {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.cartoons .picture > svg {
  position: absolute;
  bottom: 10px;
  left: 14px;
  box-sizing: content-box;
  padding: 8px;
  border-radius: 50%;
  background: #0007;
}

.paused-sign {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 6px;
  font-size: 18px;
  font-weight: 700;
  background: #0009;
}

.seek-bar {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 20px;
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}

.seek-bar input {
  flex: 1;
  min-width: 0;
  accent-color: #f2594b;
}

.episodes {
  display: grid;
  gap: 14px;
  padding: 4px 20px 16px;
  overflow-y: auto;
}

.episodes h3 {
  font-size: 22px;
}

.episodes p {
  margin-top: 7cqh;
  color: #b6aec2;
}

.episodes button {
  display: flex;
  align-items: center;
  gap: 16px;
  text-align: left;
}

.still {
  display: grid;
  flex: none;
  place-items: center;
  width: 136px;
  height: 76px;
  border-radius: 12px;
}

[data-landscape='true'] .cartoons :is(.app-title, .episodes) {
  display: none;
}

[data-landscape='true'] .cartoons .picture,
.stories .picture {
  flex: 1;
  aspect-ratio: auto;
}

.window.stories {
  background: linear-gradient(#1b1a4a, #3b3585);
}

.story-line {
  height: 20cqh;
  padding: 0 40px;
  font:
    italic 24px/1.35 Georgia,
    serif;
  text-align: center;
}

.stars {
  animation: appear 1.6s infinite alternate;
}

.cloud {
  animation: drift 5s ease-in-out infinite alternate;
}

[data-playing='false'] * {
  animation-play-state: paused;
}

@keyframes drift {
  to {
    translate: 14px 0;
  }
}
