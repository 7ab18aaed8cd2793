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
