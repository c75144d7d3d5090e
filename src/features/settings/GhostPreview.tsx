import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';
import type { GhostPosition, GhostSize } from '../../ports/plan';
import { ghostPositions } from '../../rules/settings';
import { Ghost } from '../../ui/art/Ghost';
import { usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const positionNames: Record<GhostPosition, MessageDescriptor> = {
  tl: msg`Top left`,
  tr: msg`Top right`,
  ml: msg`Middle left`,
  mr: msg`Middle right`,
  bl: msg`Bottom left`,
  br: msg`Bottom right`,
};

/** In the same proportions as the overlay's three sizes. */
const sides: Record<GhostSize, number> = { s: 35, m: 45, l: 60 };

interface Props {
  position: GhostPosition;
  size: GhostSize;
  onMove: (position: GhostPosition) => unknown;
}

/** A small phone that shows where the ghost will sit, and moves it at a tap. */
export function GhostPreview({ position, size, onMove }: Props) {
  const { t } = useLingui();
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={t`Ghost position`}
      style={[styles.phone, { backgroundColor: palette.actionSoft, borderColor: palette.ink }]}
    >
      <View style={[styles.camera, { backgroundColor: palette.ink }]} />
      {ghostPositions.map((spot) => (
        <Touchable
          key={spot}
          role="radio"
          aria-checked={spot === position}
          label={t(positionNames[spot])}
          onPress={() => onMove(spot)}
          style={styles.spot}
        >
          {spot === position ? (
            <Ghost pose="unlocked" size={sides[size]} />
          ) : (
            <View style={[styles.vacancy, { borderColor: palette.action }]} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  phone: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-between',
    width: 128,
    height: 228,
    paddingTop: 8,
    borderWidth: 3,
    borderRadius: 24,
  },
  camera: { position: 'absolute', top: 6, left: 49, width: 24, height: 5, borderRadius: 3 },
  spot: { width: '50%', height: 64, alignItems: 'center', justifyContent: 'center' },
  vacancy: { width: 28, height: 28, borderRadius: 14, borderWidth: 2, borderStyle: 'dashed' },
});
