import type { PhoneModule } from '../modules/touch-lock';
import type { StickerPackResult } from '../src/ports/sharer';

/** Offers the pack to the first chat app that lacks it, so a second try reaches a second app. */
export async function addStickerPack(
  phone: Pick<PhoneModule, 'listChatApps' | 'addStickerPack'>,
): Promise<StickerPackResult> {
  const chatApps = await phone.listChatApps();
  if (chatApps.length === 0) return { status: 'noChatApp' };
  const lacking = chatApps.find(({ hasPack }) => !hasPack);
  if (!lacking) return { status: 'alreadyAdded' };

  const { added, validationError } = await phone.addStickerPack(lacking.packageName);
  if (added) return { status: 'added' };
  return validationError ? { status: 'refused', detail: validationError } : { status: 'cancelled' };
}
