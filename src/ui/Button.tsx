import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { usePalette, type Colour } from './theme';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePress';

const kinds = {
  primary: { ground: 'action', ink: 'onAction' },
  secondary: { ground: 'actionSoft', ink: 'ink' },
  quiet: { ground: null, ink: 'action' },
  danger: { ground: 'alert', ink: 'onAlert' },
  quietDanger: { ground: null, ink: 'alert' },
} satisfies Record<string, { ground: Colour | null; ink: Colour }>;

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  kind?: keyof typeof kinds;
  icon?: LucideIcon;
  large?: boolean;
  disabled?: boolean;
}

export function Button({ kind = 'primary', icon, large = false, ...control }: ButtonProps) {
  const palette = usePalette();
  const { ground, ink } = kinds[kind];
  return (
    <Touchable
      {...control}
      style={[
        styles.pill,
        ground && { backgroundColor: palette[ground], minHeight: large ? 72 : 52 },
      ]}
    >
      {icon && <Icon icon={icon} colour={ink} size={large ? 28 : 20} />}
      <Text variant={large ? 'large' : 'label'} colour={ink} centred style={styles.label}>
        {control.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: 36,
  },
  label: { flexShrink: 1 },
});
