import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { MAX_PREVIEW_CHANGE_COUNT, type ApartmentImport } from '@brf/contract/core/households';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { PersonKind } from '../../infrastructure/database/schema.generated.ts';
import { normaliseApartmentNumber } from '../households/apartments/apartment-number.ts';
import { selectApartments } from '../households/apartments/apartments.ts';
import { revokePersonalInvites } from '../households/invites/revoke-invites.ts';
import type { EntryRow } from './read-entries.ts';

export interface ImportedOwner {
  name: string;
  email: string;
  phone: string;
  postalAddress: string;
  ownershipShare: number | null;
}

interface OwnerRow extends ImportedOwner {
  /** The result of `normaliseApartmentNumber`. */
  apartmentKey: string;
}

type Person = Omit<ImportedOwner, 'ownershipShare'> & { id: string };

export interface OwnerImportPlan {
  changedPersons: Person[];
  changedEntries: {
    id: string;
    personId: string;
    apartmentKey: string;
    ownershipShare: number | null;
  }[];
  /** The persons whose stored e-mail or postal address is replaced. */
  readdressedPersonIds: string[];
  changedApartmentKeys: Set<string>;
  summary: Pick<ApartmentImport, 'ownerCount' | 'duplicateNames' | 'ownerConflicts'>;
}

function getNameKey({ name }: { name: string }): string {
  return name.toLowerCase();
}

function getAddressKey(address: string): string {
  return address.toLowerCase().replace(/[\s,]/g, '');
}

function hasSameAddress(person: Person, row: OwnerRow): boolean {
  return (
    (row.email !== '' && row.email === person.email) ||
    (row.postalAddress !== '' &&
      getAddressKey(row.postalAddress) === getAddressKey(person.postalAddress))
  );
}

function convertToPerson({ personId: id, name, email, phone, postalAddress }: EntryRow): Person {
  return { id, name, email, phone, postalAddress };
}

/**
 * `storedEntries` are the current and future owners. A row is a stored owner of
 * its apartment with the same name, or else anyone with the same name and e-mail or postal address.
 */
export function planOwnerImport(rows: OwnerRow[], storedEntries: EntryRow[]): OwnerImportPlan {
  const getApartmentKey = (entry: EntryRow): string =>
    normaliseApartmentNumber(entry.apartmentNumber);
  const entriesByKey = new Map(
    storedEntries.map((entry) => [`${getApartmentKey(entry)} ${getNameKey(entry)}`, entry]),
  );
  const rowsByKey = new Map(rows.map((row) => [`${row.apartmentKey} ${getNameKey(row)}`, row]));
  const listedApartmentKeys = new Set(rows.map(({ apartmentKey }) => apartmentKey));
  // A change of owner needs a date, and usually a move-out, which a file cannot express.
  const conflicts = entriesByKey
    .entries()
    .filter(
      ([key, entry]) =>
        listedApartmentKeys.has(getApartmentKey(entry)) &&
        (!rowsByKey.has(key) || entry.exitDate !== null),
    )
    .map(([, entry]) => entry)
    .toArray();
  const conflictKeys = new Set(conflicts.map(getApartmentKey));

  const storedPersons = new Map(
    storedEntries.map((entry) => [entry.personId, convertToPerson(entry)]),
  );
  const personsByName = Map.groupBy(structuredClone([...storedPersons.values()]), getNameKey);
  const matches = [];
  for (const [key, row] of rowsByKey) {
    const { name, email, phone, postalAddress } = row;
    const entry = entriesByKey.get(key);
    const namesakes = personsByName.get(getNameKey(row)) ?? [];
    let person = namesakes.find((namesake) =>
      entry === undefined ? hasSameAddress(namesake, row) : namesake.id === entry.personId,
    );
    if (person === undefined) {
      person = { id: randomUUID(), name, email, phone, postalAddress };
      personsByName.set(getNameKey(row), [...namesakes, person]);
    }
    matches.push({ row, entry, person });
  }

  const importedMatches = matches.filter(({ row }) => !conflictKeys.has(row.apartmentKey));
  for (const { row, person } of importedMatches) {
    person.email = row.email || person.email;
    person.phone = row.phone || person.phone;
    person.postalAddress = row.postalAddress || person.postalAddress;
  }
  const personMatches = importedMatches.filter(
    ({ person }) => !isDeepStrictEqual(person, storedPersons.get(person.id)),
  );
  const entryMatches = importedMatches.filter(
    ({ row, entry }) =>
      entry === undefined ||
      (row.ownershipShare !== null && row.ownershipShare !== entry.ownershipShare),
  );
  const changedPersons = [...new Set(personMatches.map(({ person }) => person))];
  const protectedIds = new Set(
    storedEntries.filter(({ isProtected }) => isProtected).map(({ personId }) => personId),
  );
  const duplicateNames = importedMatches
    .map(({ row }) => row.name)
    .filter(
      (name) =>
        (personsByName.get(getNameKey({ name })) ?? []).filter(({ id }) => !protectedIds.has(id))
          .length > 1,
    );
  return {
    changedPersons,
    changedEntries: entryMatches.map(
      ({ row: { apartmentKey, ownershipShare }, entry, person }) => ({
        id: entry?.id ?? randomUUID(),
        personId: person.id,
        apartmentKey,
        ownershipShare,
      }),
    ),
    readdressedPersonIds: changedPersons
      .filter(
        ({ id, email, postalAddress }) =>
          storedPersons.has(id) &&
          (email !== storedPersons.get(id)?.email ||
            postalAddress !== storedPersons.get(id)?.postalAddress),
      )
      .map(({ id }) => id),
    changedApartmentKeys: new Set(
      [...personMatches, ...entryMatches].map(({ row }) => row.apartmentKey),
    ),
    summary: {
      ownerCount: new Set(matches.map(({ person }) => person)).size,
      duplicateNames: [...new Set(duplicateNames)].slice(0, MAX_PREVIEW_CHANGE_COUNT),
      ownerConflicts: [...new Set(conflicts.map(({ apartmentNumber }) => apartmentNumber))].slice(
        0,
        MAX_PREVIEW_CHANGE_COUNT,
      ),
    },
  };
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

/** A Swedish company's name must state its form. The board can correct the result. */
function inferPersonKind(name: string): PersonKind {
  if (/(^| )(AB|HB|KB)( |$)|[Aa]ktiebolag/.test(name)) {
    return 'company';
  }
  return /dödsbo/i.test(name) ? 'estate' : 'individual';
}
