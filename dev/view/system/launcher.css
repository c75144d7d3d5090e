.launcher {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 24px;
  padding: 5cqh 16px 20px;
  overflow-y: auto;
}

/* Left-aligned, because the overlay's default position is the top right corner. */
.launcher .big-clock {
  margin-left: 12px;
  text-align: left;
}

.launcher .big-clock time {
  font-size: min(64px, 15cqmin);
}

[data-landscape='true'] .launcher {
  flex-flow: row wrap;
}

.widget {
  display: flex;
  flex: none;
  align-items: center;
  align-self: start;
  margin-left: 12px;
  gap: 10px;
  height: 80px;
  padding: 0 26px 0 20px;
  border-radius: 26px;
  color: var(--ink);
  font-weight: 700;
  background: var(--ground);
}

.app-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(84px, 24%), 1fr));
  row-gap: 22px;
  width: 100%;
  margin-top: auto;
}

.app-button {
  display: grid;
  justify-items: center;
  gap: 6px;
  width: 100%;
  font-size: 13px;
}

.app-button span {
  max-width: 100%;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.our-icon {
  position: relative;
}

.menu-scrim {
  position: fixed;
  inset: 0;
}

.shortcuts {
  position: absolute;
  bottom: calc(100% + 10px);
  left: 8px;
  display: grid;
  width: max-content;
  padding: 6px 0;
  border-radius: 22px;
  color: #1d1b22;
  background: #f7f3fb;
  animation: appear 0.15s;
}

[data-landscape='true'] .shortcuts {
  grid-template-columns: auto auto;
}

.shortcuts button,
.recents button {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 10px 20px 10px 16px;
}

.recents {
  display: grid;
  gap: 10px;
  margin-top: auto;
  padding: 20px;
  overflow-y: auto;
}

.recents li:not(.none) {
  display: flex;
  height: 80px;
  border-radius: 24px;
  color: #1d1b22;
  font-size: 17px;
  background: #f7f3fb;
}

.recents .none {
  margin-bottom: 40cqh;
  text-align: center;
}
