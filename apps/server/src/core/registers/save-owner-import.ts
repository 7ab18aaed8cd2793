import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { PersonKind } from '../../infrastructure/database/schema.generated.ts';
import { selectApartments } from '../households/apartments/apartments.ts';
import { revokePersonalInvites } from '../households/invites/revoke-invites.ts';
import type { OwnerImportPlan } from './import-owners.ts';

/** A Swedish company's name must state its form. The board can correct the result. */
function inferPersonKind(name: string): PersonKind {
  if (/(^| )brf |bostadsrättsförening|^föreningen$/i.test(name)) {
    return 'association';
  }
  if (/(^| )(AB|HB|KB)( |$)|[Aa]ktiebolag/.test(name)) {
    return 'company';
  }
  return /dödsbo/i.test(name) ? 'estate' : 'individual';
}

/** The caller has locked and saved the apartments. */
export async function saveOwnerImport(
  transaction: Transaction,
  now: Date,
  associationId: string,
  plan: OwnerImportPlan,
): Promise<void> {
  const apartments = await selectApartments(transaction, associationId)
    .select('normalisedNumber')
    .execute();
  const entriesByApartmentKey = Map.groupBy(
    plan.changedEntries,
    ({ apartmentKey }) => apartmentKey,
  );
  const entries = apartments.flatMap(({ normalisedNumber, householdId }) =>
    (entriesByApartmentKey.get(normalisedNumber) ?? []).map(({ id, personId, ownershipShare }) => ({
      id,
      associationId,
      householdId,
      personId,
      ownershipShare,
      relation: 'owner' as const,
    })),
  );

  for (const batch of splitIntoBatches(plan.changedPersons)) {
    await transaction
      .insertInto('persons')
      .values(
        batch.map((person) => ({ ...person, associationId, kind: inferPersonKind(person.name) })),
      )
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((builder) => ({
          email: builder.ref('excluded.email'),
          phone: builder.ref('excluded.phone'),
          postalAddress: builder.ref('excluded.postalAddress'),
          version: builder('persons.version', '+', 1),
        })),
      )
      .execute();
  }
  for (const batch of splitIntoBatches(entries)) {
    await transaction
      .insertInto('householdPersons')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((builder) => ({ ownershipShare: builder.ref('excluded.ownershipShare') })),
      )
      .execute();
  }
  await revokePersonalInvites(transaction, now, plan.readdressedPersonIds);
}
