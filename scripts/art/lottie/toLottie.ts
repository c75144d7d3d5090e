// Every shape object starts with "ty": lottie-android streams the file, and skips what comes before.
import type { Drawing, Group, Picture, Shape } from '../../../src/ui/art/drawing';
import { bezier, contours } from './contours';
import { property, scalar } from './keyframes';

export interface Animation {
  ms: number;
  loops: boolean;
  /** The picture at a time from 0 to 1. Its parts may move and bend, but not come, go or change colour. */
  at: (time: number) => Picture;
}

const framesPerSecond = 30;

const isShape = (drawing?: Drawing): drawing is Shape => drawing !== undefined && 'path' in drawing;
const isGroup = (drawing?: Drawing): drawing is Group =>
  drawing !== undefined && 'parts' in drawing;

function solid(hex: string) {
  const channels = [...Buffer.from(hex.slice(1), 'hex')].map((byte) =>
    Number((byte / 255).toFixed(3)),
  );
  return { c: { a: 0, k: [...channels, 1] }, o: scalar([100]) };
}

const transform = (frames: Omit<Group, 'parts'>[]) => ({
  a: property([[0, 0]]),
  p: property(frames.map(({ x, y }) => [x, y])),
  s: property(frames.map(({ scaleX, scaleY }) => [scaleX * 100, scaleY * 100])),
  r: scalar(frames.map(({ turn }) => turn)),
  o: scalar(frames.map(({ opacity }) => opacity * 100)),
});

const unmoved = transform([{ x: 0, y: 0, scaleX: 1, scaleY: 1, turn: 0, opacity: 1 }]);

function shapeItems({ path, fill, stroke }: Shape, frames: Shape[]) {
  const overTime = frames.map((frame) => contours(frame.path));
  const paths = contours(path).map(({ closed }, i) => ({
    ty: 'sh',
    ks: property(
      overTime.map((frame) => frame[i]?.numbers ?? []),
      (numbers) => bezier(numbers, closed),
    ),
  }));
  const roundEnds = { lc: 2, lj: 2 };
  return [
    ...paths,
    ...(stroke
      ? [{ ty: 'st', ...solid(stroke.colour), w: scalar([stroke.width]), ...roundEnds }]
      : []),
    ...(fill ? [{ ty: 'fl', ...solid(fill), r: 1 }] : []),
    { ty: 'tr', ...unmoved },
  ];
}

/** One part of the picture, from how it looks on each frame. */
function item(frames: (Drawing | undefined)[]): object {
  const [first] = frames;
  if (isShape(first) && frames.every(isShape)) return { ty: 'gr', it: shapeItems(first, frames) };
  if (
    isGroup(first) &&
    frames.every(isGroup) &&
    frames.every(({ parts }) => parts.length === first.parts.length)
  ) {
    // Lottie lists the front part first.
    const parts = first.parts.map((_, i) => item(frames.map((frame) => frame.parts[i]))).reverse();
    return { ty: 'gr', it: [...parts, { ty: 'tr', ...transform(frames) }] };
  }
  throw new Error('Every frame of an animation must be made of the same parts.');
}

export function toLottie(name: string, { ms, loops, at }: Animation) {
  const count = Math.round((ms * framesPerSecond) / 1000);
  // Players stop just short of frame `count`, so what plays once must have arrived a frame before.
  const end = loops ? count : count - 1;
  const frames = Array.from({ length: end + 1 }, (_, frame) => at(frame / end).drawing);
  const { width, height } = at(0);
  const span = { nm: name, ip: 0, op: count };
  return {
    v: '5.7.0',
    fr: framesPerSecond,
    ...span,
    w: width,
    h: height,
    assets: [],
    layers: [{ ty: 4, ind: 1, ...span, st: 0, sr: 1, ks: unmoved, shapes: [item(frames)] }],
  };
}
