import { StyleSheet, View } from 'react-native';
import { usePalette } from './theme';

/** Decoration: say the figures in words beside it. */
export function ProgressBar({ value, max }: { value: number; max: number }) {
  const palette = usePalette();
  const percent = Math.min(100, (value / max) * 100);
  return (
    <View style={[styles.bar, { backgroundColor: palette.actionSoft }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.action }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: 5, overflow: 'hidden' } });
