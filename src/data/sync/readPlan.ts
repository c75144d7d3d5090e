import { Q } from '@nozbe/watermelondb';
import { addDays, localDate } from '../../rules/calendar';
import { buildPlan } from '../../rules/plan';
import { readChildren } from '../queries/children';
import { readMoments } from '../queries/moments';
import { readPremium } from '../queries/premium';
import type { Reading } from '../store';

/** Travel can take the phone back to a date whose reset must still hold, with the app asleep. */
const DAYS_OF_RESETS = 2;

export async function readPlan(reading: Reading) {
  const { db, now, zone, presentation } = reading;
  const earliestDate = addDays(localDate(now, zone), -DAYS_OF_RESETS);
  return buildPlan({
    children: (await readChildren(reading)).all,
    moments: (await readMoments(reading)).all,
    settings: await db.single('settings'),
    premium: await readPremium(reading),
    quotas: await db.rows('quotas', Q.where('id', Q.gte(earliestDate))),
    words: presentation.words,
    colours: presentation.colours,
  });
}
