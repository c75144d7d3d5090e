import { StyleSheet, Text, View } from 'react-native';
import { usePalette } from './theme';

/** Decoration: a moment's emoji on a round plate. Without a size it fills its parent. */
export function EmojiPlate({ emoji, size }: { emoji: string; size?: number }) {
  const palette = usePalette();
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
