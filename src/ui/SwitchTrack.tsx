import { StyleSheet, View } from 'react-native';
import { usePalette } from './theme';

/** Only the drawing of a switch: the row around it is the control. */
export function SwitchTrack({ on }: { on: boolean }) {
  const { action, onAction, inkSoft } = usePalette();
  return (
    <View
      style={[
        styles.track,
        on
          ? { backgroundColor: action, borderColor: action, alignItems: 'flex-end' }
          : { borderColor: inkSoft },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: on ? onAction : inkSoft }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 4, borderRadius: 16, borderWidth: 2 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
