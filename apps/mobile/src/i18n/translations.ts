import type { Language } from '@brf/contract/fields';
import { accountsTranslations } from '../features/accounts/translations.ts';
import { associationsTranslations } from '../features/associations/translations.ts';
import { filesTranslations } from '../features/files/translations.ts';
import { forumTranslations } from '../features/forum/translations.ts';
import { homeTranslations } from '../features/home/translations.ts';
import { householdsTranslations } from '../features/households/translations.ts';
import { spreadsheetsTranslations } from '../features/spreadsheets/translations.ts';
import { commonTranslations } from './common-translations.ts';

/** Each feature's texts are under its name. Its `errors` are also merged into one table by error code. */
// oxlint-disable-next-line typescript/explicit-function-return-type -- The inferred type defines the valid keys.
export function getTranslations(language: Language) {
  return {
    ...commonTranslations[language],
    accounts: accountsTranslations[language],
    associations: associationsTranslations[language],
    files: filesTranslations[language],
    home: homeTranslations[language],
    households: householdsTranslations[language],
    spreadsheets: spreadsheetsTranslations[language],
    forum: forumTranslations[language],
    errors: {
      ...commonTranslations[language].errors,
      ...accountsTranslations[language].errors,
      ...associationsTranslations[language].errors,
      ...filesTranslations[language].errors,
      ...householdsTranslations[language].errors,
      ...spreadsheetsTranslations[language].errors,
      ...forumTranslations[language].errors,
    },
  };
}
