import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useQuery } from '../../data/react';
import type { BillingPeriod } from '../../ports/entitlementProvider';
import { Button } from '../../ui/Button';
import { usePorts } from '../../ui/ports';
import { StackScreen } from '../../ui/Screen';
import { Loaded } from '../../ui/States';
import { Text } from '../../ui/Text';
import { Features } from './Features';
import { Offers } from './Offers';
import { getOfferLabels } from './offerLabels';
import { StatusHeader } from './StatusHeader';
import { useStore } from './useStore';

export function PremiumScreen() {
  const { t } = useLingui();
  const { launcher } = usePorts();
  const premium = useQuery('premium');
  const { storeQuery, buyPlan, restorePurchase } = useStore();
  const [period, setPeriod] = useState<BillingPeriod>('yearly');

  // The two plans are separate products, so Play would sell a subscriber the other one as well.
  const canBuy =
    premium.value && premium.value.stage !== 'paid' && storeQuery.value?.purchaseStatus === 'none';
  const offers = canBuy ? (storeQuery.value?.offers ?? []) : [];
  const offer = offers.find((candidate) => candidate.period === period) ?? offers[0];

  return (
    <StackScreen
      title={t`Premium`}
      footer={
        offer && (
          <>
            <Button label={t`Subscribe`} onPress={() => buyPlan(offer.period)} />
            <Text variant="caption" centred>
              {t(getOfferLabels(offer).terms)}
            </Text>
          </>
        )
      }
    >
      <Loaded query={premium}>
        {(status) => (
          <>
            <StatusHeader {...status} />
            {status.stage !== 'paid' && (
              <Offers storeQuery={storeQuery} selectedPeriod={offer?.period} onSelect={setPeriod} />
            )}
            <Features />
            {status.stage !== 'free' && (
              <Button
                label={t`Manage or cancel`}
                kind="secondary"
                onPress={() => launcher.openSubscriptions()}
              />
            )}
            <Button label={t`Restore`} kind="quiet" onPress={restorePurchase} />
            <Text variant="caption" centred>
              {t`Google Play takes the payment. Cancel there at any time, under Payments and subscriptions, and keep Premium for the time you paid for. The lock itself stays free.`}
            </Text>
          </>
        )}
      </Loaded>
    </StackScreen>
  );
}
