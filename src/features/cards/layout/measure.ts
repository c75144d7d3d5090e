// SVG text cannot be measured before it is drawn, so widths are estimated, and on the generous side.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { isEmoji } from '../../../rules/names';

/** The advances of Nunito ExtraBold, the widest weight in use, in ems and rounded up. */
const advances: [ems: number, characters: string][] = [
  [0.25, "!',.:;‘’¡"],
  [0.3, ' \u00A0\u202FIij|'],
  [0.35, '/\\l'],
  [0.4, '()[]`Jft'],
  [0.45, '*-{}r'],
  [0.5, '"?_“”„¿–csz'],
  [0.55, '«»aekx'],
  [0.6, '#$+<=>^~0123456789EFLbdhnopquvy'],
  [0.65, 'STYZg'],
  [0.7, 'BCKPRXß'],
  [0.75, '&AGNUV'],
  [0.8, 'DHOQ'],
  [0.9, 'Mmw'],
  [1.15, 'W'],
];

const known = new Map(
  advances.flatMap(([ems, characters]) => Array.from(characters, (one) => [one, ems] as const)),
);

function advanceOf(character: string) {
  if (/[\p{Mn}\p{Cf}]/u.test(character)) return 0;
  if (/[\p{Script=Arabic}\p{Script=Hebrew}]/u.test(character)) return 0.75;
  const unaccented = character.normalize('NFD').charAt(0);
  return known.get(unaccented) ?? (character === character.toLowerCase() ? 1 : 1.15);
}

const EMOJI_EMS = 1.3;

/** The width of one line, in multiples of its font size. */
export function emsOf(text: string) {
  return [...splitGraphemes(text)]
    .flatMap((grapheme) => (isEmoji(grapheme) ? EMOJI_EMS : Array.from(grapheme, advanceOf)))
    .reduce((sum, ems) => sum + ems, 0);
}
