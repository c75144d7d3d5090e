import { StyleSheet, View } from 'react-native';
import celebration from '../../../assets/animations/celebration.json';
import { Animation } from '../../ui/Animation';
import { Ghost } from '../../ui/art/Ghost';

export function Celebration() {
  return (
    <View style={styles.stage}>
      <Animation source={celebration} style={StyleSheet.absoluteFill} />
      <Ghost pose="happy" size={180} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { width: 260, height: 260, alignItems: 'center', justifyContent: 'center' },
});
