import { Q } from '@nozbe/watermelondb';
import { dayPeriod, localDate } from '../../rules/calendar';
import type { Child } from '../../rules/children';
import { childrenInForce, premiumChoices } from '../../rules/limits';
import { tapProgress } from '../../rules/milestones';
import { goalProgress, totalsIn } from '../../rules/screenTime';
import type { Reading } from '../store';
import { readChildren } from './children';
import { readQuota } from './quota';
import { childSessionsIn } from './sessions';
import { readSettings } from './settings';

export const readPinnedApps = ({ db }: Reading) => db.rows('pinnedApps', Q.sortBy('order'));

export const readTaps = async ({ db }: Reading) => tapProgress(await db.single('stats'));

async function readGoal({ db, now, zone }: Reading, { id, dailyGoalMinutes }: Child) {
  if (dailyGoalMinutes === null) return null;
  const today = dayPeriod(localDate(now, zone), zone);
  return goalProgress(dailyGoalMinutes, totalsIn(today, await childSessionsIn(db, id, today)));
}

export async function readHome(reading: Reading) {
  const children = await readChildren(reading);
  const { chosen, premium } = await readSettings(reading);
  const freeTierChild = childrenInForce(children.all, children.active.id, false).active;
  const fallbackChildName = freeTierChild.id === children.active.id ? null : freeTierChild.name;
  return {
    children,
    premium,
    quota: await readQuota(reading),
    pinnedApps: await readPinnedApps(reading),
    taps: await readTaps(reading),
    goal: await readGoal(reading, children.active),
    /** During the grace period: when Premium expires, and which settings and child then change. */
    lapse:
      premium.stage === 'grace'
        ? { at: premium.until, changes: premiumChoices(chosen), chosen, fallbackChildName }
        : null,
  };
}
