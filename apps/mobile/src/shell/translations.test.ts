import { createI18n } from './create-i18n.ts';
import { getTranslations } from './translations.ts';

/** Returns each key with the placeholders of its text, such as `common.apartment {{apartmentNumber}}`. */
function listKeys(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [prefix + name, ...new Set(value.match(/{{\w+}}/g)?.toSorted())].join(' ')
      : listKeys(value, `${prefix}${name}.`),
  );
}

test('Swedish and English have the same keys and placeholders', () => {
  expect(listKeys(getTranslations('sv')).toSorted()).toEqual(
    listKeys(getTranslations('en')).toSorted(),
  );
});

test('a sentence that ends with an abbreviated month has one full stop', () => {
  const text = createI18n('sv').t('registers.consentedOn', { date: '10 jan.' });

  expect(text).toBe('Samtycke lämnat 10 jan. Stäng av för att få brev.');
});
