import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, Text, View } from 'react-native';
import { Ghost } from '../../ui/art/Ghost';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { SwitchTrack } from '../../ui/SwitchTrack';
import { fonts, usePalette } from '../../ui/theme';

interface Props {
  icon: LucideIcon;
  on: boolean;
  ghostSize: number;
}

/** Illustrates the app's toggle row in Android's settings. */
export function SwitchPicture({ icon, on, ghostSize }: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.picture}>
      <View style={{ marginBottom: -ghostSize * 0.28 }}>
        <Ghost pose={on ? 'happy' : 'hello'} size={ghostSize} />
      </View>
      <Card style={[styles.card, { borderColor: palette.ink }]}>
        <Icon icon={icon} colour="action" />
        <Text allowFontScaling={false} style={[styles.name, { color: palette.ink }]}>
          Toddler Touch Lock
        </Text>
        <SwitchTrack on={on} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', paddingBottom: 8 },
  // Rotated so that it is not mistaken for an interactive control.
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
    borderWidth: 3,
    transform: [{ rotate: '-3deg' }],
  },
  name: { fontFamily: fonts.control, fontSize: 16 },
});
