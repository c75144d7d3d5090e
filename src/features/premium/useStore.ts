import { useLingui } from '@lingui/react/macro';
import { useCallback } from 'react';
import { toast } from 'sonner-native';
import { useData } from '../../data/react';
import type { BillingPeriod } from '../../ports/entitlementProvider';
import { usePorts } from '../../ui/ports';
import { useAppNavigation } from '../../ui/routes';
import { useAnswer } from '../../ui/useAnswer';

/** What the store offers and already lists for this parent, and how each request to it went. */
export function useStore() {
  const { t } = useLingui();
  const { entitlements } = usePorts();
  const { commands } = useData();
  const navigation = useAppNavigation();
  const shelf = useAnswer(
    useCallback(async () => {
      const offers = await entitlements.offerings();
      return { offers, held: (await entitlements.checkEntitlements()).status };
    }, [entitlements]),
  );

  const pending = () => toast.info(t`Google Play is waiting for your payment.`);

  async function buy(period: BillingPeriod) {
    // Asked again even after a failure, which may have come after the parent paid.
    const result = await commands.purchase(period).finally(shelf.retry);
    const replies = {
      active: () => toast.success(t`Premium is on. Thank you!`),
      cancelled: () => toast.info(t`Purchase cancelled. You have not been charged.`),
      refused: () =>
        toast.error(t`The purchase was refused. Check your payment method in Google Play.`),
      pending,
    };
    replies[result]();
    if (result === 'active' && navigation.isFocused()) navigation.goBack();
  }

  async function restore() {
    const result = await commands.restore().catch(() => 'failed' as const);
    const replies = {
      active: () => toast.success(t`Premium is restored.`),
      none: () => toast.info(t`This Google account has no subscription to restore.`),
      failed: () =>
        toast.error(
          t`Could not restore. Check that Google Play opens and the phone has free space.`,
        ),
      pending,
    };
    replies[result]();
    shelf.retry();
  }

  return { shelf, buy, restore };
}

export type Shelf = ReturnType<typeof useStore>['shelf'];
