import { ApiError } from '@brf/contract/errors';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { SupplierLinkKind } from '../../infrastructure/database/schema.generated.ts';
import { generateToken, hashToken } from '../../infrastructure/secrets.ts';

const LINK_LIFETIME_MS = 30 * DAY_MS;

export const supplierLinkPaths: Record<SupplierLinkKind, string> = {
  onboarding: '/supplier/onboarding',
  service_order: '/supplier/service-order',
  grocery_order: '/supplier/grocery-order',
};

export interface SupplierLink {
  supplierId: string;
  kind: SupplierLinkKind;
  /** The order, or for onboarding the payee. */
  targetId: string;
}

/** Returns a URL that expires 30 days after `dueAt` or after now, whichever is later. */
export async function createSupplierLink(
  { database, clock, publicUrl }: Dependencies,
  link: SupplierLink,
  dueAt = clock.now(),
): Promise<string> {
  const token = generateToken();
  const now = clock.now();
  const expiresAt = addMilliseconds(dueAt > now ? dueAt : now, LINK_LIFETIME_MS);
  await database
    .insertInto('supplierLinks')
    .values({ ...link, tokenHash: hashToken(token), expiresAt })
    .execute();
  return `${publicUrl}${supplierLinkPaths[link.kind]}/${token}`;
}

export function getSupplierLink(
  { database, clock }: Dependencies,
  kind: SupplierLinkKind,
  token: string,
): Promise<SupplierLink> {
  return database
    .selectFrom('supplierLinks')
    .select(['supplierId', 'kind', 'targetId'])
    .where('tokenHash', '=', hashToken(token))
    .where('kind', '=', kind)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND'));
}

export async function deleteSupplierLinks(
  transaction: Transaction,
  supplierId: string,
): Promise<void> {
  await transaction.deleteFrom('supplierLinks').where('supplierId', '=', supplierId).execute();
}

export async function deleteExpiredSupplierLinks({ database, clock }: Dependencies): Promise<void> {
  await database.deleteFrom('supplierLinks').where('expiresAt', '<=', clock.now()).execute();
}
