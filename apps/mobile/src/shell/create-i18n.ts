import { type Language } from '@brf/contract/values/fields';
import { createInstance, type i18n, type PostProcessorModule } from 'i18next';
import { getTranslations } from './translations.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getTranslations> };
  }
}

/** A Swedish date such as `10 jan.` already has the full stop that ends its sentence. */
const fullStopProcessor: PostProcessorModule = {
  type: 'postProcessor',
  name: 'fullStop',
  process: (text) => text.replace(/(\w\.)\.( |$)/g, '$1$2'),
};

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(fullStopProcessor);
  void instance.init({
    lng: language,
    resources: {
      sv: { translation: getTranslations('sv') },
      en: { translation: getTranslations('en') },
    },
    postProcess: fullStopProcessor.name,
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
