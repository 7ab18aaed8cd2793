import { type Language } from '@brf/contract/values/fields';
import { createInstance, type i18n } from 'i18next';
import { getTranslations } from './translations.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getTranslations> };
  }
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
