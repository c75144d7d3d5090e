import pack from '../../assets/stickers/pack.json';
import { stickerNames } from '../../src/features/stickers/stickerNames';

test('the grid names each sticker of the pack, in its order', () => {
  expect(Object.keys(stickerNames)).toEqual(pack.stickers.map(({ file }) => file));
});
