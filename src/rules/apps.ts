import * as v from 'valibot';
import type { InstalledApp } from '../ports/launcher';

export const packageNameSchema = v.pipe(v.string(), v.regex(/^[\w.]{1,255}$/));

export interface PinnedApp extends InstalledApp {
  id: string;
  order: number;
}

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ŧ: 't',
  ς: 'σ',
};
const specialLetters = new RegExp(`[${Object.keys(plainLetters).join('')}]`, 'g');

/** Spaces and punctuation go too, so that "youtube kids" finds "YouTube-Kids". */
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(specialLetters, (letter) => plainLetters[letter] ?? letter)
    .replace(/[\u0300-\u036F]|[\s\p{P}\p{Cf}]/gu, '');

/** Sorts and folds the labels once, so that a keystroke only compares. */
export function appSearch<App extends InstalledApp>(apps: readonly App[]) {
  const entries = apps
    .map((app) => ({ app, key: fold(app.label) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));

  return (typed: string): App[] => {
    const wanted = fold(typed);
    const starting: App[] = [];
    const containing: App[] = [];
    for (const { app, key } of entries) {
      const at = key.indexOf(wanted);
      if (at >= 0) (at === 0 ? starting : containing).push(app);
    }
    return starting.concat(containing);
  };
}
