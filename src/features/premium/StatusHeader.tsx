import { useLingui } from '@lingui/react/macro';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import type { PremiumStatus } from '../../rules/premium';
import { Ghost } from '../../ui/art/Ghost';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { useCompactLayout } from '../../ui/useCompactLayout';
import { useFormat } from '../../ui/useFormat';

/** Shows no renewal date: Play does not report one, and `expiresAt` is an estimate. */
export function StatusHeader({ stage, period, until }: PremiumStatus) {
  const { t } = useLingui();
  const { isShort } = useCompactLayout();
  const format = useFormat();

  if (stage === 'grace') {
    const date = format.date(until, { weekday: 'long', day: 'numeric', month: 'long' });
    return (
      <Banner
        icon={Hourglass}
        title={t`Premium ends on ${date}`}
        message={t`Google Play has not confirmed a renewal. If you have paid, go online and tap Restore.`}
      />
    );
  }

  const [title, message] = {
    free: [t`Calmer days, your way`, t`Everything the ghost can do, for the whole family.`],
    lapsed: [t`Premium has ended`, t`Nothing was deleted. Renew, and it all applies again.`],
    paid: [
      t`You have Premium`,
      period === 'monthly'
        ? t`Your plan is monthly. Thank you!`
        : t`Your plan is yearly. Thank you!`,
    ],
  }[stage];

  return (
    <View style={{ alignItems: 'center' }}>
      {!isShort && <Ghost pose="premium" size={112} />}
      <Text variant="heading" centred>
        {title}
      </Text>
      <Text variant="caption" centred>
        {message}
      </Text>
    </View>
  );
}
