import * as v from 'valibot';
import { childSchema, sharedName } from '../../src/rules/children';
import { momentSchema } from '../../src/rules/moments';

function outcome(schema, text) {
  const result = v.safeParse(schema, text);
  return result.success ? result.output : { problem: result.issues[0].message };
}

test.each([
  ['is trimmed', '  Mia\u00A0', 'Mia'],
  ['is one line', 'Mia\r\nRose', 'Mia Rose'],
  ['may be 20 emoji', '👨‍👩‍👧‍👦'.repeat(20), '👨‍👩‍👧‍👦'.repeat(20)],
  ['may be 20 letters with separate accents', 'e\u0301'.repeat(20), 'e\u0301'.repeat(20)],
  ['may be in any script', 'مريم 美 अनन्या', 'مريم 美 अनन्या'],
  ['may not be spaces', '   ', { problem: 'empty' }],
  ['may not be invisible', '\u200B\u3164', { problem: 'empty' }],
  ['may not be 21 characters', '🦊'.repeat(21), { problem: 'tooLong' }],
  ['may not be a heap of accents', `e${'\u0301'.repeat(5000)}`, { problem: 'tooLong' }],
])('a child’s name %s', (_, typed, expected) => {
  expect(outcome(childSchema.entries.name, typed)).toEqual(expected);
});

test('a moment’s name may be 30 characters', () => {
  expect(outcome(momentSchema.entries.name, 'x'.repeat(30))).toHaveLength(30);
  expect(outcome(momentSchema.entries.name, 'x'.repeat(31))).toEqual({ problem: 'tooLong' });
});

test.each(['🚂', '🇬🇧', '👩🏽‍🚀', '1️⃣', '❤️'])('%s is one emoji', (emoji) => {
  expect(outcome(momentSchema.entries.emoji, `${emoji} `)).toBe(emoji);
});

test.each(['', 'a', '1', '🚂🚂'])('"%s" is not one emoji', (text) => {
  expect(outcome(momentSchema.entries.emoji, text)).toEqual({ problem: 'notOneEmoji' });
});

test('at most a first name is shared, and only when the parent asks', () => {
  const mia = { name: 'Mia Rose', isDefault: false };
  expect(sharedName(mia, false)).toBeNull();
  expect(sharedName(mia, true)).toBe('Mia');
  expect(sharedName({ name: 'My child', isDefault: true }, true)).toBeNull();
});
