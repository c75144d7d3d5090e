import { createBabysitterCard } from '../../src/features/cards/babysitter/card';
import { emsOf } from '../../src/features/cards/layout/measure';
import { milestoneCard } from '../../src/features/cards/milestoneCard';
import { MARGIN, WIDTH } from '../../src/features/cards/page';
import { weeklyCard } from '../../src/features/cards/weeklyCard';
import { createI18n, languages } from '../../src/locales/languages';
import { milestones } from '../../src/rules/milestones';
import { unlockGestures } from '../../src/rules/settings';

const english = createI18n('en');
const busyWeek = { minutes: 10_080, taps: 1_234_567, calmEnds: 21 };
const dates = '28 December – 3 January 2027';

const everyCard = (i18n, name) => [
  ...unlockGestures.map((unlockGesture) =>
    createBabysitterCard(i18n, { unlockGesture, position: 'mr', name, onceMore: 'Once more' }),
  ),
  ...milestones.map((taps) => milestoneCard(i18n, taps, name)),
  weeklyCard(i18n, busyWeek, dates, name),
];

function boundsOf({ text, x, y, size, anchor }) {
  const width = emsOf(text) * size;
  const left = anchor === 'middle' ? x - width / 2 : x;
  return {
    text,
    left: Math.ceil(left),
    right: Math.floor(left + width),
    top: y - size * 0.8,
    bottom: y + size * 0.2,
  };
}

const overlap = (a, b) =>
  a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
const withoutSpaces = (texts) => texts.join('').replaceAll(' ', '');

function expectLegible(card) {
  const runs = card.lettering.map(boundsOf);
  const isOutside = ({ left, right, top, bottom }) =>
    left < MARGIN || right > WIDTH - MARGIN || top < 0 || bottom > card.height;
  expect(runs.filter(isOutside)).toEqual([]);
  expect(runs.filter((run) => runs.some((other) => overlap(run, other)))).toEqual([]);
  expect(withoutSpaces(runs.map(({ text }) => text))).toBe(withoutSpaces(card.spoken));
}

describe('every word is drawn, within the margins and clear of the others', () => {
  test.each(languages)('in %s', (language) => {
    everyCard(createI18n(language), null).forEach(expectLegible);
  });

  test('in a language that is 40% longer, with long words', () => {
    const lengthen = (text) => text.padEnd(text.length * 1.4, ' Lautstärkeregelung');
    const wordy = { _: (message) => lengthen(english._(message)), number: String };
    everyCard(wordy, 'Maximilian').forEach(expectLegible);
  });

  test.each(['W'.repeat(20), '👨‍👩‍👧‍👦'.repeat(20), '陽'.repeat(20), 'عبدالرحمن🌙', '<b>&amp;{name}'])(
    'for a child called %s',
    (name) => {
      for (const card of everyCard(english, name)) {
        expect(card.spoken.join()).toContain(name);
        expectLegible(card);
      }
    },
  );
});

test.each([
  [null, 'weekly-note.png'],
  ['Zoë', 'weekly-note-Zoë.png'],
  ['陽菜', 'weekly-note-陽菜.png'],
  ['../A/<&>%B🦄', 'weekly-note-A-B.png'],
  ['❤️🦄', 'weekly-note.png'],
])('with the name %s the file is %s', (name, fileName) => {
  expect(weeklyCard(english, busyWeek, dates, name).image.fileName).toBe(fileName);
});

test('a name heaped with accents still makes a file name that Android can store', () => {
  const name = `e${'\u1DC0'.repeat(30)}`.repeat(20);
  expect(Buffer.byteLength(milestoneCard(english, 100, name).image.fileName)).toBeLessThan(256);
});

test('the weekly card leaves out noughts, and never claims that there was no screen time', () => {
  const { spoken } = weeklyCard(english, { minutes: 0, taps: 1, calmEnds: 0 }, dates, null);
  expect(spoken.join(' ')).toBe(
    `Our week ${dates} <1 minute of screen time 1 tap caught by the ghost Toddler Touch Lock`,
  );
});

test('a card in the carer’s language quotes the ghost in the phone’s', () => {
  const guide = { unlockGesture: 'double', position: 'tr', name: null, onceMore: 'Noch einmal' };
  expect(createBabysitterCard(english, guide).spoken).toContain('If it says “Noch einmal”');
});

test('the "Once more" note precedes the double-tap fallback', () => {
  const guide = { unlockGesture: 'hold', position: 'tr', name: null, onceMore: 'Once more' };
  expect(createBabysitterCard(english, guide).spoken.join(' ')).toMatch(
    /Press and hold it.*Do the same again.*If that fails, double-tap/,
  );
});
