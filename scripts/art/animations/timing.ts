/** How far `time` is from one moment to another, from 0 to 1. */
export const progress = (time: number, from: number, to: number) =>
  Math.min(1, Math.max(0, (time - from) / (to - from)));

/** Like `progress`, starting and stopping gently. */
export const ease = (time: number, from: number, to: number) =>
  (1 - Math.cos(Math.PI * progress(time, from, to))) / 2;

/** Like `progress`, but thrown: fast at first. */
export const fling = (time: number, from: number, to: number) =>
  1 - (1 - progress(time, from, to)) ** 3;

/** Up to 1 and back to 0 between two moments. */
export const swell = (time: number, from: number, to: number) =>
  Math.sin(Math.PI * progress(time, from, to)) ** 2;

/** Between -1 and 1, a whole number of times, so that a loop has no seam. */
export const sway = (time: number, times = 1, lag = 0) =>
  Math.sin(2 * Math.PI * (time * times - lag));
