import type { Database } from '../../infrastructure/database/database.ts';
import type { Party } from '../../infrastructure/pdf/printed-document.ts';
import { getAssociation } from './read-association.ts';

export async function getLetterSender(database: Database, associationId: string): Promise<Party> {
  const { name, organisationNumber } = await getAssociation(database, associationId);
  return { name, lines: [organisationNumber].filter(Boolean) };
}
