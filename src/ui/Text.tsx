import { Text as NativeText, StyleSheet, useWindowDimensions, type TextProps } from 'react-native';
import { fonts, usePalette, type Colour } from './theme';

const variants = StyleSheet.create({
  title: { fontFamily: fonts.title, fontSize: 30, lineHeight: 36 },
  figure: { fontFamily: fonts.title, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.title, fontSize: 20, lineHeight: 26 },
  large: { fontFamily: fonts.title, fontSize: 20, lineHeight: 26 },
  label: { fontFamily: fonts.control, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.text, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.text, fontSize: 14, lineHeight: 19 },
});

type Variant = keyof typeof variants;

/** Android 13 and older scale fonts linearly, so at 200% one word of a title would exceed the line. */
const maxFontScales: Partial<Record<Variant, number>> = {
  title: 1.4,
  figure: 1.4,
  heading: 1.7,
  large: 1.7,
};

/** In dp. Narrower windows use `compactTitle`. */
const MIN_WIDTH_FOR_FULL_TITLE = 360;
const compactTitle = { fontSize: 26, lineHeight: 32 };

interface Props extends TextProps {
  /** Screen readers announce `title` and `heading` as headings; `figure` and `large` are not. */
  variant?: Variant;
  colour?: Colour;
  centred?: boolean;
}

export function Text({ variant = 'body', colour, centred = false, style, ...rest }: Props) {
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const isCompactTitle = variant === 'title' && width < MIN_WIDTH_FOR_FULL_TITLE;
  const maxFontScale = maxFontScales[variant];
  const isScaleCapped = maxFontScale !== undefined && fontScale > maxFontScale;
  const color = palette[colour ?? (variant === 'caption' ? 'inkSoft' : 'ink')];
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={maxFontScale}
      style={[
        variants[variant],
        isCompactTitle && compactTitle,
        // On Android, maxFontSizeMultiplier does not cap lineHeight, so use the font's own.
        isScaleCapped && { lineHeight: undefined },
        { color },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
