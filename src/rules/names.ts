import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

/** The messages of the schemas below. A form turns each into a sentence. */
export type NameProblem = 'empty' | 'tooLong' | 'notOneEmoji';

/** Twice the longest emoji. Without a bound, one letter could carry a megabyte of accents. */
const MAX_CODE_UNITS_PER_CHARACTER = 32;

const visible = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

export const isEmoji = (grapheme: string) =>
  /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u.test(grapheme);

/** One trimmed line, whose length is counted as a person counts characters. */
export const nameSchema = (maxLength: number) =>
  v.pipe(
    v.string(),
    v.transform((text) => text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ').trim()),
    v.regex(visible, 'empty' satisfies NameProblem),
    v.check(
      (text) =>
        text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER &&
        countGraphemes(text) <= maxLength,
      'tooLong' satisfies NameProblem,
    ),
  );

export const emojiSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    (text) =>
      text.length <= MAX_CODE_UNITS_PER_CHARACTER && countGraphemes(text) === 1 && isEmoji(text),
    'notOneEmoji' satisfies NameProblem,
  ),
);
