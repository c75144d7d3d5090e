import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PremiumBadge } from './Badge';
import { Icon } from './Icon';
import { SwitchTrack } from './SwitchTrack';
import { Text } from './Text';
import { usePalette } from './theme';
import { Touchable } from './Touchable';
import { useCompactLayout } from './useCompactLayout';
import type { PressHandler } from './usePress';

interface Content {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  /** In place of an icon: an Avatar, an AppIcon, an emoji. */
  leading?: ReactNode;
  /** Shows the Premium badge. */
  premium?: boolean;
}

function RowContent({ label, detail, icon, leading, premium }: Content) {
  const palette = usePalette();
  const { isNarrow } = useCompactLayout();
  return (
    <>
      {icon && !isNarrow && (
        <View style={[styles.iconCircle, { backgroundColor: palette.actionSoft }]}>
          <Icon icon={icon} colour="action" size={20} />
        </View>
      )}
      {leading}
      <View style={styles.text}>
        <View style={styles.label}>
          <Text variant="label" style={styles.shrink}>
            {label}
          </Text>
          {premium && <PremiumBadge />}
        </View>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </>
  );
}

function useSpokenLabel({ label, detail, premium }: Content) {
  const { t } = useLingui();
  return [label, premium && t`Premium`, detail].filter(Boolean).join(', ');
}

interface RowProps extends Content {
  onPress?: PressHandler;
  /** Replaces the chevron. It may hold a control only if the row itself has no `onPress`. */
  trailing?: ReactNode;
}

export function Row({ onPress, trailing, ...content }: RowProps) {
  const label = useSpokenLabel(content);
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {trailing ?? <Icon icon={ChevronRight} colour="inkSoft" />}
    </Touchable>
  ) : (
    // Without a trailing control, TalkBack reads the label and detail as one element.
    <View accessible={!trailing} style={styles.row}>
      <RowContent {...content} />
      {trailing}
    </View>
  );
}

interface SwitchRowProps extends Content {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={useSpokenLabel(content)}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <SwitchTrack on={value} />
    </Touchable>
  );
}

interface CheckRowProps extends Content {
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: PressHandler;
}

export function CheckRow({ role, checked, onPress, ...content }: CheckRowProps) {
  const palette = usePalette();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      label={useSpokenLabel(content)}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <View
        style={[
          styles.indicator,
          { borderRadius: role === 'radio' ? 13 : 7 },
          checked
            ? { backgroundColor: palette.action, borderColor: palette.action }
            : { borderColor: palette.inkSoft },
        ]}
      >
        {checked && <Icon icon={Check} colour="onAction" size={16} />}
      </View>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 60, paddingVertical: 10 },
  iconCircle: { ...centred, width: 40, height: 40, borderRadius: 20 },
  text: { flex: 1 },
  label: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  indicator: { ...centred, width: 26, height: 26, borderWidth: 2 },
});
