import { PremiumRequired } from '../../rules/limits';
import { premiumStatus } from '../../rules/premium';
import type { Reading } from '../store';

export const readPremium = async ({ db, now }: Reading) =>
  premiumStatus(await db.single('entitlement'), now);

export async function requirePremium(reading: Reading) {
  if (!(await readPremium(reading)).active) throw new PremiumRequired('This needs Premium');
}
