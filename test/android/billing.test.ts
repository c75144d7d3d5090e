import { createPlayBilling } from '../../phone/billing/playBilling';
import { boughtAt, createFakePlay, playError, purchaseOf } from './fakePlay';

const activeYearly = { status: 'active', period: 'yearly', purchasedAt: boughtAt };
let play, billing;

beforeEach(() => {
  play = createFakePlay();
  billing = createPlayBilling(play.store);
});

afterEach(() => jest.useRealTimers());

describe('offerings', () => {
  test("are the base plans' prices, never a trial's", async () => {
    expect(await billing.offerings()).toEqual([
      { period: 'monthly', price: '£1.99' },
      { period: 'yearly', price: '£14.99' },
    ]);
  });

  test('reject when Play sells neither product', async () => {
    play.products = [{ id: 'premium_monthly', subscriptionOffers: [] }];
    await expect(billing.offerings()).rejects.toThrow('no Premium plan');
    expect(await billing.purchase('monthly')).toEqual({ status: 'refused' });
  });
});

describe('buying', () => {
  test('charges the price that was shown, and acknowledges', async () => {
    expect(await billing.purchase('yearly')).toEqual(activeYearly);
    const sku = 'premium_yearly';
    expect(play.requests).toEqual([
      {
        type: 'subs',
        request: { google: { skus: [sku], subscriptionOffers: [{ sku, offerToken: 'year' }] } },
      },
    ]);
    expect(play.purchases[0].isAcknowledgedAndroid).toBe(true);
    expect(play.listeners()).toBe(0);
  });

  test('waits for as long as the parent takes', async () => {
    jest.useFakeTimers();
    play.atSheet = (sku) => setTimeout(() => play.deliver(purchaseOf(sku)), 600_000);
    const result = billing.purchase('yearly');
    await jest.advanceTimersByTimeAsync(600_000);
    expect(await result).toEqual(activeYearly);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['billing-unavailable', 'refused'],
    ['purchase-error', 'refused'],
  ])('%s is %s', async (code, status) => {
    play.atSheet = () => play.fail(code);
    expect(await billing.purchase('monthly')).toEqual({ status });
    expect(play.listeners()).toBe(0);
  });

  test('hears of a cancellation that only rejects the request', async () => {
    play.atSheet = () => {
      throw playError('user-cancelled');
    };
    expect(await billing.purchase('monthly')).toEqual({ status: 'cancelled' });
  });

  test('rejects when Play cannot be reached from the sheet', async () => {
    play.atSheet = () => play.fail('network-error');
    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'network-error' });
  });

  test('"already owned" restores the purchase', async () => {
    play.atSheet = (sku) => {
      play.purchases.push(purchaseOf(sku));
      play.fail('already-owned');
    };
    expect(await billing.purchase('yearly')).toEqual(activeYearly);
  });

  test('never sells a second subscription beside the first', async () => {
    play.purchases = [purchaseOf('premium_yearly')];
    expect(await billing.purchase('monthly')).toEqual(activeYearly);
    expect(play.requests).toEqual([]);
  });

  test('a pending payment is neither granted nor acknowledged until it is paid', async () => {
    const purchase = purchaseOf('premium_yearly', { purchaseState: 'pending' });
    play.atSheet = () => play.deliver(purchase);
    expect(await billing.purchase('yearly')).toEqual({ status: 'pending' });
    expect(await billing.checkEntitlements()).toEqual({ status: 'pending' });
    expect(purchase.isAcknowledgedAndroid).toBe(false);

    purchase.purchaseState = 'purchased';
    expect(await billing.checkEntitlements()).toEqual(activeYearly);
    expect(purchase.isAcknowledgedAndroid).toBe(true);
  });

  test('a failed acknowledgement still grants, and is made at the next check', async () => {
    play.acknowledges = false;
    expect(await billing.purchase('yearly')).toEqual(activeYearly);
    play.acknowledges = true;
    await billing.checkEntitlements();
    expect(play.purchases[0].isAcknowledgedAndroid).toBe(true);
  });
});

describe('restoring', () => {
  test('finds the paid subscription among others', async () => {
    play.purchases = [
      purchaseOf('premium_monthly', { purchaseState: 'pending' }),
      purchaseOf('premium_yearly'),
    ];
    expect(await billing.restore()).toEqual(activeYearly);
  });

  test.each([
    ['a suspended subscription', purchaseOf('premium_yearly', { isSuspendedAndroid: true })],
    ['a purchase in an unknown state', purchaseOf('premium_yearly', { purchaseState: 'unknown' })],
    ['another product', purchaseOf('tip_jar')],
  ])('neither grants nor acknowledges %s', async (_, purchase) => {
    play.purchases = [purchase];
    expect(await billing.restore()).toEqual({ status: 'none' });
    expect(purchase.isAcknowledgedAndroid).toBe(false);
  });
});

describe('the store', () => {
  test.each(['offerings', 'purchase', 'restore', 'checkEntitlements'])(
    'when absent makes %s reject, and is found once it is there',
    async (method) => {
      play.installed = false;
      await expect(billing[method]('monthly')).rejects.toThrow('init-connection');
      play.installed = true;
      await expect(billing[method]('monthly')).resolves.toBeDefined();
    },
  );

  test('is connected again after it has dropped us', async () => {
    await billing.purchase('yearly');
    play.connected = false;
    expect(await billing.checkEntitlements()).toEqual(activeYearly);
  });

  test('when silent is given up on', async () => {
    jest.useFakeTimers();
    play.store.initConnection = () => new Promise(() => {});
    const outcome = expect(billing.restore()).rejects.toThrow('Google Play did not answer');
    await jest.advanceTimersByTimeAsync(15_000);
    await outcome;
  });
});
