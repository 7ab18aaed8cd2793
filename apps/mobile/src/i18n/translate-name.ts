import { DELETED_USER_NAME } from '@brf/contract/core/accounts';
import type { TFunction } from 'i18next';

/** For the name of a user who may have deleted their account. */
export function translateName(t: TFunction, name: string): string {
  return name === DELETED_USER_NAME ? t('common.deletedAccount') : name;
}
