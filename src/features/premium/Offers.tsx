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
import { offerWords } from './offerWords';
import type { Shelf } from './useStore';

interface Props {
  shelf: Shelf;
  chosen: BillingPeriod | undefined;
  onChoose: (period: BillingPeriod) => void;
}

/** The plans, or the reason that none can be bought now. */
export function Offers({ shelf, chosen, onChoose }: Props) {
  const { t } = useLingui();
  if (shelf.status === 'loading') return <LoadingState />;

  if (shelf.value?.held === 'pending') {
    // Play refunds a purchase that the app has not acknowledged within three days.
    return (
      <Banner
        icon={Hourglass}
        title={t`Your payment is pending`}
        message={t`Once you have paid, open this app within three days and Premium begins.`}
      />
    );
  }

  if (shelf.value?.held === 'active') {
    return (
      <Banner
        icon={CircleCheck}
        tone="good"
        title={t`You are already subscribed`}
        message={t`Tap Restore to switch Premium on here.`}
      />
    );
  }

  if (!shelf.value?.offers.length) {
    return (
      <>
        <Banner
          icon={Store}
          title={t`Google Play is not answering`}
          message={t`Check that the phone is online and signed in to the Play Store.`}
        />
        <Button label={t`Try again`} kind="secondary" onPress={shelf.retry} />
      </>
    );
  }

  return (
    <View role="radiogroup" aria-label={t`Plan`} style={{ gap: 8 }}>
      {shelf.value.offers.map((offer) => {
        const { name, cost } = offerWords(offer);
        const checked = offer.period === chosen;
        return (
          <Card key={offer.period} tone={checked ? 'action' : 'plain'} rows>
            <CheckRow
              role="radio"
              label={t(name)}
              detail={t(cost)}
              checked={checked}
              onPress={() => onChoose(offer.period)}
            />
          </Card>
        );
      })}
    </View>
  );
}
