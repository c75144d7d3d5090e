import type { Display } from './engine/types';

export const rootElement = () => document.getElementById('root') ?? document.body;

/** The room that the bars take on each side, as a CSS padding. */
export const systemBars = ({ width, height, safeArea }: Display) =>
  [
    safeArea.top,
    width - safeArea.left - safeArea.width,
    height - safeArea.top - safeArea.height,
    safeArea.left,
  ]
    .map((side) => `${side}px`)
    .join(' ');
