import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';
import type { BillingPeriod } from '../../ports/entitlementProvider';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/Row';
import { LoadingState } from '../../ui/States';
import { getOfferLabels } from './offerLabels';
import type { StoreQuery } from './useStore';

interface Props {
  storeQuery: StoreQuery;
  selectedPeriod: BillingPeriod | undefined;
  onSelect: (period: BillingPeriod) => void;
}

/** The plans, or the reason that none can be bought now. */
export function Offers({ storeQuery, selectedPeriod, onSelect }: Props) {
  const { t } = useLingui();
  if (storeQuery.status === 'loading') return <LoadingState />;

  if (storeQuery.value?.purchaseStatus === 'pending') {
    // Play refunds a purchase that the app has not acknowledged within three days.
    return (
      <Banner
        icon={Hourglass}
        title={t`Your payment is pending`}
        message={t`Once you have paid, open this app within three days and Premium begins.`}
      />
    );
  }

  if (storeQuery.value?.purchaseStatus === 'active') {
    return (
      <Banner
        icon={CircleCheck}
        tone="good"
        title={t`You are already subscribed`}
        message={t`Tap Restore to switch Premium on here.`}
      />
    );
  }

  if (!storeQuery.value?.offers.length) {
    return (
      <>
        <Banner
          icon={Store}
          title={t`Google Play is not answering`}
          message={t`Check that the phone is online and signed in to the Play Store.`}
        />
        <Button label={t`Try again`} kind="secondary" onPress={storeQuery.retry} />
      </>
    );
  }

  return (
    <View role="radiogroup" aria-label={t`Plan`} style={{ gap: 8 }}>
      {storeQuery.value.offers.map((offer) => {
        const { name, cost } = getOfferLabels(offer);
        const checked = offer.period === selectedPeriod;
        return (
          <Card key={offer.period} tone={checked ? 'action' : 'plain'} rows>
            <CheckRow
              role="radio"
              label={t(name)}
              detail={t(cost)}
              checked={checked}
              onPress={() => onSelect(offer.period)}
            />
          </Card>
        );
      })}
    </View>
  );
}
