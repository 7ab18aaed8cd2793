import { ownSpacesLink } from '@brf/contract/modules/spaces';
import { sharedTranslations } from '@brf/contract/translations';
import type { Language } from '@brf/contract/values/fields';
import type { Selectable } from 'kysely';
import { createPlainContent, type Notice } from '../../core/delivery/notice.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { spacesTranslations } from './translations.ts';

export type SpaceLabel = Pick<Selectable<DB['spaces']>, 'type' | 'spaceNumber'>;

export function formatSpaceName({ type, spaceNumber }: SpaceLabel, language: Language): string {
  return `${sharedTranslations[language].spaceTypes[type]} ${spaceNumber}`;
}

/** `record` is an offer or a contract. The notice's title is the space's name. */
export function createSpaceNotice(
  record: SpaceLabel & { id: string; associationId: string; householdId: string },
  getBody: (texts: (typeof spacesTranslations)['en'], language: Language) => string,
): Notice {
  const content = createPlainContent((language) => ({
    title: formatSpaceName(record, language),
    body: getBody(spacesTranslations[language], language),
  }));
  const { title, body } = content.getText('sv');
  return {
    ...content,
    letter: { heading: title, action: { text: body }, blocks: [] },
    associationId: record.associationId,
    sourceId: record.id,
    addressees: { householdIds: [record.householdId], to: 'residents' },
    permission: 'manage_content',
    category: 'applications',
    path: ownSpacesLink.buildPath({}),
  };
}
