import { group, type Shape, type Style } from './drawing';
import { paint } from './paint';

const outlineWidth = 4;

/** How far a Bézier handle reaches to draw a quarter of a unit circle. */
const handle = 0.5523;

export const flat = (fill: string): Style => ({ fill });

export const pen = (colour = paint.ink, width = outlineWidth): Style => ({
  stroke: { colour, width },
});

export const inked = (fill: string, width?: number): Style => ({ fill, ...pen(paint.ink, width) });

export const shape = (path: string, style?: Style): Shape => ({ path, ...style });

export const line = (path: string, colour?: string, width?: number) =>
  shape(path, pen(colour, width));

/** A thick coloured line with an outline: a handle, a pipe, a shackle. */
export const tube = (path: string, colour: string, width: number) =>
  group(line(path, paint.ink, width + 2 * outlineWidth), line(path, colour, width));

/** Shapes that melt into one, with a single outline around them all. */
export const merged = (fill: string, ...shapes: Shape[]) =>
  group(
    ...shapes.map(({ path }) => line(path, paint.ink, 2 * outlineWidth)),
    ...shapes.map(({ path }) => shape(path, flat(fill))),
  );

export function oval(x: number, y: number, rx: number, ry: number, style?: Style) {
  const [left, right, top, bottom] = [x - rx, x + rx, y - ry, y + ry];
  const [hx, hy] = [rx * handle, ry * handle];
  return shape(
    `M${x} ${top} C${x + hx} ${top} ${right} ${y - hy} ${right} ${y} ` +
      `C${right} ${y + hy} ${x + hx} ${bottom} ${x} ${bottom} ` +
      `C${x - hx} ${bottom} ${left} ${y + hy} ${left} ${y} ` +
      `C${left} ${y - hy} ${x - hx} ${top} ${x} ${top} Z`,
    style,
  );
}

export const disc = (x: number, y: number, radius: number, style?: Style) =>
  oval(x, y, radius, radius, style);

/** A rounded rectangle centred on (x, y). */
export function box(x: number, y: number, width: number, height: number, r: number, style?: Style) {
  const [left, right, top, bottom] = [x - width / 2, x + width / 2, y - height / 2, y + height / 2];
  const h = r * (1 - handle);
  return shape(
    `M${right - r} ${top} C${right - h} ${top} ${right} ${top + h} ${right} ${top + r} ` +
      `L${right} ${bottom - r} C${right} ${bottom - h} ${right - h} ${bottom} ${right - r} ${bottom} ` +
      `L${left + r} ${bottom} C${left + h} ${bottom} ${left} ${bottom - h} ${left} ${bottom - r} ` +
      `L${left} ${top + r} C${left} ${top + h} ${left + h} ${top} ${left + r} ${top} Z`,
    style,
  );
}
