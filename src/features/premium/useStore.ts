import { useLingui } from '@lingui/react/macro';
import { useCallback } from 'react';
import { toast } from 'sonner-native';
import { useData } from '../../data/react';
import type { BillingPeriod } from '../../ports/entitlementProvider';
import { usePorts } from '../../ui/ports';
import { useAppNavigation } from '../../ui/routes';
import { useAnswer } from '../../ui/useAnswer';

/** Loads the offers and the purchase status, and reports each store request's result in a toast. */
export function useStore() {
  const { t } = useLingui();
  const { entitlements } = usePorts();
  const { commands } = useData();
  const navigation = useAppNavigation();
  const storeQuery = useAnswer(
    useCallback(async () => {
      const offers = await entitlements.offerings();
      return { offers, purchaseStatus: (await entitlements.checkEntitlements()).status };
    }, [entitlements]),
  );

  const showPendingToast = () => toast.info(t`Google Play is waiting for your payment.`);

  async function buyPlan(period: BillingPeriod) {
    // Refetch after a rejection too: the payment may have completed before the error.
    const result = await commands.purchase(period).finally(storeQuery.retry);
    const toastByResult = {
      active: () => toast.success(t`Premium is on. Thank you!`),
      cancelled: () => toast.info(t`Purchase cancelled. You have not been charged.`),
      refused: () =>
        toast.error(t`The purchase was refused. Check your payment method in Google Play.`),
      pending: showPendingToast,
    };
    toastByResult[result]();
    if (result === 'active' && navigation.isFocused()) navigation.goBack();
  }

  async function restorePurchase() {
    const result = await commands.restore().catch(() => 'failed' as const);
    const toastByResult = {
      active: () => toast.success(t`Premium is restored.`),
      none: () => toast.info(t`This Google account has no subscription to restore.`),
      failed: () =>
        toast.error(
          t`Could not restore. Check that Google Play opens and the phone has free space.`,
        ),
      pending: showPendingToast,
    };
    toastByResult[result]();
    storeQuery.retry();
  }

  return { storeQuery, buyPlan, restorePurchase };
}

export type StoreQuery = ReturnType<typeof useStore>['storeQuery'];
