import type { ReactNode } from 'react';
import { Pressable, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from './theme';
import { usePress, type PressHandler } from './usePress';

interface Props extends Omit<AccessibilityProps, 'aria-label'> {
  /** What a screen reader calls it. */
  label: string;
  onPress: PressHandler;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: named, thumb-sized, dimmed while pressed or busy. */
export function Touchable({ label, onPress, disabled = false, style, ...rest }: Props) {
  const { busy, press } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        { minHeight: sizes.target, minWidth: sizes.target },
        style,
        (pressed || busy) && { opacity: 0.65 },
        disabled && { opacity: 0.45 },
      ]}
      {...rest}
    />
  );
}
