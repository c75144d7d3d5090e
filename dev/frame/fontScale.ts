import { Dimensions } from 'react-native';

let emulatedFontScale = 1;

// React Native for Web always reports a fontScale of 1. This listener is registered before the app's
// own, which therefore receive the emulated value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = emulatedFontScale;
});

/** Makes `useWindowDimensions` return `fontScale`. frame.css enlarges the text itself. */
export function emulateFontScale(fontScale: number) {
  if (fontScale === emulatedFontScale) return;
  emulatedFontScale = fontScale;
  document.documentElement.classList.toggle('large-text', fontScale > 1);
  // The first `get` initializes the dimensions, and would otherwise reset fontScale later.
  Dimensions.get('window');
  visualViewport?.dispatchEvent(new Event('resize'));
}
