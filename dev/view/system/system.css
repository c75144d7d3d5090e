.screen * {
  scrollbar-width: none;
}

.grows {
  flex: 1;
}

:where(.window) {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: var(--system-bars);
  overflow: clip;
  background: #f7f3fb;
  animation: open-window 0.18s ease-out;
}

@keyframes open-window {
  from {
    opacity: 0.4;
  }
}

.wallpaper {
  color: #fff;
  background:
    radial-gradient(110% 46% at 10% 100%, #23304f 99.7%, transparent),
    radial-gradient(110% 52% at 96% 100%, #394270 99.7%, transparent),
    radial-gradient(circle at 30% 54%, #ffe2b0 44px, #ffe2b044 45px, transparent 150px),
    linear-gradient(#3c3580, #8460ab 32%, #f0a48f 58%);
}

/* The lock screen and the alarm draw white text over the wallpaper's brightest area. */
.wallpaper:has(> .spread) {
  box-shadow: inset 0 0 0 100cqmax #17102899;
}

/* White, inverted by what lies beneath, reads on a light app and on a dark one. */
.bar {
  position: absolute;
  inset: 0;
  display: flex;
  color: #fff;
  mix-blend-mode: difference;
  touch-action: none;
}

.lit:has(> :is(.wallpaper, .dark, .shade):not([hidden])) .bar,
.dialog-layer ~ .status-bar {
  mix-blend-mode: normal;
}

/* On the older phone, the system sees a swipe from the edge before any window does. */
[data-swipes-escape='true'] .bar {
  z-index: 2;
}

.status-bar {
  align-items: center;
  gap: 8px;
  width: 100%;
  padding: 2px 26px 0;
  font-size: 14px;
  font-weight: 500;
  cursor: s-resize;
}

.navigation-bar {
  justify-content: center;
}

.navigation-bar button {
  display: grid;
  flex: 0 1 104px;
  place-items: center;
  outline-offset: -4px;
}

.navigation-bar button:first-child svg {
  rotate: -90deg;
}

.handle {
  width: 100px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}

[data-landscape='true'] .navigation-bar {
  flex-direction: column-reverse;
}

[data-landscape='true'] .handle {
  width: 4px;
  height: 100px;
}

.volume-panel {
  position: absolute;
  top: 14%;
  right: 10px;
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 8px 8px 14px;
  border-radius: 28px;
  color: #ece6f3;
  background: #1f1b26;
  animation: appear 0.15s;
}

.volume-panel > div {
  display: grid;
  align-items: end;
  width: 36px;
  height: 140px;
  border-radius: 18px;
  overflow: clip;
  background: #38323f;
}

.volume-panel > div > div {
  background: #d5c4ff;
}

.spread {
  display: flex;
  flex: 1;
  flex-flow: column wrap;
  place-content: space-evenly;
  align-items: center;
  gap: 8px;
  min-height: 0;
  text-align: center;
}

.big-clock {
  font-size: 17px;
  text-align: center;
}

.big-clock time {
  display: block;
  font-size: 68px;
  font-weight: 300;
  line-height: 1.1;
}

.keypad {
  display: grid;
  grid-template-columns: repeat(3, auto);
  gap: min(14px, 1.6cqh) 22px;
}

.keypad button {
  width: clamp(60px, 8cqh, 72px);
  aspect-ratio: 1;
  border-radius: 50%;
  font-size: 26px;
  background: #1c163866;
}

.keypad button:last-child {
  grid-column: 2;
}

.pill {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 0 24px;
  border-radius: 24px;
  color: #24124f;
  font-weight: 600;
  text-decoration: none;
  background: #e6def3;
  cursor: pointer;
}

.pill.main {
  color: #fff;
  background: #4d3a8f;
}

.pill.frosted {
  color: #fff;
  background: #fff3;
}

.screen .vacant {
  border: 2px dashed #fff9;
  color: #fff;
  font-weight: 400;
  background: #0002;
}
