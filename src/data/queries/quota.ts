import { Q } from '@nozbe/watermelondb';
import { addDays, localDate, mondayOf } from '../../rules/calendar';
import { firstWeek, quotaFor } from '../../rules/quota';
import { allowanceOf, resumeQuota } from '../../rules/quotaMachine';
import type { Reading } from '../store';
import { readPremium } from './premium';

export async function readQuotaState(reading: Reading) {
  const { db, now, zone } = reading;
  const today = localDate(now, zone);
  // Flying west on a Monday goes back a week, whose reset has already been carried over, so next
  // week's row counts. Later ones come from a clock that was wrong, and must not hold resets up.
  const latestWeek = await db.first(
    'weeklyResets',
    Q.where('id', Q.lte(addDays(today, 7))),
    Q.sortBy('id', Q.desc),
  );
  return resumeQuota({
    premium: (await readPremium(reading)).active,
    day: (await db.find('quotas', today)) ?? quotaFor(today),
    week: latestWeek ?? firstWeek(mondayOf(today)),
  });
}

export const readQuota = async (reading: Reading) => allowanceOf(await readQuotaState(reading));
