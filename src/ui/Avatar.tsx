import { StyleSheet, Text, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { palettes } from './palette';
import { fonts } from './theme';

interface Props {
  name: string;
  /** A light #RRGGBB: the initial is plum in both colour schemes. */
  colour: string;
  size?: number;
}

/** Decoration: put the name beside it. */
export function Avatar({ name, colour, size = 40 }: Props) {
  const [initial = ''] = splitGraphemes(name.trim());
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colour },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.48 }]}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: fonts.title, color: palettes.day.ink },
});
