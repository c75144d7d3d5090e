import { chooseLanguage, createI18n } from '../../src/locales/languages';

/** A compiled message is a list of strings and `[placeholderName, type?, options?]` tokens. */
function listPlaceholders(language) {
  const entries = Object.entries(createI18n(language).messages).map(([id, tokens]) => {
    const placeholders = tokens.filter(Array.isArray).map(([name, type]) => `${name}:${type}`);
    return [id, placeholders.sort()];
  });
  return Object.fromEntries(entries);
}

it.each(['es', 'fr', 'de'])('%s keeps the placeholders and plurals of English', (language) => {
  expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
});

it.each([
  [['de-AT', 'en-GB'], { language: 'de', tag: 'de-AT' }],
  [['it-IT', 'fr-CH'], { language: 'fr', tag: 'fr-CH' }],
  [['ja-JP'], { language: 'en', tag: 'en' }],
])('chooses the first supported language of %j', (languageTags, expected) => {
  expect(chooseLanguage(languageTags)).toEqual(expected);
});
