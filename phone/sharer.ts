import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativePhone } from '../modules/touch-lock';
import type { Sharer } from '../src/ports/sharer';
import { withDeadline } from './deadline';
import { addStickerPack } from './stickerPack';

const drawingLimitMs = 10_000;

/** The receiving app may read the file long after the sheet closes, so it stays in the cache. */
function writeToShare(fileName: string, content: string, encoding: 'utf8' | 'base64') {
  const folder = new Directory(Paths.cache, 'shared');
  folder.create({ idempotent: true });
  const file = new File(folder, fileName);
  file.write(content, { encoding });
  return file.uri;
}

export const sharer: Sharer = {
  async shareDrawing(drawing, { fileName, width, height }) {
    const drawn = new Promise<string>((resolve) => drawing.toDataURL(resolve, { width, height }));
    const png = await withDeadline(drawingLimitMs, 'The drawing', drawn);
    await shareAsync(writeToShare(fileName, png, 'base64'), { mimeType: 'image/png' });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareJson(fileName, text) {
    await shareAsync(writeToShare(fileName, text, 'utf8'), { mimeType: 'application/json' });
  },

  // In a release, expo-asset gives a bundled image's resource name and no file.
  async shareSticker(fileName) {
    await shareAsync(await nativePhone.exportSticker(fileName), { mimeType: 'image/webp' });
  },

  addStickerPack: () => addStickerPack(nativePhone),

  async pickFile() {
    // Mail and storage apps label JSON in many ways.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { name: file.name, bytes: file.size, readText: () => file.text() };
  },
};
