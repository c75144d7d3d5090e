.shade {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: #0009;
  animation: appear 0.2s;
}

.shade > button {
  touch-action: none;
}

.shade-panel {
  display: grid;
  gap: 12px;
  padding: 44px 16px 20px;
  border-radius: 0 0 28px 28px;
  color: #ece6f3;
  background: #1f1b26;
  animation: drop 0.25s ease-out;
}

[data-landscape='true'] .shade-panel {
  padding-inline: 64px;
}

@keyframes drop {
  from {
    translate: 0 -100%;
  }
}

.tiles {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.tiles button,
.notification {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 68px;
  padding: 12px 16px;
  border-radius: 24px;
  text-align: left;
  background: #38323f;
}

.tiles .ours {
  color: #24124f;
  background: #d5c4ff;
}

.notification b {
  display: block;
}

.shade .quiet {
  padding: 12px;
  color: #b6aec2;
  text-align: center;
}
