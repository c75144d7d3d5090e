.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  cursor: pointer;
}

.switch small {
  display: block;
  color: var(--inkSoft);
}

.switch input {
  flex: none;
  width: 2.6em;
  height: 1.55em;
  margin: 0;
  border-radius: 1em;
  font: inherit;
  background: radial-gradient(circle closest-side, #fff 72%, transparent 78%) left / 1.55em
    no-repeat #968a9e;
  transition: background 0.15s;
  appearance: none;
  cursor: inherit;
}

.switch input:checked {
  background-color: var(--action);
  background-position: right;
}

.switch input:disabled {
  opacity: 0.4;
}
