import { useLingui } from '@lingui/react/macro';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { stickerImages } from '../../../assets/stickers';
import { usePorts } from '../../ui/ports';
import { Text } from '../../ui/Text';
import { sizes, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { stickerNames } from './stickerNames';

const GUTTER = 8;

/** In dp at the usual text size: room for the longest word of a name. */
const NARROWEST_CELL = 92;

/** Each divides the pack into full rows. */
const columnChoices = [5, 3];

const grounds = ['actionSoft', 'mint', 'apricot'] as const;

export function StickerGrid() {
  const { t } = useLingui();
  const { sharer } = usePorts();
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, sizes.column) - 2 * sizes.margin;
  const columns = columnChoices.find((count) => room / count >= NARROWEST_CELL * fontScale) ?? 2;
  return (
    <View style={styles.grid}>
      {Object.entries(stickerNames).map(([file, message], index) => {
        const name = t(message);
        const diagonal = Math.floor(index / columns) + (index % columns);
        const ground = grounds[diagonal % grounds.length] ?? 'actionSoft';
        return (
          <Touchable
            key={file}
            label={t`Share sticker: ${name}`}
            onPress={() => sharer.shareSticker(file)}
            style={[styles.cell, { width: `${Math.floor(100 / columns)}%` }]}
          >
            <View aria-hidden style={[styles.tile, { backgroundColor: palette[ground] }]}>
              <Image source={stickerImages[file]} resizeMode="contain" style={styles.sticker} />
            </View>
            <Text variant="caption" centred>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 12,
    marginHorizontal: -GUTTER / 2,
  },
  cell: { paddingHorizontal: GUTTER / 2, gap: 4 },
  tile: { aspectRatio: 1, padding: 6, borderRadius: sizes.radius },
  sticker: { width: '100%', height: '100%' },
});
