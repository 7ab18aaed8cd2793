import { isDeepStrictEqual } from 'node:util';
import type { ImportResult } from '@brf/contract/core/spreadsheets';
import type { CatalogueChanges, ProductFields } from '@brf/contract/modules/groceries/store';
import type { Known } from '@brf/contract/protocol/unknown-values';
import {
  editSupplier,
  getEditableSupplier,
  lockSupplier,
  publishSupplierChange,
  type SupplierEditor,
} from '../../../core/suppliers/edit-supplier.ts';
import { getSupplier, type SupplierRow } from '../../../core/suppliers/read-suppliers.ts';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import { splitIntoBatches } from '../../../infrastructure/database/batches.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { SpreadsheetImport } from '../../../infrastructure/spreadsheets/read-spreadsheet.ts';
import { defineWorkerTask } from '../../../infrastructure/workers/worker-pool.ts';
import { assertIsStore } from '../store/store.ts';
import { selectProducts } from './products.ts';
import type { readCatalogueFile } from './read-catalogue-file.ts';

const readCatalogueFileInWorker = defineWorkerTask<typeof readCatalogueFile>(
  new URL('read-catalogue-file.ts', import.meta.url),
  'readCatalogueFile',
);

interface CatalogueDiff {
  changedProducts: ProductFields[];
  removedSkus: string[];
  counts: CatalogueChanges;
}

async function compareCatalogue(
  database: Database,
  store: SupplierRow,
  products: ProductFields[],
): Promise<CatalogueDiff> {
  assertIsStore(store);
  const storedProducts = await selectProducts(database, store.id).execute();
  const storedBySku = new Map(storedProducts.map((product) => [product.sku, product]));
  const skus = new Set(products.map(({ sku }) => sku));
  const removedSkus = [...storedBySku.keys()].filter((sku) => !skus.has(sku));
  const changedProducts = products.filter(
    (product) => !isDeepStrictEqual(product, storedBySku.get(product.sku)),
  );
  const updatedCount = changedProducts.filter(({ sku }) => storedBySku.has(sku)).length;
  const counts = {
    createdCount: changedProducts.length - updatedCount,
    updatedCount,
    unchangedCount: products.length - changedProducts.length,
    removedCount: removedSkus.length,
  };
  return { changedProducts, removedSkus, counts };
}

async function replaceCatalogue(
  transaction: Transaction,
  store: SupplierRow,
  products: ProductFields[],
): Promise<CatalogueChanges> {
  const diff = await compareCatalogue(transaction, store, products);
  for (const skus of splitIntoBatches(diff.removedSkus)) {
    await transaction
      .deleteFrom('groceryProducts')
      .where('supplierId', '=', store.id)
      .where('sku', 'in', skus)
      .execute();
  }
  for (const batch of splitIntoBatches(diff.changedProducts)) {
    await transaction
      .insertInto('groceryProducts')
      .values(batch.map((product) => ({ ...product, supplierId: store.id })))
      .onConflict((conflict) =>
        conflict.columns(['supplierId', 'sku']).doUpdateSet((builder) => ({
          name: builder.ref('excluded.name'),
          category: builder.ref('excluded.category'),
          priceOre: builder.ref('excluded.priceOre'),
          unitPriceOre: builder.ref('excluded.unitPriceOre'),
          unit: builder.ref('excluded.unit'),
          isAvailable: builder.ref('excluded.isAvailable'),
        })),
      )
      .execute();
  }
  return diff.counts;
}

function countChanges({ createdCount, updatedCount, removedCount }: CatalogueChanges): number {
  return createdCount + updatedCount + removedCount;
}

export async function importCatalogue(
  dependencies: DatabaseDependencies,
  editor: SupplierEditor,
  supplierId: string,
  { mode, ...file }: SpreadsheetImport,
): Promise<CatalogueChanges & Known<ImportResult>> {
  const store = await getEditableSupplier(dependencies.database, editor, supplierId);
  const { products, report } = await readCatalogueFileInWorker(file);
  let { counts } = await compareCatalogue(dependencies.database, store, products);
  if (mode === 'save' && countChanges(counts) > 0) {
    const edit = { supplierId, action: 'catalogue_imported' } as const;
    counts = await editSupplier(dependencies, editor, edit, (transaction) =>
      replaceCatalogue(transaction, store, products),
    );
  }
  return { ...counts, changeCount: countChanges(counts), ...report };
}

/** Replaces the catalogue with the one that the store has posted. */
export async function applyCatalogueUpdate(
  { database }: DatabaseDependencies,
  supplierId: string,
  products: ProductFields[],
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockSupplier(transaction, supplierId);
    const store = await getSupplier(transaction, supplierId);
    const { unchangedCount, removedCount } = await replaceCatalogue(transaction, store, products);
    if (unchangedCount < products.length || removedCount > 0) {
      await publishSupplierChange(transaction, supplierId);
    }
  });
}
