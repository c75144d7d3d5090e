// The limits are those published in the Android folder of github.com/WhatsApp/stickers.
import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';

import sharp from 'sharp';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import pack from '../../assets/stickers/pack.json';
import { fromRoot } from '../../scripts/paths';
import { readAsset } from './assets';

const read = (file) => readAsset(`stickers/${file}`);
const files = pack.stickers.map(({ file }) => file);
const hash = (bytes) => createHash('sha256').update(bytes).digest('hex');

describe('the sticker pack', () => {
  it('lists thirty different stickers, which are all those in its folder', () => {
    const onDisk = readdirSync(fromRoot('assets/stickers')).filter((file) =>
      file.endsWith('.webp'),
    );
    expect([...files].sort()).toEqual(onDisk.sort());
    expect(new Set(files.map((file) => hash(read(file)))).size).toBe(30);
  });

  it('has a name, a publisher and an identifier that WhatsApp accepts', () => {
    expect(pack.name).toMatch(/^.{1,128}$/);
    expect(pack.publisher).toMatch(/^.{1,128}$/);
    expect(pack.identifier).toMatch(/^[\w .-]{1,128}$/);
    expect(pack.identifier).not.toContain('..');
  });

  it('has a version that follows its images', () => {
    const images = Buffer.concat([pack.trayImage, ...files].map(read));
    expect(pack.imageDataVersion).toBe(hash(images).slice(0, 12));
  });

  it('has a 96 px PNG of at most 50 KB for the tray', async () => {
    const tray = read(pack.trayImage);
    expect(await sharp(tray).metadata()).toMatchObject({ format: 'png', width: 96, height: 96 });
    expect(tray.length).toBeLessThanOrEqual(51_200);
  });
});

describe.each(pack.stickers)('$file', ({ file, emojis, accessibilityText }) => {
  it('is a still 512 px WebP of at most 100 KB, clear along every edge', async () => {
    const { pages = 1, ...metadata } = await sharp(read(file)).metadata();
    expect(metadata).toMatchObject({ format: 'webp', width: 512, height: 512, hasAlpha: true });
    expect(pages).toBe(1);
    expect(read(file).length).toBeLessThanOrEqual(102_400);

    const trimmed = sharp(read(file)).trim({ background: 'transparent' });
    const { info } = await trimmed.raw().toBuffer({ resolveWithObject: true });
    const [left, top] = [-info.trimOffsetLeft, -info.trimOffsetTop];
    expect(Math.min(left, top, 512 - left - info.width, 512 - top - info.height)).toBeGreaterThan(
      8,
    );
  });

  it('has one to three emoji and a description of at most 125 characters', () => {
    expect([1, 2, 3]).toContain(emojis.length);
    for (const emoji of emojis) {
      expect(emoji).toMatch(/^\p{Extended_Pictographic}/u);
      expect(countGraphemes(emoji)).toBe(1);
    }
    expect(accessibilityText).toMatch(/^.{1,125}$/);
  });
});
