// What every card has in common: its paper, its signature and the name of its file.
import { at, group } from '../../ui/art/drawing';
import { ghost } from '../../ui/art/figure';
import { paint } from '../../ui/art/paint';
import { box, disc, flat } from '../../ui/art/shapes';
import { type Block, drawn, gap, layers, levelled, moved, stack } from './layout/block';
import { emsOf } from './layout/measure';
import { paragraph } from './layout/paragraph';

/** In a card's own units, which are about a dp each when it fills a phone's screen. */
export const WIDTH = 360;
export const MARGIN = 20;
export const INNER = WIDTH - 2 * MARGIN;

/** Four by five, which chat apps and photo feeds show uncropped. */
export const POSTCARD_HEIGHT = 450;

const PIXELS_PER_UNIT = 3;

/** Even at four bytes each, this many stay within the 255 bytes of a file's name. */
const MAX_NAME_CODE_POINTS = 40;

export interface Card extends Block {
  /** Its size is in pixels. */
  image: { fileName: string; width: number; height: number };
}

/** Colour across the card, from its top down to this depth. */
export const wash = (depth: number, colour: string) =>
  box(WIDTH / 2, depth / 2, WIDTH, depth, 0, flat(colour));

const puffs: [x: number, y: number, radius: number][] = [
  [-4, 0, 42],
  [54, 14, 36],
  [112, 22, 36],
  [180, 34, 50],
  [248, 22, 36],
  [306, 14, 36],
  [364, 0, 42],
];

/** Where a sky meets the paper. It hides whatever of the scene reaches lower. */
export const cloudBank = (y: number) =>
  at(
    0,
    y - 3,
    group(
      wash(POSTCARD_HEIGHT, paint.cream),
      ...puffs.map((puff) => disc(...puff, flat(paint.cream))),
    ),
  );

function signature() {
  const [appName, size, mark] = ['Toddler Touch Lock', 12, 28];
  const left = (WIDTH - mark - emsOf(appName) * size) / 2;
  const name = paragraph(appName, INNER, { size, bold: true, colour: paint.violet });
  return moved(left, 0, levelled(drawn(20, at(12, 10, ghost({}), 0.135)), moved(mark, 0, name)));
}

export const signed = (block: Block) => stack(block, gap(12), signature(), gap(12));

function fileNameOf(subject: string, name: string | null) {
  const letters = name?.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu)?.join('-') ?? '';
  const suffix = Array.from(letters).slice(0, MAX_NAME_CODE_POINTS).join('');
  return suffix ? `${subject}-${suffix}.png` : `${subject}.png`;
}

export function card(subject: string, name: string | null, content: Block): Card {
  const height = Math.round(content.height);
  return {
    ...layers(drawn(height, wash(height, paint.cream)), content),
    height,
    image: {
      fileName: fileNameOf(subject, name),
      width: WIDTH * PIXELS_PER_UNIT,
      height: height * PIXELS_PER_UNIT,
    },
  };
}
