import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { fonts, tones, usePalette, type Tone } from './theme';

interface Props {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export function Badge({ label, icon, tone }: Props) {
  const palette = usePalette();
  const { ground, ink } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[ground] }]}>
      <Icon icon={icon} colour={ink} size={14} />
      <Text variant="caption" colour={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function PremiumBadge() {
  const { t } = useLingui();
  return <Badge label={t`Premium`} icon={Star} tone="attention" />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 12,
  },
  label: { fontFamily: fonts.control, flexShrink: 1 },
});
