import { ApiError } from '@brf/contract/errors';
import {
  type Store,
  type StoreSettings,
  type updateStoreSettingsEndpoint,
} from '@brf/contract/modules/groceries/store';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { editSupplier, type SupplierEditor } from '../../../core/suppliers/edit-supplier.ts';
import {
  getAssociationSupplier,
  selectAssociationSuppliers,
  type SupplierRow,
} from '../../../core/suppliers/read-suppliers.ts';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { assertVersion } from '../../../infrastructure/write-conflicts.ts';

export function assertIsStore({ id, category }: SupplierRow): void {
  if (category !== 'groceries') {
    throw new ApiError('NOT_FOUND', { storeId: id });
  }
}

export async function getAssociationStore(
  database: Database,
  actor: MemberActor,
  supplierId: string,
): Promise<SupplierRow> {
  const supplier = await getAssociationSupplier(database, actor, supplierId);
  assertIsStore(supplier);
  return supplier;
}

export async function getStoreId(database: Database, actor: MemberActor): Promise<string> {
  const store = await selectAssociationSuppliers(database, actor.associationId)
    .where('category', '=', 'groceries')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND'));
  return store.id;
}

export async function getStoreSettings(
  database: Database,
  supplierId: string,
): Promise<StoreSettings & { version: number }> {
  const windowRules = database
    .selectFrom('groceryWindowRules')
    .select(['mode', 'weekdays', 'startTime', 'endTime', 'capacity', 'deadlineHours'])
    .where('supplierId', '=', supplierId)
    .orderBy('ruleIndex');
  const settings = await database
    .selectFrom('groceryStores')
    .select(['deliveryFeeOre', 'version', jsonArrayFrom(windowRules).as('windowRules')])
    .where('supplierId', '=', supplierId)
    .executeTakeFirst();
  return settings ?? { deliveryFeeOre: 0, windowRules: [], version: UNSAVED_VERSION };
}

export async function findStore(
  database: Database,
  actor: MemberActor,
): Promise<Known<Store> | null> {
  const supplier = await selectAssociationSuppliers(database, actor.associationId)
    .where('category', '=', 'groceries')
    .executeTakeFirst();
  if (supplier === undefined) {
    return null;
  }
  const categories = await database
    .selectFrom('groceryProducts')
    .select((builder) => ['category', builder.fn.countAll<number>().as('productCount')])
    .where('supplierId', '=', supplier.id)
    .groupBy('category')
    .orderBy('category')
    .execute();
  return {
    ...supplier,
    ...(await getStoreSettings(database, supplier.id)),
    supplierId: supplier.id,
    categories: categories.map(({ category }) => category),
    productCount: categories.reduce((total, { productCount }) => total + productCount, 0),
  };
}

/** Existing orders keep their window and their fee. */
export async function updateStoreSettings(
  dependencies: DatabaseDependencies,
  editor: SupplierEditor,
  { supplierId, ...fields }: ParsedInput<typeof updateStoreSettingsEndpoint>,
): Promise<void> {
  const { deliveryFeeOre, windowRules } = fields;
  const edit = { supplierId, action: 'store_settings_updated' } as const;
  await editSupplier(dependencies, editor, edit, async (transaction, supplier) => {
    assertIsStore(supplier);
    const settings = await getStoreSettings(transaction, supplierId);
    assertVersion(settings, fields);
    const values = { deliveryFeeOre, version: settings.version + 1 };
    await transaction
      .insertInto('groceryStores')
      .values({ ...values, supplierId })
      .onConflict((conflict) => conflict.column('supplierId').doUpdateSet(values))
      .execute();
    await transaction
      .deleteFrom('groceryWindowRules')
      .where('supplierId', '=', supplierId)
      .execute();
    if (windowRules.length > 0) {
      await transaction
        .insertInto('groceryWindowRules')
        .values(windowRules.map((rule, ruleIndex) => ({ ...rule, supplierId, ruleIndex })))
        .execute();
    }
  });
}
