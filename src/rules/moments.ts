import * as v from 'valibot';
import type { EndAction } from '../ports/plan';
import { packageNameSchema } from './apps';
import { emojiSchema, nameSchema } from './names';

export const MAX_MOMENT_NAME = 30;
export const timerChoices = [5, 15, 30, 45, 60];
export const endActions = ['screenOff', 'restoreTouch'] satisfies EndAction[];

export const momentSchema = v.object({
  name: nameSchema(MAX_MOMENT_NAME),
  emoji: emojiSchema,
  timerMinutes: v.nullable(v.picklist(timerChoices)),
  endAction: v.picklist(endActions),
  soundOnScreenOff: v.boolean(),
  hideGhost: v.boolean(),
  targetPackage: v.nullable(packageNameSchema),
});

export type MomentDraft = v.InferOutput<typeof momentSchema>;

export interface Moment extends MomentDraft {
  id: string;
  /** A preset's stored name is empty, and is shown translated. */
  preset: boolean;
  placeReachable: boolean;
  keepCall: boolean;
  order: number;
}

export const presetIds = ['cartoon', 'car', 'bedtime', 'call'] as const;
export type PresetId = (typeof presetIds)[number];

export const isPresetId = (id: string): id is PresetId => presetIds.some((known) => known === id);

/** What a lock does when no moment says otherwise. */
export const plainLock = {
  timerMinutes: null,
  endAction: 'screenOff',
  soundOnScreenOff: false,
  hideGhost: false,
  placeReachable: false,
  keepCall: false,
  targetPackage: null,
} satisfies Partial<Moment>;

const presetTraits: Record<PresetId, Partial<Moment> & Pick<Moment, 'emoji'>> = {
  cartoon: { emoji: '📺', timerMinutes: 30 },
  car: { emoji: '🚗', placeReachable: true },
  bedtime: { emoji: '🌙', timerMinutes: 15, soundOnScreenOff: true },
  call: { emoji: '📞', keepCall: true },
};

export const presets = presetIds.map((id, order): Moment => ({
  ...plainLock,
  ...presetTraits[id],
  id,
  name: '',
  preset: true,
  order,
}));

export const customMoment = (id: string, draft: MomentDraft, order: number): Moment => ({
  ...plainLock,
  ...draft,
  id,
  preset: false,
  order,
});
