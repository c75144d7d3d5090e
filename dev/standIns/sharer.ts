import type { Sharer } from '../../src/ports/sharer';
import { assetUri, stickerUris } from '../assetUri';
import { packages } from '../model/packages';
import { drawingToPng } from './drawingToPng';
import { askYesOrNo, type Link } from './link';

export function pretendSharer({ desk }: Link): Sharer {
  const shareFile = (name: string, blob: Blob) =>
    desk.ask(undefined, () => ({
      kind: 'share',
      file: new File([blob], name, { type: blob.type }),
    }));

  return {
    shareDrawing: async (drawing, { fileName, width, height }) =>
      shareFile(fileName, await drawingToPng(drawing, width, height)),
    shareText: (text) => shareFile('text.txt', new Blob([text], { type: 'text/plain' })),
    shareJson: (fileName, text) =>
      shareFile(fileName, new Blob([text], { type: 'application/json' })),
    async shareSticker(fileName) {
      const response = await fetch(assetUri(`stickers/${fileName}`));
      await shareFile(fileName, await response.blob());
    },
    async addStickerPack() {
      if (!desk.phone.apps.isInstalled(packages.chat)) return { status: 'noChatApp' };
      if (desk.extras.chatRefusesPacks) return { status: 'refused', detail: 'Too many packs' };
      if (desk.extras.packAdded) return { status: 'alreadyAdded' };
      const stickers = stickerUris();
      const packAdded = await askYesOrNo(desk, {
        from: 'Chat',
        title: 'Add this sticker pack?',
        message: `${stickers.length} stickers`,
        pictures: stickers.slice(0, 4),
        yes: 'Add',
        no: 'Cancel',
      });
      desk.set({ packAdded });
      return { status: packAdded ? 'added' : 'cancelled' };
    },
    async pickFile() {
      const file = await desk.ask<File | null>(null, (choose) => ({ kind: 'filePicker', choose }));
      return file && { name: file.name, bytes: file.size, readText: () => file.text() };
    },
  };
}
