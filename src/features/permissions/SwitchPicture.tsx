import { StyleSheet, Text, View } from 'react-native';
import { Ghost } from '../../ui/art/Ghost';
import { Card } from '../../ui/Card';
import { SwitchTrack } from '../../ui/SwitchTrack';
import { fonts, usePalette } from '../../ui/theme';

/** The ghost peeping over the switch that the parent has to find in Android's settings. */
export function SwitchPicture({ on, ghostSize }: { on: boolean; ghostSize: number }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.picture}>
      <View style={{ marginBottom: -ghostSize * 0.28 }}>
        <Ghost pose={on ? 'happy' : 'hello'} size={ghostSize} />
      </View>
      <Card style={styles.card}>
        <Text allowFontScaling={false} style={[styles.name, { color: palette.ink }]}>
          Toddler Touch Lock
        </Text>
        <SwitchTrack on={on} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
  // Tilted, so that it reads as a drawing and nobody tries to flip it.
  card: { flexDirection: 'row', alignItems: 'center', transform: [{ rotate: '-3deg' }] },
  name: { fontFamily: fonts.control, fontSize: 16 },
});
