import type { EntitlementProvider, PurchaseResult } from '../../src/ports/entitlementProvider';
import { askQuestion, overBridge, type Link } from './link';

const prices = { monthly: '£1.99', yearly: '£12.99' };

export function simulatedStore({ desk }: Link): EntitlementProvider {
  const fromStore = <Value>(answer: () => Value) =>
    overBridge(() => {
      if (!desk.extras.storePresent) throw new Error('This phone has no store.');
      return answer();
    });
  const subscription = () => fromStore(() => desk.extras.subscription);

  return {
    offerings: () =>
      fromStore(() => [
        { period: 'monthly', price: prices.monthly },
        { period: 'yearly', price: prices.yearly },
      ]),
    async purchase(period) {
      const held = await subscription();
      if (held.status !== 'none') return held;
      const result = await askQuestion<PurchaseResult>(
        desk,
        {
          from: 'Pretend store',
          title: `Premium, ${period}: ${prices[period]}`,
          message: 'No money changes hands. Choose how the purchase goes.',
        },
        [
          ['Buy', { status: 'active', period, purchasedAt: desk.phone.wallMs }],
          ['Pay later', { status: 'pending' }],
          ['Refuse the card', { status: 'refused' }],
        ],
        ['Cancel', { status: 'cancelled' }],
      );
      if (result.status === 'active' || result.status === 'pending') {
        desk.set({ subscription: result });
      }
      return result;
    },
    restore: subscription,
    checkEntitlements: subscription,
  };
}
