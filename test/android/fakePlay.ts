const offer = (offerTokenAndroid, ...prices) => ({
  offerTokenAndroid,
  displayPrice: prices[0],
  pricingPhasesAndroid: { pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice })) },
});

export const boughtAt = Date.UTC(2027, 0, 4);

export const purchaseOf = (productId, fields = {}) => ({
  productId,
  purchaseState: 'purchased',
  transactionDate: boughtAt,
  isAcknowledgedAndroid: false,
  ...fields,
});

export const playError = (code) => Object.assign(new Error(code), { code });

/**
 * Stands in for expo-iap, after its types and documented errors. It shows that we handle each
 * answer, and not that Play gives these answers.
 */
export function createFakePlay() {
  const updated = new Set();
  const failed = new Set();
  const listenTo = (listeners) => (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  const whileConnected = (answer) => async (request) => {
    if (!play.connected) throw playError('not-prepared');
    return answer(request);
  };

  const play = {
    installed: true,
    connected: false,
    acknowledges: true,
    purchases: [],
    requests: [],
    products: [
      {
        id: 'premium_yearly',
        subscriptionOffers: [offer('trial', 'Free', '£14.99'), offer('year', '£14.99')],
      },
      { id: 'premium_monthly', subscriptionOffers: [offer('month', '£1.99')] },
    ],
    /** What the parent does at the payment sheet. */
    atSheet: (sku) => play.deliver(purchaseOf(sku)),
    deliver(purchase) {
      play.purchases.push(purchase);
      updated.forEach((listener) => listener(purchase));
    },
    fail: (code) => failed.forEach((listener) => listener({ code, message: code })),
    listeners: () => updated.size + failed.size,

    store: {
      async initConnection() {
        if (!play.installed) throw playError('init-connection');
        return (play.connected = true);
      },
      fetchProducts: whileConnected(({ skus }) =>
        play.products.filter(({ id }) => skus.includes(id)),
      ),
      getAvailablePurchases: whileConnected(() => [...play.purchases]),
      finishTransaction: whileConnected(({ purchase, isConsumable }) => {
        if (!play.acknowledges || isConsumable) throw playError('service-error');
        purchase.isAcknowledgedAndroid = true;
      }),
      requestPurchase: whileConnected((request) => {
        play.requests.push(request);
        play.atSheet(request.request.google.skus[0]);
        return [];
      }),
      purchaseUpdatedListener: listenTo(updated),
      purchaseErrorListener: listenTo(failed),
    },
  };
  return play;
}
