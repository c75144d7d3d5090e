import type { StoreAnswer } from '../../ports/entitlementProvider';
import { withStoreAnswer } from '../../rules/premium';
import type { Writing } from '../store';

/** True if the answer changed how long Premium lasts. */
export async function recordStoreAnswer({ db, now }: Writing, answer: StoreAnswer) {
  const known = await db.single('entitlement');
  const entitlement = withStoreAnswer(known, answer, now);
  await db.change('entitlement', entitlement);
  return entitlement.expiresAt !== known.expiresAt;
}
