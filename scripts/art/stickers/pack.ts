import { createHash } from 'node:crypto';

import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';

import { at, type Drawing, group, picture } from '../../../src/ui/art/drawing';
import { poses } from '../../../src/ui/art/poses';
import { toPng } from '../render';
import { withHalo } from '../restyle';
import { chores } from './chores';
import { feelings } from './feelings';
import { meals } from './meals';
import { nights } from './nights';
import { outings } from './outings';

const stickers = [...feelings, ...nights, ...meals, ...outings, ...chores].map((sticker) => ({
  ...sticker,
  file: `${sticker.name}.webp`,
}));

// In pixels.
const side = 512;
const outline = 10;
const margin = 16;

/** Centres a drawing, scales it to fill a sticker, and gives it the white edge of a die cut. */
async function dieCut(drawing: Drawing) {
  const proof = sharp(toPng(picture(side, side, drawing), side)).trim();
  const { info } = await proof.toBuffer({ resolveWithObject: true });
  const { width, height, trimOffsetLeft = 0, trimOffsetTop = 0 } = info;
  const centred = at(
    (side - width) / 2 + trimOffsetLeft,
    (side - height) / 2 + trimOffsetTop,
    drawing,
  );
  const scale = (side - 2 * (margin + outline)) / Math.max(width, height);
  return sharp(toPng(picture(side, side, withHalo(at(0, 0, centred, scale), outline)), side));
}

const identifier = (name: string) =>
  name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());

/** Metro bundles only the images that are imported by name. */
const imageIndex = `// Written by \`npm run art\`.
import type { ImageSourcePropType } from 'react-native';

${stickers.map(({ name, file }) => `import ${identifier(name)} from './${file}';`).join('\n')}

export const stickerImages: Record<string, ImageSourcePropType> = {
${stickers.map(({ name, file }) => `'${file}': ${identifier(name)},`).join('\n')}
};`;

const formatted = async (filepath: string, source: string) =>
  format(source, { ...(await resolveConfig(__filename)), filepath });

export async function stickerFiles() {
  const trayImage = 'tray.png';
  const images: Record<string, Buffer> = {
    [trayImage]: await (await dieCut(poses.hello.drawing)).resize(96).png().toBuffer(),
  };
  for (const { file, parts } of stickers) {
    images[file] = await (await dieCut(group(...parts))).webp({ lossless: true }).toBuffer();
  }
  const art = createHash('sha256').update(Buffer.concat(Object.values(images)));
  const pack = {
    identifier: 'toddler_touch_lock_ghost',
    name: 'Little Ghost',
    publisher: 'Toddler Touch Lock',
    trayImage,
    // Chat apps keep their copy of a pack until this changes.
    imageDataVersion: art.digest('hex').slice(0, 12),
    stickers: stickers.map(({ file, emojis, accessibilityText }) => ({
      file,
      emojis,
      accessibilityText,
    })),
  };
  return {
    ...images,
    'pack.json': await formatted('pack.json', JSON.stringify(pack)),
    'index.ts': await formatted('index.ts', imageIndex),
  };
}
