import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { importApartments } from '../../src/core/households/apartments/import-apartments.ts';
import { linkAccount } from '../../src/core/registers/edit-entries.ts';
import { createPledge } from '../../src/core/registers/pledges.ts';
import { selectEntries } from '../../src/core/registers/read-entries.ts';
import type { DemoContext } from './demo-context.ts';

export async function seedRegisters({
  dependencies,
  admin,
  resident,
  neighbours,
}: DemoContext): Promise<void> {
  const content = await readFile(new URL('registers.csv', import.meta.url));
  await importApartments(dependencies, admin, { content, mode: 'save' });

  for (const { householdId, membershipId } of [admin, resident, ...Object.values(neighbours)]) {
    const entry = await selectEntries(dependencies.database, admin.associationId)
      .where('householdId', '=', householdId)
      .orderBy('name')
      .executeTakeFirstOrThrow();
    await linkAccount(dependencies, admin, { entryId: entry.id, membershipId });
  }
  await createPledge(dependencies, admin, {
    id: randomUUID(),
    apartmentId: resident.apartmentId,
    lender: 'Sparbanken Linden',
    reference: '9120-447 183',
    pledgedOn: '2019-06-03',
    releasedOn: null,
  });
}
