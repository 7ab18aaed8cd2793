import { ApiError, type ErrorCode } from '@brf/contract/errors';
import type { Language } from '@brf/contract/values/fields';
import { wallScreenTranslations } from './translations.ts';

/** Converts a refusal to a message for the page, and rethrows any other error. */
export function describeError(error: unknown, language: Language): { tone: 'error'; text: string } {
  if (!(error instanceof ApiError) || error.status >= 500) {
    throw error;
  }
  const texts = wallScreenTranslations[language];
  const textsByCode: Partial<Record<ErrorCode, string>> = texts.errors;
  return { tone: 'error', text: textsByCode[error.code] ?? texts.failed };
}
