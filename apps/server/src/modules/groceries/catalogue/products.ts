import type { listProductsEndpoint, ProductFields } from '@brf/contract/modules/groceries/store';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../infrastructure/database/database.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import { matchSearch } from '../../../infrastructure/database/search.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { getAssociationStore, getStoreId } from '../store/store.ts';

type Product = ProductFields & { id: string };

export function selectProducts(
  database: Database,
  supplierId: string,
): SelectQueryBuilder<DB, 'groceryProducts', ProductFields> {
  return database
    .selectFrom('groceryProducts')
    .select(['sku', 'name', 'category', 'priceOre', 'unitPriceOre', 'unit', 'isAvailable'])
    .where('supplierId', '=', supplierId);
}

export async function listProducts(
  database: Database,
  actor: MemberActor,
  { category, search, cursor }: ParsedInput<typeof listProductsEndpoint>,
): Promise<Page<Product>> {
  const query = selectProducts(database, await getStoreId(database, actor))
    .select('id')
    .where((builder) => builder.and({ category }))
    .where((builder) => matchSearch(builder, ['name'], search));
  return fetchPage(query, { orderBy: ['name', 'sku'], direction: 'asc', cursor, pageSize: 40 });
}

export async function listAvailableProducts(
  database: Database,
  actor: MemberActor,
  supplierId: string,
  skus: string[],
): Promise<Product[]> {
  const store = await getAssociationStore(database, actor, supplierId);
  return selectProducts(database, store.id)
    .select('id')
    .where('sku', 'in', skus)
    .where('isAvailable', '=', true)
    .execute();
}
