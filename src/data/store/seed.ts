import { randomId } from '@nozbe/watermelondb/utils/common';
import { blankChild } from '../../rules/children';
import { presets } from '../../rules/moments';
import { noEntitlement } from '../../rules/premium';
import { defaultPreferences } from '../../rules/settings';
import { earliestWeekOf } from '../../rules/weeklyNotes';
import { SINGLE_ID as id } from './reader';
import type { Transaction } from './transaction';

/** Gives a new install its child, presets and settings. */
export async function seed(db: Transaction, now: number) {
  if (await db.find('settings', id)) return;
  const child = blankChild(randomId(), now);
  db.put('children', [child]);
  db.put('moments', presets);
  db.put('settings', [{ id, ...defaultPreferences, activeChildId: child.id }]);
  db.put('setup', [{ id, onboardingDone: false, disclosureAgreed: false }]);
  db.put('stats', [{ id, totalTapsCaught: 0, milestonesShown: [] }]);
  db.put('entitlement', [{ id, ...noEntitlement }]);
  db.put('noteProgress', [{ id, openWeek: earliestWeekOf(now) }]);
}
