import { languageSchema, type Language } from '@brf/contract/values/fields';
import { createInstance, type i18n } from 'i18next';
import { getTranslations } from './translations.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getTranslations> };
  }
}

/** Returns the first supported language in the phone's order of preference, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.flatMap((code) => languageSchema.safeParse(code).data ?? [])[0] ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {
      sv: { translation: getTranslations('sv') },
      en: { translation: getTranslations('en') },
    },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
