.side {
  display: flex;
  flex-direction: column;
  justify-content: safe center;
  gap: 12px;
  padding: 16px 4px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.card {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--surface);
}

.guide {
  grid-area: guide;
}

/* A fixed offset instead of centring, so that the guide stays still when a step expands. */
@media (min-width: 1041px) {
  .guide {
    justify-content: start;
    padding-top: max(16px, 50dvh - 315px);
  }
}

.guide header {
  display: flex;
  align-items: center;
  gap: 10px;
}

.guide h1 {
  max-width: 6em;
  font-size: 30px;
  line-height: 1.05;
}

.guide p {
  color: var(--inkSoft);
}

.guide h2 {
  margin: 0 8px 6px;
  font-size: 20px;
}

.guide li {
  display: grid;
  grid-template-columns: 28px 1fr;
  align-items: center;
  gap: 2px 12px;
  padding: 7px 8px;
  border-radius: 16px;
}

.guide h3 {
  font-size: 16px;
}

.guide li > :is(p, button) {
  grid-column: 2;
  font-size: 14px;
}

.guide li > button {
  justify-self: start;
  margin-top: 6px;
  padding: 7px 16px;
  border-radius: 20px;
  color: var(--onAction);
  font-weight: 800;
  background: var(--action);
}

.number {
  display: grid;
  place-items: center;
  height: 28px;
  border-radius: 50%;
  font-size: 14px;
  font-weight: 800;
  background: var(--ground);
}

[aria-current='step'] {
  background: var(--actionSoft);
}

.guide [aria-current='step'] {
  padding-block: 10px 12px;
}

[aria-current='step'] .number {
  color: var(--onAction);
  background: var(--action);
}

[data-done='true'] .number {
  color: var(--onMint);
  background: var(--mint);
}

.guide [data-done='true'] h3 {
  color: var(--inkSoft);
  font-weight: 600;
}

.guide .further {
  margin-top: 8px;
  padding: 12px 14px;
  border-radius: 16px;
  color: var(--onMint);
  font-size: 14px;
  background: var(--mint);
}
