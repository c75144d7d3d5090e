import { setupI18n } from '@lingui/core';
import { noteText } from '../../src/rules/wording';

const i18n = setupI18n({ locale: 'en', messages: { en: {} } });

test.each([
  [[0, 0, 0], null, 'Less than a minute of screen time this week.'],
  [[1, 1, 0], 'Mia', 'Mia had 1 minute of screen time this week. The ghost caught 1 tap.'],
  [
    [1200, 0, 2],
    '{#}',
    '{#} had 1,200 minutes of screen time this week. 2 screen times ended calmly.',
  ],
])('a note of %j for %s', ([minutes, taps, calmEnds], name, text) => {
  expect(noteText(i18n, { minutes, taps, calmEnds }, name)).toBe(text);
});
