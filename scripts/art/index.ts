// Draws everything under assets/. The results are committed, so only a change to the art needs it.
import { mkdir, rm, writeFile } from 'node:fs/promises';

import { activityPictures } from '../../src/ui/art/activities';
import { fromRoot } from '../paths';
import { buildAnimationFiles } from './animations';
import { iconFiles } from './icons';
import { toPng } from './render';
import { stickerFiles } from './stickers/pack';

async function replaceFolder(folder: string, files: Record<string, string | Buffer>) {
  await rm(fromRoot('assets', folder), { recursive: true, force: true });
  await mkdir(fromRoot('assets', folder), { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    await writeFile(fromRoot('assets', folder, name), content);
  }
}

const pictureFiles = () =>
  Object.fromEntries(
    Object.entries(activityPictures).map(([name, picture]) => [
      `next-${name}.png`,
      toPng(picture, 288),
    ]),
  );

async function drawAssets() {
  await replaceFolder('animations', buildAnimationFiles());
  await replaceFolder('pictures', pictureFiles());
  await replaceFolder('icons', await iconFiles());
  await replaceFolder('stickers', await stickerFiles());
}

void drawAssets();
