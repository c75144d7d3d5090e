import * as v from 'valibot';
import type { GhostPosition, GhostSize, UnlockGesture } from '../ports/plan';

export const ghostPositions = ['tl', 'tr', 'ml', 'mr', 'bl', 'br'] satisfies GhostPosition[];
export const ghostSizes = ['s', 'm', 'l'] satisfies GhostSize[];
export const unlockGestures = [
  'double',
  'triple',
  'hold',
  'slide',
  'shake',
] satisfies UnlockGesture[];
export const bedtimeModes = ['off', 'auto', 'always'] as const;

export type BedtimeMode = (typeof bedtimeModes)[number];

export const preferencesSchema = v.object({
  position: v.picklist(ghostPositions),
  size: v.picklist(ghostSizes),
  unlockGesture: v.picklist(unlockGestures),
  sparkles: v.boolean(),
  bedtimeMode: v.picklist(bedtimeModes),
  volumeLimit: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100))),
  rotationLock: v.boolean(),
  showFirstName: v.boolean(),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export interface Settings extends Preferences {
  activeChildId: string;
}

export const defaultPreferences: Preferences = {
  position: 'tr',
  size: 'm',
  unlockGesture: 'double',
  sparkles: true,
  bedtimeMode: 'auto',
  volumeLimit: null,
  rotationLock: false,
  showFirstName: false,
};

/** How far the parent has come on this phone. It never moves to another, which must ask afresh. */
export interface Setup {
  onboardingDone: boolean;
  disclosureAgreed: boolean;
}
