import { languageSchema, type Language } from '@brf/contract/values/fields';

/** Returns the first supported language in the phone's order of preference, or English. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.flatMap((code) => languageSchema.safeParse(code).data ?? [])[0] ?? 'en';
}
