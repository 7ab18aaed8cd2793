import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { MAX_PREVIEW_CHANGE_COUNT, type ApartmentImport } from '@brf/contract/core/households';
import { normaliseApartmentNumber } from '../households/apartments/apartment-number.ts';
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

function getApartmentKey({ apartmentNumber }: EntryRow): string {
  return normaliseApartmentNumber(apartmentNumber);
}

function getRowKey(row: OwnerRow): string {
  return `${row.apartmentKey} ${getNameKey(row)}`;
}

/** A change of owner needs a date, and usually a move-out, which a file cannot express. */
function listConflictingEntries(rows: OwnerRow[], entriesByKey: Map<string, EntryRow>): EntryRow[] {
  const rowKeys = new Set(rows.map(getRowKey));
  const apartmentKeys = new Set(rows.map(({ apartmentKey }) => apartmentKey));
  return [...entriesByKey]
    .filter(([key, entry]) => !rowKeys.has(key) || entry.exitDate !== null)
    .map(([, entry]) => entry)
    .filter((entry) => apartmentKeys.has(getApartmentKey(entry)));
}

interface OwnerMatch {
  row: OwnerRow;
  /** Undefined if the person is a new owner of the apartment. */
  entry: EntryRow | undefined;
  /** The matches of one person share this object. */
  person: Person;
}

/**
 * A row is a stored owner of its apartment with the same name, or else anyone with the same name and
 * e-mail or postal address. Otherwise it is a new person, who is added to `personsByName`.
 */
function matchRow(
  row: OwnerRow,
  entry: EntryRow | undefined,
  personsByName: Map<string, Person[]>,
): OwnerMatch {
  const namesakes = personsByName.get(getNameKey(row)) ?? [];
  const knownPerson = namesakes.find((namesake) =>
    entry === undefined ? hasSameAddress(namesake, row) : namesake.id === entry.personId,
  );
  if (knownPerson !== undefined) {
    return { row, entry, person: knownPerson };
  }
  const { name, email, phone, postalAddress } = row;
  const person = { id: randomUUID(), name, email, phone, postalAddress };
  personsByName.set(getNameKey(row), [...namesakes, person]);
  return { row, entry, person };
}

/** An empty cell keeps the person's value. */
function applyContactDetails({ row, person }: OwnerMatch): void {
  person.email = row.email || person.email;
  person.phone = row.phone || person.phone;
  person.postalAddress = row.postalAddress || person.postalAddress;
}

function changesEntry({ row, entry }: OwnerMatch): boolean {
  return (
    entry === undefined ||
    (row.ownershipShare !== null && row.ownershipShare !== entry.ownershipShare)
  );
}

function isReaddressed(person: Person, storedPerson: Person | undefined): boolean {
  return (
    storedPerson !== undefined &&
    (person.email !== storedPerson.email || person.postalAddress !== storedPerson.postalAddress)
  );
}

/** A protected identity does not count, because the result would reveal it. */
function listDuplicateNames(
  matches: OwnerMatch[],
  personsByName: Map<string, Person[]>,
  storedEntries: EntryRow[],
): string[] {
  const protectedIds = new Set(
    storedEntries.filter(({ isProtected }) => isProtected).map(({ personId }) => personId),
  );
  return matches
    .filter(({ row }) => {
      const namesakes = personsByName.get(getNameKey(row)) ?? [];
      return namesakes.filter(({ id }) => !protectedIds.has(id)).length > 1;
    })
    .map(({ row }) => row.name);
}

function listPreviewValues(values: string[]): string[] {
  return [...new Set(values)].slice(0, MAX_PREVIEW_CHANGE_COUNT);
}

/** `storedEntries` are the current and future owners. */
export function planOwnerImport(rows: OwnerRow[], storedEntries: EntryRow[]): OwnerImportPlan {
  const entriesByKey = new Map(
    storedEntries.map((entry) => [`${getApartmentKey(entry)} ${getNameKey(entry)}`, entry]),
  );
  const rowsByKey = new Map(rows.map((row) => [getRowKey(row), row]));
  const storedPersons = new Map(
    storedEntries.map((entry) => [entry.personId, convertToPerson(entry)]),
  );
  const personsByName = Map.groupBy(structuredClone([...storedPersons.values()]), getNameKey);
  const matches = [...rowsByKey].map(([key, row]) =>
    matchRow(row, entriesByKey.get(key), personsByName),
  );

  const conflicts = listConflictingEntries(rows, entriesByKey);
  const conflictKeys = new Set(conflicts.map(getApartmentKey));
  const importedMatches = matches.filter(({ row }) => !conflictKeys.has(row.apartmentKey));
  importedMatches.forEach(applyContactDetails);

  const personMatches = importedMatches.filter(
    ({ person }) => !isDeepStrictEqual(person, storedPersons.get(person.id)),
  );
  const entryMatches = importedMatches.filter(changesEntry);
  const changedPersons = [...new Set(personMatches.map(({ person }) => person))];
  return {
    changedPersons,
    changedEntries: entryMatches.map(({ row, entry, person }) => ({
      id: entry?.id ?? randomUUID(),
      personId: person.id,
      apartmentKey: row.apartmentKey,
      ownershipShare: row.ownershipShare,
    })),
    readdressedPersonIds: changedPersons
      .filter((person) => isReaddressed(person, storedPersons.get(person.id)))
      .map(({ id }) => id),
    changedApartmentKeys: new Set(
      [...personMatches, ...entryMatches].map(({ row }) => row.apartmentKey),
    ),
    summary: {
      ownerCount: new Set(matches.map(({ person }) => person)).size,
      duplicateNames: listPreviewValues(
        listDuplicateNames(importedMatches, personsByName, storedEntries),
      ),
      ownerConflicts: listPreviewValues(conflicts.map(({ apartmentNumber }) => apartmentNumber)),
    },
  };
}
