import { useLingui } from '@lingui/react/macro';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { stickerImages } from '../../../assets/stickers';
import { usePorts } from '../../ui/ports';
import { sizes, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { stickerNames } from './stickerNames';

const CELL_PADDING = 4;

export function StickerGrid() {
  const { t } = useLingui();
  const { sharer } = usePorts();
  const { actionSoft, mint, apricot } = usePalette();
  // Both values divide the 30 stickers into full rows.
  const columnCount = useWindowDimensions().width < sizes.column ? 3 : 5;
  const tileColours = [actionSoft, mint, apricot];
  return (
    <View style={styles.grid}>
      {Object.entries(stickerNames).map(([fileName, message], index) => {
        const name = t(message);
        const rowIndex = Math.floor(index / columnCount);
        const columnIndex = index % columnCount;
        const backgroundColor = tileColours[(rowIndex + columnIndex) % tileColours.length];
        return (
          <Touchable
            key={fileName}
            label={t`Share sticker: ${name}`}
            onPress={() => sharer.shareSticker(fileName)}
            style={{ width: `${Math.floor(100 / columnCount)}%`, padding: CELL_PADDING }}
          >
            <View aria-hidden style={[styles.tile, { backgroundColor }]}>
              <Image source={stickerImages[fileName]} resizeMode="contain" style={styles.sticker} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -CELL_PADDING },
  tile: { aspectRatio: 1, padding: 4, borderRadius: sizes.radius },
  sticker: { width: '100%', height: '100%' },
});
