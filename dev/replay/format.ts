import * as v from 'valibot';

import { endActions } from '../../src/rules/moments';
import { preferencesSchema } from '../../src/rules/settings';

const longestDays = 7;

const number = v.pipe(v.number(), v.finite());
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const time = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(longestDays * 86_400_000, `A scenario lasts at most ${longestDays} days`),
);
const centuryMs = 100 * 365 * 86_400_000;

/** To valibot, an array is an object too. */
const fields = <const Entries extends v.ObjectEntries>(entries: Entries) =>
  v.pipe(
    v.unknown(),
    v.check((value) => !Array.isArray(value), 'Invalid type: Expected Object but received Array'),
    v.partial(v.strictObject(entries)),
  );

const step = <const Verbs extends string[], const Entries extends v.ObjectEntries>(
  verbs: Verbs,
  entries: Entries,
) => v.strictObject({ at: time, do: v.picklist(verbs), ...entries });

const stepSchema = v.variant('do', [
  step(['tap'], { x: number, y: number }),
  step(['down', 'move', 'up'], {
    finger: v.pipe(count, v.maxValue(2 ** 31 - 1)),
    x: number,
    y: number,
  }),
  step(['keyDown', 'keyUp'], { key: v.picklist(['volumeDown', 'volumeUp']) }),
  step(['back', 'home', 'recents', 'shade'], {}),
  step(['power', 'enterPin', 'ring', 'stopRinging', 'rotate', 'kill'], {}),
  step(['open'], { app: v.picklist(['camera', 'dialler', 'keyboard', 'emergency']) }),
  step(['setClock'], { byMs: v.pipe(v.number(), v.minValue(-centuryMs), v.maxValue(centuryMs)) }),
  step(['revoke'], { permission: v.picklist(['overlay', 'accessibility']) }),
]);

export const foregroundApps = [
  'video',
  'launcher',
  'camera',
  'dialler',
  'call',
  'emergency',
] as const;

const resultSchema = fields({
  name: v.string(),
  state: v.picklist(['hidden', 'placed', 'locked', 'ending']),
  endReason: v.nullable(v.picklist(['unlock', 'emergency', 'timer', 'crash'])),
  endedAtMs: v.nullable(number),
  tapsCaught: count,
  touchesLeaked: count,
  shielded: v.boolean(),
  foreground: v.picklist([...foregroundApps, 'lockScreen']),
  shadeOpen: v.boolean(),
  playing: v.boolean(),
  screenOn: v.boolean(),
  volume: count,
  badge: v.nullable(v.string()),
});

const lockSchema = fields({
  ...v.pick(preferencesSchema, ['unlockGesture', 'rotationLock', 'volumeLimit']).entries,
  timerMinutes: v.nullable(v.pipe(count, v.minValue(1), v.maxValue(24 * 60))),
  endAction: v.picklist(endActions),
  soundOnScreenOff: v.boolean(),
  hideGhost: v.boolean(),
  keepCall: v.boolean(),
});

export const scenarioSchema = v.strictObject({
  name: v.string(),
  lock: v.optional(lockSchema),
  phone: v.optional(
    fields({ swipesEscape: v.boolean(), ignoresPause: v.boolean(), lockScreen: v.boolean() }),
  ),
  steps: v.array(stepSchema),
  until: time,
  expect: v.optional(resultSchema),
});

export type Scenario = v.InferOutput<typeof scenarioSchema>;
export type Step = v.InferOutput<typeof stepSchema>;
export type Result = Required<v.InferOutput<typeof resultSchema>>;
