import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import { usePalette } from './theme';

/** A row of dots. `step` counts from 1. */
export function Steps({ step, total }: { step: number; total: number }) {
  const { t } = useLingui();
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={t`Step ${step} of ${total}`} style={styles.dots}>
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index + 1 === step && styles.current,
            { backgroundColor: index < step ? palette.action : palette.line },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 8, padding: 12 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  current: { width: 28 },
});
