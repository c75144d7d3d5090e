import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Below this height in dp, the illustration is unrecognisable and is hidden. */
const MIN_VISIBLE_HEIGHT = 56;

/** Scales an illustration down to the free height of its parent column, so that it never displaces text. */
export function ScaleToFit({ children }: { children: ReactNode }) {
  const [availableHeight, setAvailableHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isVisible = availableHeight >= MIN_VISIBLE_HEIGHT;
  // Hidden content is clipped rather than scaled: at scale 0, a child cannot measure itself.
  const scale = isVisible ? Math.min(1, availableHeight / contentHeight) : 1;
  return (
    <View
      style={[styles.container, { maxHeight: contentHeight }, !isVisible && styles.hidden]}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <View
        style={[styles.content, { transform: [{ scale }] }]}
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, width: '100%', maxWidth: 400, alignSelf: 'center' },
  hidden: { opacity: 0, overflow: 'hidden' },
  // Absolute, so that its unscaled height does not contribute to the parent's height.
  content: {
    position: 'absolute',
    top: 0,
    width: '100%',
    alignItems: 'center',
    transformOrigin: 'top',
  },
});
