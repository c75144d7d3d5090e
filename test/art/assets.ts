import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { fromRoot } from '../../scripts/paths';

export const readAsset = (file) => readFileSync(fromRoot('assets', file));

/** Where each pixel that is not fully transparent lies, measured from the image's centre. */
export async function paintedPixels(file) {
  const { data, info } = await sharp(readAsset(file))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = [];
  for (let row = 0; row < info.height; row++) {
    for (let column = 0; column < info.width; column++) {
      const i = 4 * (row * info.width + column);
      if (data[i + 3] === 0) continue;
      pixels.push({
        x: column + 0.5 - info.width / 2,
        y: row + 0.5 - info.height / 2,
        isWhite: data[i] + data[i + 1] + data[i + 2] === 3 * 255,
      });
    }
  }
  return pixels;
}
