// Hermes has no Intl.PluralRules, and French counts 0 as singular.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { prependDe } from './elision';
import * as en from './en';
import * as fr from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'fr';

const translations: Record<Language, typeof en> = { en, fr };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: translations.en }, fr: { translation: translations.fr } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

// A French string writes `{{name, prependDe}}` for "de {{name}}".
i18n.services.formatter?.add('prependDe', prependDe);

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const languages = languageTags.map(tag => tag.split('-')[0]);
  return languages.find(language => language === 'en' || language === 'fr') ?? 'en';
}
