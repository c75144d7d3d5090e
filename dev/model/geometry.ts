import type { Point, Rect } from '../engine/types';

export const getRectCenter = ({ left, top, width, height }: Rect): Point => ({
  x: left + width / 2,
  y: top + height / 2,
});
