// Hermes has no Intl.PluralRules, which Lingui's plurals need.
import 'intl-pluralrules';
import { setupI18n } from '@lingui/core';
import { messages as de } from './de/messages';
import { messages as en } from './en/messages';
import { messages as es } from './es/messages';
import { messages as fr } from './fr/messages';

export const languages = ['en', 'es', 'fr', 'de'] as const;

export type Language = (typeof languages)[number];

/** Each in its own language, as a picker lists them. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
};

/** The first of the phone's languages that we speak, and the full tag that shapes its dates. */
export function chooseLanguage(tags: readonly string[]): { language: Language; tag: string } {
  for (const tag of tags) {
    const language = languages.find((known) => known === tag.split('-')[0]?.toLowerCase());
    if (language) return { language, tag };
  }
  return { language: 'en', tag: 'en' };
}

/** An instance of its own, so that a card can speak another language than the app around it. */
export const createI18n = (language: Language, tag: string = language) =>
  setupI18n({ locale: language, locales: [tag], messages: { en, es, fr, de } });
