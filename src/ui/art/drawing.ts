// Drawings are plain data, so the app, the animations, the stickers and the icons share them.

export interface Style {
  fill?: string;
  /** Strokes always have round ends and corners. */
  stroke?: { colour: string; width: number };
}

export interface Shape extends Style {
  /** SVG path data, in absolute M, L, Q, C and Z commands only: those are what Lottie can hold. */
  path: string;
}

/** Scales, then turns clockwise by degrees, then moves. */
interface Placement {
  x: number;
  y: number;
  turn: number;
  scaleX: number;
  scaleY: number;
  opacity: number;
}

export interface Group extends Placement {
  /** From back to front. */
  parts: Drawing[];
}

export type Drawing = Shape | Group;

/** A drawing on a canvas whose origin is its top left corner. */
export interface Picture {
  width: number;
  height: number;
  drawing: Drawing;
}

export function place(
  { scale = 1, ...placement }: Partial<Placement> & { scale?: number },
  ...parts: Drawing[]
): Group {
  return { x: 0, y: 0, turn: 0, scaleX: scale, scaleY: scale, opacity: 1, ...placement, parts };
}

export const group = (...parts: Drawing[]) => place({}, ...parts);

export const at = (x: number, y: number, drawing: Drawing, scale = 1, turn = 0) =>
  place({ x, y, scale, turn }, drawing);

export const faded = (opacity: number, ...parts: Drawing[]) => place({ opacity }, ...parts);

export const mirrored = (...parts: Drawing[]) => place({ scaleX: -1 }, ...parts);

/** The parts and their mirror image: eyes, wheels, ears. */
export const pair = (...parts: Drawing[]) => group(mirrored(...parts), ...parts);

/** Frames parts that are drawn around the origin. */
export const picture = (width: number, height: number, ...parts: Drawing[]): Picture => ({
  width,
  height,
  drawing: place({ x: width / 2, y: height / 2 }, ...parts),
});

export const svgTransform = ({ x, y, turn, scaleX, scaleY }: Placement) =>
  `translate(${x} ${y}) rotate(${turn}) scale(${scaleX} ${scaleY})`;

/** Copies of a drawing, turned evenly about the origin: rays, petals, the teeth of a cog. */
export const radial = (count: number, drawing: Drawing) =>
  group(...Array.from({ length: count }, (_, i) => place({ turn: (360 * i) / count }, drawing)));

/** Copies of a drawing at each spot. */
export const scatter = (
  drawing: Drawing,
  ...spots: [x: number, y: number, scale?: number, turn?: number][]
) => group(...spots.map(([x, y, scale, turn]) => at(x, y, drawing, scale, turn)));
