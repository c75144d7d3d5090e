// Every limit of the free tier. Commands, queries and the plan all ask here.
import type { LockSettings } from '../ports/plan';
import type { Moment } from './moments';

export const HAND_OVERS_PER_DAY = 5;

const freeLockSettings = {
  unlockGesture: 'double',
  volumeLimit: null,
  rotationLock: false,
} satisfies Partial<LockSettings>;

type PremiumSetting = keyof typeof freeLockSettings;

/** Those of these choices that stop applying without Premium. */
export const premiumChoices = (choices: Partial<LockSettings>) =>
  (Object.keys(freeLockSettings) as PremiumSetting[]).filter(
    (key) => choices[key] !== undefined && choices[key] !== freeLockSettings[key],
  );

export const needsPremium = {
  /** Takes the child's place in the family, from 0, in the order in which they were added. */
  child: (place: number) => place > 0,
  /** This covers the other timers, the hidden ghost and the dark screen: only moments have them. */
  moment: (moment: Pick<Moment, 'preset'>) => !moment.preset,
  settings: (choices: Partial<LockSettings>) => premiumChoices(choices).length > 0,
};

export class PremiumRequired extends Error {
  override name = 'PremiumRequired';
}

/** A lapse keeps the parent's choices, and only stops applying them. */
export const settingsInForce = (chosen: LockSettings, premium: boolean): LockSettings => ({
  position: chosen.position,
  size: chosen.size,
  sparkles: chosen.sparkles,
  unlockGesture: chosen.unlockGesture,
  volumeLimit: chosen.volumeLimit,
  rotationLock: chosen.rotationLock,
  ...(premium ? {} : freeLockSettings),
});

/** The children who can be handed the phone, and the one who is. The rest stay viewable. */
export function childrenInForce<Child extends { id: string }>(
  children: Child[],
  chosenId: string,
  premium: boolean,
) {
  const usable = children.filter((_, place) => premium || !needsPremium.child(place));
  const active = usable.find((child) => child.id === chosenId) ?? usable[0];
  if (!active) throw new Error('A family has at least one child');
  return { usable, active, canAdd: premium || !needsPremium.child(children.length) };
}
