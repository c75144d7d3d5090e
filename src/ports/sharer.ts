import type { Svg } from 'react-native-svg';

export type StickerPackResult =
  | { status: 'added' | 'alreadyAdded' | 'cancelled' | 'noChatApp' }
  | { status: 'refused'; detail: string };

export interface PickedFile {
  name: string;
  bytes: number;
  readText(): Promise<string>;
}

/** The share sheet does not tell sending from cancelling, so sharing resolves for both. */
export interface Sharer {
  /** Turns a drawing that is on screen into a PNG of this many pixels, and shares it. */
  shareDrawing(
    drawing: Svg,
    image: { fileName: string; width: number; height: number },
  ): Promise<void>;
  shareText(text: string): Promise<void>;
  shareJson(fileName: string, text: string): Promise<void>;
  /** Takes the name of a file in assets/stickers. */
  shareSticker(fileName: string): Promise<void>;
  addStickerPack(): Promise<StickerPackResult>;
  /** Null when the parent closes the picker. */
  pickFile(): Promise<PickedFile | null>;
}
