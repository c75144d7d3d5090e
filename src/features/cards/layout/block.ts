// A card is put together from blocks that know their height, so it grows with its words.
import { at, type Drawing, type Picture } from '../../../ui/art/drawing';
import type { Run } from './runs';

export interface Lettering extends Run {
  /** Of the baseline. */
  y: number;
  font: string;
  size: number;
  colour: string;
}

/** Its origin is its top left corner. */
export interface Block {
  height: number;
  /** From back to front. All lettering lies over them. */
  drawings: Drawing[];
  lettering: Lettering[];
  /** Its paragraphs, unbroken and in reading order. */
  spoken: string[];
}

export const drawn = (height: number, ...drawings: Drawing[]): Block => ({
  height,
  drawings,
  lettering: [],
  spoken: [],
});

export const gap = (height: number) => drawn(height);

export function pictured({ width, height, drawing }: Picture, newWidth: number) {
  const scale = newWidth / width;
  return drawn(height * scale, at(0, 0, drawing, scale));
}

export const moved = (x: number, y: number, block: Block): Block => ({
  height: block.height + y,
  drawings: block.drawings.map((drawing) =>
    'parts' in drawing ? { ...drawing, x: drawing.x + x, y: drawing.y + y } : at(x, y, drawing),
  ),
  lettering: block.lettering.map((run) => ({ ...run, x: run.x + x, y: run.y + y })),
  spoken: block.spoken,
});

/** One over another, with their tops level. */
export const layers = (...blocks: Block[]): Block => ({
  height: Math.max(0, ...blocks.map(({ height }) => height)),
  drawings: blocks.flatMap(({ drawings }) => drawings),
  lettering: blocks.flatMap(({ lettering }) => lettering),
  spoken: blocks.flatMap(({ spoken }) => spoken),
});

/** One over another, with their middles level. */
export function levelled(...blocks: Block[]) {
  const { height } = layers(...blocks);
  return layers(...blocks.map((block) => moved(0, (height - block.height) / 2, block)));
}

/** One below another. */
export const stack = (...blocks: Block[]) =>
  blocks.reduce((above, block) => layers(above, moved(0, above.height, block)), gap(0));
