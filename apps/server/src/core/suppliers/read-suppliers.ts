import type { ServiceCategory, Supplier } from '@brf/contract/core/suppliers';
import { ApiError } from '@brf/contract/errors';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

export interface SupplierRow extends Known<Supplier> {
  payeeId: string;
}

type SupplierQuery = SelectQueryBuilder<DB, 'suppliers' | 'payees', SupplierRow>;

function selectSuppliers(database: Database): SupplierQuery {
  return database
    .selectFrom('suppliers')
    .innerJoin('payees', 'payees.id', 'suppliers.payeeId')
    .select(['suppliers.id', 'suppliers.name', 'category', 'description', 'email', 'phone'])
    .select((builder) => [
      'suppliers.version',
      'suppliers.organisationNumber',
      'isVatRegistered',
      'payeeId',
      'isShared',
      'isOnboarded',
      sql<boolean>`webhook_url is not null`.as('hasWebhook'),
      jsonArrayFrom(
        builder
          .selectFrom('supplierServices as services')
          .select(['services.id', 'services.name', 'priceOre', 'labourPercent'])
          .select(['deductionType', 'allowsRecurrence', 'services.version'])
          .whereRef('services.supplierId', '=', 'suppliers.id')
          .orderBy('services.name'),
      ).as('services'),
    ]);
}

export function selectAssociationSuppliers(
  database: Database,
  associationId: string,
): SupplierQuery {
  return selectSuppliers(database).where(
    'suppliers.id',
    'in',
    database
      .selectFrom('associationSuppliers')
      .select('supplierId')
      .where('associationId', '=', associationId),
  );
}

/** Has no access filter, so it is for jobs and the operator. */
export function getSupplier(database: Database, supplierId: string): Promise<SupplierRow> {
  return selectSuppliers(database)
    .where('suppliers.id', '=', supplierId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { supplierId }));
}

export function getAssociationSupplier(
  database: Database,
  { associationId }: { associationId: string },
  supplierId: string,
): Promise<SupplierRow> {
  return selectAssociationSuppliers(database, associationId)
    .where('suppliers.id', '=', supplierId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { supplierId }));
}

interface SupplierFilter {
  category?: ServiceCategory;
  isOnboarded?: boolean;
  cursor?: string;
}

/** Lists every supplier of the association except its grocery store. */
export function listServiceSuppliers(
  database: Database,
  associationId: string,
  { cursor, ...filter }: SupplierFilter,
): Promise<Page<Known<Supplier>>> {
  const query = selectAssociationSuppliers(database, associationId)
    .where('category', '<>', 'groceries')
    .where((builder) => builder.and(filter));
  return fetchPage(query, {
    orderBy: ['category', 'suppliers.name', 'suppliers.id'],
    direction: 'asc',
    cursor,
  });
}
