import { StyleSheet, Text, View } from 'react-native';
import { palettes } from './palette';

// Dark emoji such as 📞 need a light background in both colour schemes.
const palette = palettes.day;

/** A decorative emoji on a circular background. Without `size`, it fills its parent. */
export function EmojiPlate({ emoji, size }: { emoji: string; size?: number }) {
  return (
    <View
      aria-hidden
      style={[styles.plate, { width: size ?? '100%', backgroundColor: palette.actionSoft }]}
    >
      <Text allowFontScaling={false} style={{ fontSize: (size ?? 48) / 2, color: palette.ink }}>
        {emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: '50%' },
});
