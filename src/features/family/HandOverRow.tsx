import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Timer from 'lucide-react-native/icons/timer';
import Volume1 from 'lucide-react-native/icons/volume-1';
import { StyleSheet, View } from 'react-native';
import type { SessionView } from '../../data/queries/family';
import type { LocalDate } from '../../ports/plan';
import { localDate } from '../../rules/calendar';
import { Ghost } from '../../ui/art/Ghost';
import { Badge } from '../../ui/Badge';
import { EmojiPlate } from '../../ui/EmojiPlate';
import { usePorts } from '../../ui/ports';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { useCompactLayout } from '../../ui/useCompactLayout';
import { useDuration } from '../../ui/useDuration';
import { useFormat } from '../../ui/useFormat';

const statusBadges = {
  calm: { label: msg`Calm ending`, icon: MoonStar, tone: 'good' },
  timer: { label: msg`Timer ended`, icon: Timer, tone: 'action' },
  unlock: { label: msg`Unlocked`, icon: LockOpen, tone: 'action' },
  emergency: { label: msg`Emergency unlock`, icon: Volume1, tone: 'attention' },
  crash: { label: msg`Interrupted`, icon: CircleAlert, tone: 'attention' },
  open: { label: msg`Still going`, icon: Lock, tone: 'action' },
} satisfies Record<string, { label: MessageDescriptor; icon: LucideIcon; tone: Tone }>;

export function HandOverRow({ session, today }: { session: SessionView; today: LocalDate }) {
  const { t } = useLingui();
  const { isNarrow } = useCompactLayout();
  const { clock } = usePorts();
  const format = useFormat();
  const formatDuration = useDuration();
  const { moment, lockedAt, minutes, tapsCaught: taps, calmEnd, endReason } = session;

  const badge = statusBadges[calmEnd ? 'calm' : (endReason ?? 'open')];
  const isToday = localDate(lockedAt, clock.zone()) === today;
  const day = isToday ? t`Today` : format.date(lockedAt, { weekday: 'long' });
  const details = [
    `${day} ${format.date(lockedAt, { hour: 'numeric', minute: '2-digit' })}`,
    minutes === 0 ? t`Under a minute` : formatDuration(minutes),
    taps > 0 && t`${plural(taps, { one: '# tap', other: '# taps' })}`,
  ];
  const thumbnail = moment ? (
    <EmojiPlate emoji={moment.emoji} size={40} />
  ) : (
    <Ghost pose="happy" size={40} />
  );

  return (
    <View accessible role="listitem" style={styles.row}>
      {!isNarrow && thumbnail}
      <View style={styles.textColumn}>
        <View style={styles.heading}>
          <Text variant="label" style={styles.name}>
            {moment?.name ?? t`Hand-over`}
          </Text>
          <Badge {...badge} label={t(badge.label)} />
        </View>
        <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  textColumn: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexGrow: 1, maxWidth: '100%' },
});
