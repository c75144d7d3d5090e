import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import type { Totals } from '../../rules/screenTime';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { tones, type Tone } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

export function WeekTotals({ taps, calmEnds }: Totals) {
  const { t } = useLingui();
  return (
    <View style={styles.tiles}>
      <Tile label={t`Taps caught`} count={taps} icon={Sparkles} tone="action" />
      <Tile label={t`Calm endings`} count={calmEnds} icon={MoonStar} tone="good" />
    </View>
  );
}

interface TileProps {
  label: string;
  count: number;
  icon: LucideIcon;
  tone: Tone;
}

function Tile({ label, count, icon, tone }: TileProps) {
  const figure = useFormat().number(count);
  const { ink } = tones[tone];
  return (
    <Card
      tone={tone}
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      style={styles.tile}
    >
      <Text variant="figure" colour={ink}>
        {figure}
      </Text>
      <View style={styles.label}>
        <Icon icon={icon} colour={ink} size={16} />
        <Text variant="caption" colour={ink} style={styles.shrink}>
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  tile: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: 0, paddingRight: 4 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrink: { flexShrink: 1 },
});
