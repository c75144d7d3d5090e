import type { Purchase } from 'expo-iap';

import type {
  BillingPeriod,
  EntitlementProvider,
  PurchaseResult,
  StoreAnswer,
} from '../../src/ports/entitlementProvider';
import { withDeadline } from '../deadline';
import { answerFrom, needsAcknowledging, type Offer, offersIn, productIds } from './products';

type Store = Pick<
  typeof import('expo-iap'),
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'initConnection'
  | 'purchaseErrorListener'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
>;

const answerLimitMs = 15_000;
/** Errors that say the store could not be reached, and nothing about the payment. */
const unreachable = [
  'network-error',
  'not-prepared',
  'service-disconnected',
  'service-error',
  'service-timeout',
];

const codeOf = (error: unknown) =>
  typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';

const orRefused = (answer: StoreAnswer): PurchaseResult =>
  answer.status === 'none' ? { status: 'refused' } : answer;

export function createPlayBilling(store: Store): EntitlementProvider {
  let connection: Promise<boolean> | null = null;

  async function ask<Answer>(
    question: () => Promise<Answer>,
    mayRetry = connection !== null,
  ): Promise<Answer> {
    connection ??= store.initConnection();
    try {
      return await withDeadline(answerLimitMs, 'Google Play', connection.then(question));
    } catch (error) {
      // Our process can live for weeks, and Play drops its connections whenever it updates.
      connection = null;
      if (!mayRetry) throw error;
      return ask(question, false);
    }
  }

  const listOffers = async () =>
    offersIn(
      await ask(() => store.fetchProducts({ skus: Object.values(productIds), type: 'subs' })),
    );

  /**
   * Play refunds a purchase left unacknowledged for three days. If acknowledging fails, the parent
   * has paid all the same, and the next check tries again.
   */
  async function accept(purchases: Purchase[]) {
    await Promise.allSettled(
      purchases
        .filter(needsAcknowledging)
        .map((purchase) => ask(() => store.finishTransaction({ purchase, isConsumable: false }))),
    );
    return answerFrom(purchases);
  }

  const check = async () => accept(await ask(() => store.getAvailablePurchases()));

  /** The outcome comes to the listeners. It has no deadline, since the parent may take any time. */
  function showPaymentSheet({ period, offerToken }: Offer) {
    const sku = productIds[period];
    const subscriptions: { remove(): void }[] = [];
    return new Promise<Purchase>((resolve, reject) => {
      subscriptions.push(
        store.purchaseUpdatedListener((purchase) => {
          if (purchase.productId === sku) resolve(purchase);
        }),
        store.purchaseErrorListener(reject),
      );
      const google = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };
      store.requestPurchase({ type: 'subs', request: { google } }).catch(reject);
    }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
  }

  async function purchase(period: BillingPeriod): Promise<PurchaseResult> {
    // To Play these are unrelated products, so it would let a parent pay for both.
    const held = await check();
    if (held.status !== 'none') return held;

    const offer = (await listOffers()).find((candidate) => candidate.period === period);
    if (!offer) return { status: 'refused' };
    try {
      return orRefused(await accept([await showPaymentSheet(offer)]));
    } catch (error) {
      const code = codeOf(error);
      if (code === 'user-cancelled') return { status: 'cancelled' };
      if (unreachable.includes(code)) throw error;
      // "Already owned" and "pending" come as errors too, and Play's list settles both.
      return orRefused(await check());
    }
  }

  return {
    async offerings() {
      const offers = await listOffers();
      if (offers.length === 0) throw new Error('Google Play offers no Premium plan');
      return offers.map(({ period, price }) => ({ period, price }));
    },
    purchase,
    restore: check,
    checkEntitlements: check,
  };
}
