import { Q } from '@nozbe/watermelondb';
import { needsPremium } from '../../rules/limits';
import { isPresetId, type Moment } from '../../rules/moments';
import type { Reading } from '../store';
import { readPremium } from './premium';

export interface MomentView extends Moment {
  /** Can be deleted, but needs Premium to be started or edited. */
  locked: boolean;
}

export async function readMoments(reading: Reading) {
  const { db, presentation } = reading;
  const premium = await readPremium(reading);
  const isLocked = (moment: Pick<Moment, 'preset'>) =>
    !premium.active && needsPremium.moment(moment);

  const all = (await db.rows('moments', Q.sortBy('order'))).map((moment): MomentView => ({
    ...moment,
    name: isPresetId(moment.id) ? presentation.presetNames[moment.id] : moment.name,
    locked: isLocked(moment),
  }));
  return { all, canAdd: !isLocked({ preset: false }) };
}
