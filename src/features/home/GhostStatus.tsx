import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { Duration } from 'luxon';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../data/react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useLockStatus } from '../../ui/handOver';
import { Icon } from '../../ui/Icon';
import { usePorts } from '../../ui/ports';
import { Text } from '../../ui/Text';

/** Shows the overlay state. It uses an icon, as a ghost illustration would be mistaken for the overlay. */
export function GhostStatus() {
  const { t } = useLingui();
  const { touchLock } = usePorts();
  const { state, practice, momentId, secondsLeft, sleepy } = useLockStatus();
  const moment = useQuery('moments').value?.all.find(({ id }) => id === momentId);
  if (state === 'hidden' || practice) return null;

  const time = Duration.fromObject({ seconds: secondsLeft ?? 0 }).toFormat('m:ss');
  const { icon, title, detail } = {
    placed: {
      icon: LockOpen,
      title: t`The ghost is placed`,
      detail: t`Start a video, then double-tap the ghost.`,
    },
    locked: {
      icon: sleepy ? MoonStar : Lock,
      title: t`Locked`,
      detail: secondsLeft === null ? t`The ghost is catching every tap.` : t`${time} left`,
    },
    ending: { icon: MoonStar, title: t`Time is up`, detail: t`Ending gently.` },
  }[state];

  return (
    <Card tone="action" style={styles.card}>
      <View style={styles.row}>
        <Icon icon={icon} colour="action" size={32} />
        <View style={styles.text}>
          <Text variant="large">{title}</Text>
          {moment && <Text variant="label">{`${moment.emoji} ${moment.name}`}</Text>}
          <Text variant="caption">{detail}</Text>
        </View>
      </View>
      {state === 'placed' && (
        <Button
          label={t`Remove the ghost`}
          kind="quiet"
          onPress={() => touchLock.removeOverlay()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  text: { flex: 1 },
});
