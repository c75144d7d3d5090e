import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { isEmoji } from '../../../rules/names';
import { emsOf } from './measure';

/** From Hebrew and Arabic to the scripts of India and South-East Asia. */
const joinedOrRightToLeft =
  /[\u0590-\u1CFF\uA800-\uABFF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{11FFF}\u{1E800}-\u{1EFFF}]/u;

/** A stretch of one line that can be drawn in one go. */
export interface Run {
  text: string;
  x: number;
  anchor: 'start' | 'middle';
  /** Its letters join or run from right to left, so they cannot be drawn one by one. */
  shaped: boolean;
}

function splitAtEmoji(line: string) {
  const parts: { text: string; emoji: boolean }[] = [];
  for (const text of splitGraphemes(line)) {
    const [last, emoji] = [parts.at(-1), isEmoji(text)];
    if (last?.emoji === emoji) last.text += text;
    else parts.push({ text, emoji });
  }
  return parts.map(({ text }) => text);
}

/**
 * Most lines are one run. On Android, react-native-svg places a shaped run by its left edge alone
 * and draws any emoji in it twice, so such a line is cut at its emoji and placed by estimate.
 */
export function runsOf(line: string, size: number, width: number, centred: boolean): Run[] {
  if (!joinedOrRightToLeft.test(line)) {
    return [
      {
        text: line,
        x: centred ? width / 2 : 0,
        anchor: centred ? 'middle' : 'start',
        shaped: false,
      },
    ];
  }
  const left = centred ? (width - emsOf(line) * size) / 2 : 0;
  return splitAtEmoji(line).map((text, index, parts) => ({
    text,
    x: left + emsOf(parts.slice(0, index).join('')) * size,
    anchor: 'start',
    shaped: joinedOrRightToLeft.test(text),
  }));
}
