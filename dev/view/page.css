*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  min-height: 100dvh;
  color: var(--ink);
  font:
    600 15px/1.35 Nunito,
    sans-serif;
  background:
    radial-gradient(60% 34% at 18% 104%, #dff0dc 99.6%, transparent) fixed,
    radial-gradient(64% 44% at 80% 110%, #ece3fb 99.6%, transparent) fixed,
    radial-gradient(circle at 50% 42%, #ffe9c9, var(--ground) 55%) fixed;
}

:where(h1, h2, h3, p, ol, ul, figure, fieldset, pre) {
  margin: 0;
  padding: 0;
  border: 0;
  list-style: none;
}

:where(button, select) {
  padding: 0;
  border: 0;
  color: inherit;
  font: inherit;
  background: none;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.45;
  cursor: default;
}

:focus-visible {
  outline: 3px solid var(--action);
  outline-offset: 2px;
}

svg {
  flex: none;
}

[hidden] {
  display: none !important;
}

.page {
  display: grid;
  grid-template: 'guide phone controls' 100dvh / minmax(280px, 350px) minmax(0, 1fr) minmax(
      280px,
      330px
    );
  gap: 8px;
  max-width: 1320px;
  margin: auto;
  padding: 0 28px;
}

.page:has(.handset.sideways) {
  max-width: 1760px;
}

@media (max-width: 1040px) {
  .page {
    grid-template: 'phone guide' auto 'phone controls' 1fr / minmax(0, 1fr) 320px;
    padding: 0 16px 0 0;
  }
}

@media (max-width: 700px) {
  .page {
    grid-template: 'phone' auto 'guide' auto 'controls' auto / minmax(0, 1fr);
    padding: 0 8px;
  }
}

/* It waits, so that it does not flash by while a reload hands over. */
.other-tab {
  margin: 40vh 20px 0;
  text-align: center;
  animation: appear 0.2s 1s backwards;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  /* A ring or a fade of the overlay tells how long is left, so it still runs. */
  :not(.timed),
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
