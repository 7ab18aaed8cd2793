import { ApiError } from '@brf/contract/errors';
import type { TFunction } from 'i18next';

/** The type check fails here if an error code has no translation. */
export function translateError(t: TFunction, error: unknown): string {
  return error instanceof ApiError
    ? t(`errors.${error.code}`, { replace: error.details })
    : t('errors.INTERNAL_ERROR');
}
