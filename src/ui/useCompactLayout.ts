import { useWindowDimensions } from 'react-native';

// Both in dp at font scale 1.
const NARROW_WIDTH = 260;
const SHORT_HEIGHT = 660;

/** Reports whether the window, relative to the font scale, is too small for decorative images. */
export function useCompactLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
  };
}
