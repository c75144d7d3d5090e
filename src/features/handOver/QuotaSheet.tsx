import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { toast } from 'sonner-native';
import { useData, useQuery } from '../../data/react';
import type { Allowance } from '../../rules/quotaMachine';
import { Ghost } from '../../ui/art/Ghost';
import { Button } from '../../ui/Button';
import { useAppNavigation } from '../../ui/routes';
import { Sheet } from '../../ui/Sheet';
import { Loaded } from '../../ui/States';
import { Text } from '../../ui/Text';

export function QuotaSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const query = useQuery('quota');
  if (query.status === 'loading') return null;
  return (
    <Sheet
      title={query.value?.canLock === false ? t`No hand-overs left today` : t`Today’s hand-overs`}
      onClose={onClose}
    >
      <Loaded query={query}>{(quota) => <QuotaOptions quota={quota} onClose={onClose} />}</Loaded>
    </Sheet>
  );
}

function QuotaOptions({ quota, onClose }: { quota: Allowance; onClose: () => void }) {
  const { t } = useLingui();
  const { commands } = useData();
  const navigation = useAppNavigation();
  const { canLock, canReset, perDay, resetsLeft } = quota;

  async function applyWeeklyReset() {
    if (await commands.takeReset()) toast.success(t`${perDay} more hand-overs for today.`);
    onClose();
  }

  function openPaywall() {
    onClose();
    navigation.navigate('Premium');
  }

  return (
    <>
      <View style={{ alignItems: 'center' }}>
        <Ghost pose={canLock ? 'hello' : 'sleepy'} size={128} />
      </View>
      <Text centred>{t`Each day brings ${perDay} free hand-overs.`}</Text>
      <Text colour="inkSoft" centred>
        {resetsLeft > 0
          ? t`When they run out, a weekly reset adds ${perDay} more. ${plural(resetsLeft, { one: 'You have # reset.', other: 'You have # resets.' })}`
          : t`Your next weekly reset arrives on Monday.`}
      </Text>
      {canReset && <Button label={t`Use weekly reset`} onPress={applyWeeklyReset} />}
      <Button
        label={t`Get Premium`}
        kind={canReset || canLock ? 'secondary' : 'primary'}
        onPress={openPaywall}
      />
      <Button label={canReset ? t`Save it for later` : t`Not now`} kind="quiet" onPress={onClose} />
    </>
  );
}
