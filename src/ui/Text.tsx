import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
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

interface Props extends TextProps {
  /** Screen readers announce `title` and `heading` as headings; `figure` and `large` are not. */
  variant?: keyof typeof variants;
  colour?: Colour;
  centred?: boolean;
}

export function Text({ variant = 'body', colour, centred = false, style, ...rest }: Props) {
  const palette = usePalette();
  const color = palette[colour ?? (variant === 'caption' ? 'inkSoft' : 'ink')];
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      android_hyphenationFrequency="normal"
      style={[variants[variant], { color }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
