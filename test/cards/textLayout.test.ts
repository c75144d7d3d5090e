import { Resvg } from '@resvg/resvg-js';
import { emsOf } from '../../src/features/cards/layout/measure';
import { paragraph } from '../../src/features/cards/layout/paragraph';
import { runsOf } from '../../src/features/cards/layout/runs';
import { wrap } from '../../src/features/cards/layout/wrap';

const family = '👨‍👩‍👧‍👦';

describe('the estimated width', () => {
  const fontFiles = [
    require.resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
  ];

  function drawnEms(text: string) {
    const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9000 200"><text y="100" font-size="100">${escaped}</text></svg>`;
    return new Resvg(svg, { font: { fontFiles, loadSystemFonts: false } }).getBBox().width / 100;
  }

  test('is enough for any Latin or Cyrillic character in the real font', () => {
    const ascii = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index));
    const tooNarrow = [...ascii, ...'äÖßñéçœŒøÆłжшЖЩЮ¿«“–']
      .map((character) => character.repeat(10))
      .filter((text) => emsOf(text) < drawnEms(text) * 0.99);
    expect(tooNarrow).toEqual([]);
  });

  test.each([
    'Two quick taps with one finger.',
    'Halte die Leiser-Taste fünf Sekunden lang gedrückt.',
    '¿Sigue bloqueado? Mantén pulsado el botón.',
  ])('wastes under a tenth on “%s”', (text) => {
    expect(emsOf(text) / drawnEms(text)).toBeGreaterThan(1);
    expect(emsOf(text) / drawnEms(text)).toBeLessThan(1.1);
  });

  test('counts a joined emoji once, and an accent not at all', () => {
    expect(emsOf(family)).toBe(emsOf('🦄'));
    expect(emsOf('Zoe\u0308')).toBe(emsOf('Zoe'));
  });
});

describe('wrapping', () => {
  test('breaks between words, at full size', () => {
    expect(wrap('Two quick taps with one finger', 100, 10)).toEqual({
      size: 10,
      lines: ['Two quick taps with', 'one finger'],
    });
  });

  test('leaves no word alone on the last line', () => {
    expect(wrap('Two quick taps with it', 100, 10).lines).toEqual(['Two quick taps', 'with it']);
  });

  test('shrinks to keep a long word whole', () => {
    const { size, lines } = wrap('Bildschirmzeiten', 70, 10);
    expect(lines).toEqual(['Bildschirmzeiten']);
    expect(size).toBeLessThan(10);
  });

  test('shrinks a title into the lines wanted, but takes more rather than become tiny', () => {
    expect(wrap('Die Woche von Maximilian', 110, 10, 1).lines).toHaveLength(1);
    expect(wrap('Die Woche von Maximilian', 60, 10, 1)).toEqual({
      size: 7,
      lines: ['Die Woche', 'von Maximilian'],
    });
  });

  test.each([family, '🇪🇸', 'e\u0301', '陽'])(
    'never splits %s when a word must break',
    (character) => {
      const { lines } = wrap(character.repeat(20), 40, 10);
      expect(lines.length).toBeGreaterThan(1);
      expect(lines.join('')).toBe(character.repeat(20));
      expect(lines.map((line) => line.replaceAll(character, '')).join('')).toBe('');
    },
  );

  test('keeps French marks with their words at every width', () => {
    for (let width = 60; width < 200; width++) {
      const { lines } = wrap('S’il dit « Encore une fois » : bloqué ?', width, 10);
      expect(lines.filter((line) => /^[?:»]|«$/.test(line))).toEqual([]);
    }
  });
});

describe('runs', () => {
  test.each(['Mia 🦄', '陽菜', 'Маша', '<&>'])(
    '%s is one run, which the renderer centres',
    (text) => {
      expect(runsOf(text, 10, 200, true)).toEqual([
        { text, x: 100, anchor: 'middle', shaped: false },
      ]);
    },
  );

  test.each(['ليلى', 'נועה', 'आराध्या', 'น้ำฝน'])('a line with %s is shaped as a whole', (name) => {
    const text = `${name}’s week`;
    expect(runsOf(text, 10, 200, false)).toEqual([{ text, x: 0, anchor: 'start', shaped: true }]);
  });

  test('an emoji is kept out of a shaped run, and follows it', () => {
    expect(runsOf('ليلى🌸’s week', 10, 200, false)).toMatchObject([
      { text: 'ليلى', shaped: true, x: 0 },
      { text: '🌸', shaped: false, x: 30 },
      { text: '’s week', shaped: false, x: 43 },
    ]);
  });

  test('a direction override in a name cannot turn the sentence round', () => {
    const { lettering } = paragraph('Mia\u202E’s week', 200, { size: 10 });
    expect(lettering.map(({ text }) => text)).toEqual(['Mia’s week']);
  });
});
