import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import { selectApartments, type ApartmentRow } from './apartments.ts';

export interface StoredApartment extends ApartmentRow {
  previousMoveOutDate: string | null;
  hasInvoices: boolean;
}

export function selectStoredApartments(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'apartments' | 'households', StoredApartment> {
  return selectApartments(database, associationId)
    .select((builder) =>
      builder
        .selectFrom('households as previous')
        .select((previous) => previous.fn.max('previous.endsOn').as('endsOn'))
        .where('previous.isCancelled', '=', false)
        .where('previous.sublessorId', 'is', null)
        .whereRef('previous.apartmentId', '=', 'apartments.id')
        .as('previousMoveOutDate'),
    )
    .select(
      sql<boolean>`(select count(*) > 0 from invoices where household_id = households.id)`.as(
        'hasInvoices',
      ),
    );
}

/** True if `moveInDate` would lock out the household, or separate a seller's end from the buyer's start. */
export function requiresMoveOut(
  apartment: StoredApartment,
  moveInDate: string,
  today: string,
): boolean {
  if (moveInDate === apartment.moveInDate) {
    return false;
  }
  const { previousMoveOutDate, memberCount, hasInvoices } = apartment;
  const isOccupied = apartment.moveInDate <= today && (memberCount > 0 || hasInvoices);
  return (
    (previousMoveOutDate !== null && previousMoveOutDate > today) ||
    (isOccupied && moveInDate > today)
  );
}
