import type { Drawing } from '../../../src/ui/art/drawing';

export interface Sticker {
  /** The file's name, without its ending. */
  name: string;
  /** One to three. Chat apps find the sticker by them. */
  emojis: string[];
  accessibilityText: string;
  /** From back to front, around the origin. They are scaled to fill the sticker. */
  parts: Drawing[];
}
