// The ghost itself. It is about 130 wide and 155 tall, around the origin.
import { at, type Drawing, group, mirrored, type Style } from './drawing';
import { faces } from './face';
import { paint } from './paint';
import { flat, inked, line, pen, shape } from './shapes';

/** Where a hand is: x runs outwards from the middle of the body, so an arm suits either side. */
interface Arm {
  x: number;
  y: number;
  /** Across the body and over what it holds, rather than out to the side. */
  inFront?: boolean;
}

export const arms = {
  rest: { x: 69, y: 26 },
  out: { x: 76, y: 4 },
  up: { x: 76, y: -16 },
  tucked: { x: 44, y: 44 },
  hold: { x: 30, y: 32, inFront: true },
} satisfies Record<string, Arm>;

export interface Pose {
  face?: Drawing;
  /** Left and right are the viewer's. The right arm copies the left unless it is given. */
  left?: Arm;
  right?: Arm;
  /** Takes the place of the curl on its head. */
  hat?: Drawing;
  /** Lies over the body and under any arm that is in front. */
  holding?: Drawing;
  /** Lies under the body and arms: a cape, or a handle that a hand closes over. */
  behind?: Drawing;
}

const hem =
  'C66 60 59 68 50 68 C43 68 38 65 34 59 C31 67 25 72 17 72 C9 72 3 68 0 61 ' +
  'C-3 68 -9 72 -17 72 C-25 72 -31 67 -34 59 C-38 65 -43 68 -50 68 C-59 68 -66 60 -63 47';
const body = `M0 -66 C37 -66 61 -40 61 -5 C61 14 59.5 30 63 47 ${hem} C-59.5 30 -61 14 -61 -5 C-61 -40 -37 -66 0 -66 Z`;
const hemShadow = `M61.5 37 L63 47 ${hem} C-30 58 30 56 61.5 37 Z`;
export const curl = line('M-2 -68 C-7 -77 -1 -85 7 -84 C13 -83 14 -76 8 -75', paint.ink, 4.2);

function limb({ x, y, inFront }: Arm, style: Style) {
  const shoulder = inFront ? { x: 48, y: 24, girth: 11 } : { x: 44, y: 14, girth: 15 };
  const length = Math.hypot(x - shoulder.x, y - shoulder.y);
  const turn = (Math.atan2(y - shoulder.y, x - shoulder.x) * 180) / Math.PI;
  // Open at the shoulder, so that it grows out of the body without a seam.
  const outline =
    `M0 ${-shoulder.girth} Q${length / 2} -9 ${length - 1} -10 ` +
    `C${length + 11} -11 ${length + 13} 5 ${length} 9.5 Q${length / 2} 14 0 ${shoulder.girth}`;
  return at(shoulder.x, shoulder.y, shape(outline, style), 1, turn);
}

export function ghost({
  face = faces.kind,
  left = arms.rest,
  right = left,
  hat = curl,
  holding,
  behind,
}: Pose) {
  const limbs = (inFront: boolean, style: Style) => [
    ...(Boolean(left.inFront) === inFront ? [mirrored(limb(left, style))] : []),
    ...(Boolean(right.inFront) === inFront ? [limb(right, style)] : []),
  ];
  const silhouette = (style: Style) => [...limbs(false, style), shape(body, style)];
  return group(
    ...(behind ? [behind] : []),
    ...silhouette(pen(paint.ink, 9)),
    ...silhouette(flat(paint.white)),
    shape(hemShadow, flat(paint.mist)),
    face,
    hat,
    ...(holding ? [holding] : []),
    ...limbs(true, inked(paint.white)),
  );
}
