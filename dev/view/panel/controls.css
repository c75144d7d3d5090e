.controls {
  grid-area: controls;
  gap: 10px;
  font-size: 14px;
}

.controls .card {
  display: grid;
  gap: clamp(12px, 1.8dvh, 22px);
}

.group {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.group > :is(h2, label) {
  display: flex;
  flex: 0 0 100%;
  align-items: center;
  justify-content: space-between;
}

.group > label {
  min-height: 26px;
}

.control-row {
  display: grid;
  flex: 0 0 100%;
  grid-template-columns: auto auto;
  align-items: center;
  gap: 14px;
  min-height: 26px;
}

.control-row .switch {
  gap: 6px;
}

/* The selected option describes the control, so the label is only for screen readers. */
.control-row .select {
  font-size: 0;
}

.control-row .select select {
  width: 100%;
  min-width: 0;
  font-size: 14px;
}

.group h2,
.controls summary {
  font-size: 15px;
  font-weight: 800;
}

.group h2 span {
  color: var(--inkSoft);
  font-size: 13px;
  font-weight: 600;
}

.controls summary {
  cursor: pointer;
}

.controls [open] summary {
  margin-bottom: 8px;
}

.chip {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 34px;
  padding: 0 7px;
  border-radius: 17px;
  white-space: nowrap;
  background: var(--actionSoft);
}

.controls > .group .chip {
  height: 40px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--surface);
}

.controls .group .chip:enabled:hover {
  color: var(--onAction);
  background: var(--action);
}

.select select {
  min-width: 132px;
  padding: 4px 8px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--ground);
}

@media (pointer: coarse) {
  .chip,
  .control-row,
  .group > label {
    min-height: 44px;
  }
}
