import type { FetchProductsResult, Purchase } from 'expo-iap';

import type { BillingPeriod, Offering, StoreAnswer } from '../../src/ports/entitlementProvider';

/** Two products and not two plans of one, because a purchase does not name its plan. */
export const productIds: Record<BillingPeriod, string> = {
  monthly: 'premium_monthly',
  yearly: 'premium_yearly',
};

const periods: BillingPeriod[] = ['monthly', 'yearly'];

export interface Offer extends Offering {
  offerToken: string;
}

/** Only base plans: the paywall shows one price, and a trial or discount would charge another. */
export function offersIn(products: FetchProductsResult): Offer[] {
  return periods.flatMap((period) => {
    const product = products?.find(({ id }) => id === productIds[period]);
    const plan = product?.subscriptionOffers?.find(
      ({ pricingPhasesAndroid }) => pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    if (!plan?.offerTokenAndroid) return [];
    return [{ period, price: plan.displayPrice, offerToken: plan.offerTokenAndroid }];
  });
}

const periodOf = ({ productId }: Purchase) =>
  periods.find((period) => productIds[period] === productId);

const isPaid = (purchase: Purchase) =>
  purchase.purchaseState === 'purchased' &&
  !('isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid);

export const needsAcknowledging = (purchase: Purchase) =>
  periodOf(purchase) !== undefined &&
  isPaid(purchase) &&
  !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid);

export function answerFrom(purchases: Purchase[]): StoreAnswer {
  let answer: StoreAnswer = { status: 'none' };
  for (const purchase of purchases) {
    const period = periodOf(purchase);
    if (!period) continue;
    if (isPaid(purchase))
      return { status: 'active', period, purchasedAt: purchase.transactionDate };
    if (purchase.purchaseState === 'pending') answer = { status: 'pending' };
  }
  return answer;
}
