import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { usePalette } from './theme';

interface Props {
  /** Names its two buttons for screen readers; it is not drawn. */
  label: string;
  /** Rising. The value may lie between two of them. */
  stops: number[];
  value: number;
  format: (value: number) => string;
  onChange: (value: number) => unknown;
}

export function Stepper({ label, stops, value, format, onChange }: Props) {
  const { t } = useLingui();
  const palette = usePalette();
  const stepTo = (stop = value) => ({ disabled: stop === value, onPress: () => onChange(stop) });
  return (
    <View style={[styles.pill, { backgroundColor: palette.actionSoft }]}>
      <IconButton
        label={t`${label}: less`}
        icon={Minus}
        {...stepTo(stops.filter((stop) => stop < value).at(-1))}
      />
      <Text variant="large" centred accessibilityLiveRegion="polite" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        label={t`${label}: more`}
        icon={Plus}
        {...stepTo(stops.find((stop) => stop > value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 12,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 36,
  },
  value: { flex: 1 },
});
