import type { ApartmentDetails, ApartmentFields } from '@brf/contract/core/households';
import { ApiError } from '@brf/contract/errors';
import type { Insertable } from 'kysely';
import { isConstraintViolation } from '../../../infrastructure/database/constraints.ts';
import {
  acquireTransactionLock,
  type Transaction,
} from '../../../infrastructure/database/database.ts';
import type { Apartments } from '../../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { normaliseApartmentNumber } from './apartment-number.ts';

export interface NewApartment extends ApartmentFields, Partial<ApartmentDetails> {
  id: string;
}

/** Serialises changes to an association's apartments. */
export async function lockApartments(
  transaction: Transaction,
  associationId: string,
): Promise<void> {
  await acquireTransactionLock(transaction, `apartments:${associationId}`);
}

function getApartmentValues(
  associationId: string,
  { id, apartmentNumber, streetAddress, nationalApartmentNumber, ...details }: NewApartment,
): Insertable<Apartments> {
  return {
    id,
    associationId,
    apartmentNumber,
    streetAddress,
    nationalApartmentNumber,
    normalisedNumber: normaliseApartmentNumber(apartmentNumber),
    floor: details.floor,
    roomCount: details.roomCount,
    areaSquareMetres: details.areaSquareMetres,
    participationShare: details.participationShare,
    contributionOre: details.contributionOre,
  };
}

function throwConflictError(cause: unknown): never {
  if (isConstraintViolation(cause, 'apartments_number_unique')) {
    throw new ApiError('APARTMENT_NUMBER_TAKEN', {}, { cause });
  }
  if (isConstraintViolation(cause, 'apartments_national_number_unique')) {
    throw new ApiError('NATIONAL_NUMBER_TAKEN', {}, { cause });
  }
  if (isConstraintViolation(cause, 'households_no_overlap')) {
    throw new ApiError('MOVE_IN_DATE_CONFLICT', {}, { cause });
  }
  throw cause;
}

async function saveEntrances(
  transaction: Transaction,
  associationId: string,
  apartments: NewApartment[],
): Promise<void> {
  const addresses = new Set(apartments.map(({ streetAddress }) => streetAddress));
  await transaction
    .insertInto('entrances')
    .values([...addresses].map((streetAddress) => ({ associationId, streetAddress })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Inserts apartments, each with its first household. */
export async function insertApartments(
  transaction: Transaction,
  associationId: string,
  apartments: NewApartment[],
): Promise<void> {
  await saveEntrances(transaction, associationId, apartments);
  await transaction
    .insertInto('apartments')
    .values(apartments.map((apartment) => getApartmentValues(associationId, apartment)))
    .execute()
    .catch(throwConflictError);
  await transaction
    .insertInto('households')
    .values(
      apartments.map(({ id, moveInDate }) => ({
        associationId,
        apartmentId: id,
        startsOn: moveInDate,
      })),
    )
    .execute();
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'apartments' });
}

/** Updates existing apartments and their households' move-in dates, with one upsert per table. */
export async function updateApartments(
  transaction: Transaction,
  associationId: string,
  apartments: (NewApartment & { householdId: string })[],
): Promise<void> {
  await saveEntrances(transaction, associationId, apartments);
  await transaction
    .insertInto('apartments')
    .values(apartments.map((apartment) => getApartmentValues(associationId, apartment)))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((builder) => ({
        apartmentNumber: builder.ref('excluded.apartmentNumber'),
        normalisedNumber: builder.ref('excluded.normalisedNumber'),
        streetAddress: builder.ref('excluded.streetAddress'),
        nationalApartmentNumber: builder.ref('excluded.nationalApartmentNumber'),
        floor: builder.ref('excluded.floor'),
        roomCount: builder.ref('excluded.roomCount'),
        areaSquareMetres: builder.ref('excluded.areaSquareMetres'),
        participationShare: builder.ref('excluded.participationShare'),
        contributionOre: builder.ref('excluded.contributionOre'),
        version: builder('apartments.version', '+', 1),
      })),
    )
    .execute()
    .catch(throwConflictError);
  await transaction
    .insertInto('households')
    .values(
      apartments.map(({ id, householdId, moveInDate }) => ({
        id: householdId,
        associationId,
        apartmentId: id,
        startsOn: moveInDate,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((builder) => ({ startsOn: builder.ref('excluded.startsOn') })),
    )
    .execute()
    .catch(throwConflictError);
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'apartments' });
  await publishChange(transaction, { associationId, topic: 'session' });
}
