export type BillingPeriod = 'monthly' | 'yearly';

export interface Offering {
  period: BillingPeriod;
  /** As the store formats it, currency included. */
  price: string;
}

/** What the store lists for this parent. Play reports no expiry, so the app works it out. */
export type StoreAnswer =
  | { status: 'active'; period: BillingPeriod; purchasedAt: number }
  | { status: 'pending' }
  | { status: 'none' };

export type PurchaseResult =
  Exclude<StoreAnswer, { status: 'none' }> | { status: 'cancelled' } | { status: 'refused' };

/** Every method rejects when the store is absent or does not answer. */
export interface EntitlementProvider {
  offerings(): Promise<Offering[]>;
  purchase(period: BillingPeriod): Promise<PurchaseResult>;
  restore(): Promise<StoreAnswer>;
  checkEntitlements(): Promise<StoreAnswer>;
}
