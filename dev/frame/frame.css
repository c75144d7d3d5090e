html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no room, and its text is not selected by a double-tap. */
* {
  scrollbar-width: none;
}

body {
  user-select: none;
}

/* The app is drawn edge to edge. A frame has no safe area, so the probe that measures it gets ours. */
body > [style*='safe-area-inset'] {
  padding: var(--system-bars) !important;
}

/* React Native for Web has no font scale. Each outermost text has a direction, and nothing else does. */
.large-text [dir='auto']:not(input, textarea) {
  zoom: var(--max-font-scale, 2);
}

/* Emulates allowFontScaling={false} on decorative text. */
[aria-hidden='true'] > [dir='auto'] {
  --max-font-scale: 1;
}

/* Emulates maxFontSizeMultiplier in TabBar.tsx. */
[role='tab'] [dir='auto'] {
  --max-font-scale: 1.3;
}

/* The DOM does not distinguish titles from headings, so both use the larger cap in Text.tsx. */
[role='heading'] {
  --max-font-scale: 1.7;
}

/* Twice Nunito's own x-height, which unlike a zoom leaves a field's padding as it is. */
.large-text :is(input, textarea) {
  font-size-adjust: 0.968;
  line-height: normal !important;
}
