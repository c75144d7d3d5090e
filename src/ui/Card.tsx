import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes, tones, usePalette, type Tone } from './theme';

interface Props extends ViewProps {
  tone?: Tone;
  /** For a card of Rows, which bring their own spacing. */
  rows?: boolean;
}

export function Card({ tone = 'plain', rows = false, style, ...rest }: Props) {
  const palette = usePalette();
  const backgroundColor = palette[tones[tone].ground];
  const borderColor = tone === 'plain' ? palette.line : backgroundColor;
  return (
    <View
      style={[styles.card, rows && styles.rows, { backgroundColor, borderColor }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: sizes.radius, borderWidth: 1, padding: 16, gap: 12 },
  rows: { paddingVertical: 4, gap: 0 },
});
