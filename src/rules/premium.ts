import { DateTime } from 'luxon';
import type { BillingPeriod, StoreAnswer } from '../ports/entitlementProvider';
import { DAY_MS } from './calendar';

const GRACE_MS = 7 * DAY_MS;

export interface Entitlement {
  /** The store has listed a purchase. Whether it still holds is for `premiumStatus` to say. */
  premium: boolean;
  period: BillingPeriod | null;
  expiresAt: number | null;
  lastChecked: number;
}

export const noEntitlement: Entitlement = {
  premium: false,
  period: null,
  expiresAt: null,
  lastChecked: 0,
};

/** `active` is true in the grace days too, and `until` is when they end. */
export type PremiumStatus = { active: boolean; period: BillingPeriod | null } & (
  { stage: 'free'; until: null } | { stage: 'paid' | 'grace' | 'lapsed'; until: number }
);

export function premiumStatus(
  { premium, period, expiresAt }: Entitlement,
  now: number,
): PremiumStatus {
  if (!premium || expiresAt === null) return { active: false, stage: 'free', period, until: null };
  const until = expiresAt + GRACE_MS;
  if (now >= until) return { active: false, stage: 'lapsed', period, until };
  return { active: true, stage: now < expiresAt ? 'paid' : 'grace', period, until };
}

/** Play reports only the first purchase, so the paid time ends at its next anniversary. */
function nextRenewal(purchasedAt: number, period: BillingPeriod, now: number) {
  const unit = period === 'monthly' ? 'months' : 'years';
  const purchase = DateTime.fromMillis(purchasedAt, { zone: 'utc' });
  const elapsed = DateTime.fromMillis(now, { zone: 'utc' }).diff(purchase, unit).get(unit);
  return purchase.plus({ [unit]: Math.max(0, Math.floor(elapsed)) + 1 }).toMillis();
}

/** A store that lists nothing takes nothing away: its answers are cached, and can lag. */
export function withStoreAnswer(known: Entitlement, answer: StoreAnswer, now: number): Entitlement {
  if (answer.status !== 'active') return { ...known, lastChecked: now };
  return {
    premium: true,
    period: answer.period,
    expiresAt: nextRenewal(answer.purchasedAt, answer.period, now),
    lastChecked: now,
  };
}
