import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { emsOf } from './measure';

const SMALLEST_SCALE = 0.7;
const scales = [1, 0.95, 0.9, 0.85, 0.8, 0.75, SMALLEST_SCALE];

/** French sets a space before some marks and inside guillemets. A line never breaks there. */
const wordsOf = (text: string) => text.trim().split(/(?<![« ]) +(?![ ?!:;»])/);

function fill(words: string[], room: number) {
  const lines: string[] = [];
  const add = (piece: string, joint: string) => {
    const last = lines.at(-1);
    if (last === undefined || emsOf(last + joint + piece) > room) lines.push(piece);
    else lines[lines.length - 1] = last + joint + piece;
  };
  for (const word of words) {
    const pieces = emsOf(word) <= room ? [word] : [...splitGraphemes(word)];
    pieces.forEach((piece, index) => add(piece, index === 0 ? ' ' : ''));
  }
  return lines;
}

/** Takes a word down to keep company with one that would end the paragraph alone. */
function withoutWidow(lines: string[]) {
  const [before = '', last = ''] = lines.slice(-2);
  const kept = wordsOf(before);
  const evened = [kept.slice(0, -1).join(' '), [...kept.slice(-1), last].join(' ')];
  const isBetter =
    last !== '' &&
    wordsOf(last).length === 1 &&
    evened.every((line) => emsOf(line) < emsOf(before));
  return isBetter ? [...lines.slice(0, -2), ...evened] : lines;
}

/**
 * Breaks text into lines no wider than `width`. It shrinks a little to keep its words whole and to
 * stay within `wantedLines`; past that it takes the lines that it needs, so nothing is ever cut off.
 */
export function wrap(text: string, width: number, fullSize: number, wantedLines = Infinity) {
  const words = wordsOf(text);
  const longest = Math.max(...words.map(emsOf));
  const fits = (room: number) => longest <= room && fill(words, room).length <= wantedLines;
  const size =
    fullSize * (scales.find((scale) => fits(width / (fullSize * scale))) ?? SMALLEST_SCALE);
  const room = width / size;
  const lines = fill(words, room);
  return { size, lines: longest <= room ? withoutWidow(lines) : lines };
}
