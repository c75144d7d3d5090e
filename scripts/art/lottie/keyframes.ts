const round = (value: number) => Math.round(value * 100) / 100;

/** In canvas units, degrees or per cent: too little to see in any of them. */
const tolerance = 0.3;

/** Whether a straight run from the first sample to the last passes through those between. */
function isStraight(run: number[][]) {
  const [first = [], last = []] = [run[0], run.at(-1)];
  return run.every((sample, frame) =>
    sample.every((value, i) => {
      const [from = 0, to = 0] = [first[i], last[i]];
      return Math.abs(from + ((to - from) * frame) / (run.length - 1) - value) <= tolerance;
    }),
  );
}

/**
 * A Lottie property from its value on every frame, keeping only the frames where the motion bends.
 * `spell` writes a value the way Lottie wants that kind of property.
 */
export function property(
  samples: number[][],
  spell: (value: number[]) => unknown = (value) => value,
) {
  const values = samples.map((sample) => sample.map(round));
  const [first = []] = values;
  if (values.every((value) => String(value) === String(first))) return { a: 0, k: spell(first) };

  const keys: { t: number; s: unknown[] }[] = [];
  values.forEach((value, t) => {
    const previous = keys.at(-1);
    const isEnd = !previous || t === values.length - 1;
    if (isEnd || !isStraight(values.slice(previous.t, t + 2))) {
      keys.push({ t, s: [spell(value)].flat() });
    }
  });
  return { a: 1, k: keys.map((key) => ({ ...key, o: { x: 0, y: 0 }, i: { x: 1, y: 1 } })) };
}

export const scalar = (samples: number[]) =>
  property(
    samples.map((sample) => [sample]),
    ([value]) => value,
  );
