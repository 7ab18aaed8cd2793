import type { Database } from '../../infrastructure/database/database.ts';
import type { Party } from '../../infrastructure/pdf/printed-document.ts';

export async function getLetterSender(database: Database, associationId: string): Promise<Party> {
  const { name, organisationNumber } = await database
    .selectFrom('associations')
    .select(['name', 'organisationNumber'])
    .where('id', '=', associationId)
    .executeTakeFirstOrThrow();
  return { name, lines: [organisationNumber].filter(Boolean) };
}
