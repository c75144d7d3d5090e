import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import type { GhostPosition } from '../../ports/plan';
import { Icon } from '../../ui/Icon';
import { usePalette } from '../../ui/theme';

const rotationDegrees: Record<GhostPosition, number> = {
  tr: 20,
  mr: 70,
  br: 150,
  bl: -150,
  ml: -70,
  tl: -20,
};

/** An arrow towards the overlay at `position`. A ghost illustration would be mistaken for the target. */
export function GhostPointer({ position }: { position: GhostPosition }) {
  const palette = usePalette();
  const transform = [{ rotate: `${rotationDegrees[position]}deg` }];
  return (
    <View style={[styles.circle, { backgroundColor: palette.actionSoft, transform }]}>
      <Icon icon={ArrowUp} colour="action" size={44} />
    </View>
  );
}

const styles = StyleSheet.create({ circle: { padding: 14, borderRadius: 36 } });
