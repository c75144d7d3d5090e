import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { PremiumStatus } from '../../rules/premium';
import { Ghost } from '../../ui/art/Ghost';
import { Card } from '../../ui/Card';
import { useAppNavigation } from '../../ui/routes';
import { Row } from '../../ui/Row';
import { useCompactLayout } from '../../ui/useCompactLayout';

const detailByStage = {
  free: msg`See what it adds, or restore a purchase.`,
  paid: msg`It is on. Thank you!`,
  grace: msg`It ends soon. Renew or restore it.`,
  lapsed: msg`It has ended. Renew or restore it.`,
};

export function PremiumLink({ stage }: PremiumStatus) {
  const { t } = useLingui();
  const { isNarrow } = useCompactLayout();
  const navigation = useAppNavigation();
  return (
    <Card tone="action" rows>
      <Row
        leading={!isNarrow && <Ghost pose="premium" size={56} />}
        label={t`Premium`}
        detail={t(detailByStage[stage])}
        onPress={() => navigation.navigate('Premium')}
      />
    </Card>
  );
}
