import {
  buildAnimationFiles,
  animations,
  getAnimationFileName,
} from '../../scripts/art/animations';
import { bezier, contours } from '../../scripts/art/lottie/contours';
import { scalar } from '../../scripts/art/lottie/keyframes';
import { toLottie } from '../../scripts/art/lottie/toLottie';
import { toPng } from '../../scripts/art/render';
import { group, picture } from '../../src/ui/art/drawing';
import { line } from '../../src/ui/art/shapes';
import { readAsset } from './assets';

const frame = (name, time) => toPng(animations[name].at(time), 96);

describe('the animations', () => {
  it('are committed as their sources draw them (or else run `npm run art`)', () => {
    const stale = Object.entries(buildAnimationFiles())
      .filter(([file, json]) => readAsset(`animations/${file}`).toString() !== json)
      .map(([file]) => file);
    expect(stale).toEqual([]);
  });

  it.each([
    ['ghost-floating', 'ghost-floating'],
    ['ghost-floating', 'ghost-locking'],
    ['ghost-locking', 'ghost-locked'],
    ['ghost-locked', 'ghost-lifting'],
    ['ghost-lifting', 'ghost-unlocking'],
    ['ghost-unlocking', 'ghost-floating'],
    ['ghost-sleepy', 'ghost-sleepy'],
  ])('%s runs into %s without a jump', (first, second) => {
    expect(frame(first, 1).equals(frame(second, 0))).toBe(true);
  });

  it('keep the locked ghost quite still, so that it invites no poking', () => {
    expect(readAsset('animations/ghost-locked.json').includes('"a":1')).toBe(false);
  });

  it('leave nothing of a sparkle on the video', () => {
    const blank = toPng(picture(200, 200), 96);
    expect(frame('sparkle', 0.5).equals(blank)).toBe(false);
    expect(frame('sparkle', 1).equals(blank)).toBe(true);
  });

  it.each(Object.keys(animations))('%s gives each type first, as lottie-android needs', (name) => {
    const json = readAsset(`animations/${getAnimationFileName(name)}`).toString();
    expect(new Set(json.match(/."ty":/g))).toEqual(new Set(['{"ty":']));
  });
});

describe('writing Lottie', () => {
  it('keeps a keyframe only where the motion bends', () => {
    expect(scalar([0, 10, 20, 30, 30, 30]).k).toMatchObject([
      { t: 0, s: [0] },
      { t: 3, s: [30] },
      { t: 5, s: [30] },
    ]);
    expect(scalar([7, 7, 7])).toEqual({ a: 0, k: 7 });
  });

  it('turns a quadratic curve into cubic handles, measured from their vertex', () => {
    const [{ numbers, closed }] = contours('M0 0 Q3 6 6 0 Z');
    expect(bezier(numbers, closed)).toEqual({
      c: true,
      v: [
        [0, 0],
        [6, 0],
      ],
      o: [
        [2, 4],
        [0, 0],
      ],
      i: [
        [0, 0],
        [-2, 4],
      ],
    });
  });

  it('refuses a path that it would draw wrongly', () => {
    expect(() => contours('M0 0 l5 5')).toThrow('Only absolute');
  });

  it('refuses parts that come and go', () => {
    const at = (time) => picture(10, 10, time < 0.5 ? group() : group(line('M0 0 L1 1')));
    expect(() => toLottie('flicker', { ms: 100, loops: false, at })).toThrow('same parts');
  });
});
