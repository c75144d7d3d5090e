import type { LockStatus } from '../../ports/touchLock';
import { byId } from '../../rules/lists';
import { quotaFor } from '../../rules/quota';
import { quotaAfter, type QuotaState } from '../../rules/quotaMachine';
import { readQuotaState } from '../queries/quota';
import type { Writing } from '../store';

type Counted = LockStatus['counted'];

function save({ db }: Writing, { context: { day, week } }: QuotaState) {
  db.put('quotas', [{ ...day, id: day.date }]);
  db.put('weeklyResets', [{ ...week, id: week.weekStart }]);
}

/** Copies the engine's count, and stores the weekly reset as it stands today. */
export async function mirrorCount(writing: Writing, counted: Counted) {
  const stored = byId(await writing.db.findAll('quotas', Object.keys(counted)));
  writing.db.put(
    'quotas',
    Object.entries(counted).map(([id, count]) => ({
      id,
      ...quotaFor(id, count, stored.get(id)?.resets),
    })),
  );

  const resumed = await readQuotaState(writing);
  const today = resumed.context.day.date;
  const state = quotaAfter(resumed, { type: 'engineCounted', counted: counted[today] ?? 0 });
  save(writing, state);
  return state;
}

/** False, with nothing spent, unless a reset is on offer. */
export async function takeReset(writing: Writing, counted: Counted) {
  const state = await mirrorCount(writing, counted);
  const event = { type: 'resetTaken' } as const;
  save(writing, quotaAfter(state, event));
  return state.can(event);
}
