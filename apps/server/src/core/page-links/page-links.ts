import { ApiError } from '@brf/contract/errors';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { PageLinkKind } from '../../infrastructure/database/schema.generated.ts';
import { generateToken, hashToken } from '../../infrastructure/secrets.ts';

const LINK_LIFETIME_MS = 30 * DAY_MS;

export const pageLinkPaths: Record<PageLinkKind, string> = {
  onboarding: '/supplier/onboarding',
  service_order: '/supplier/service-order',
  grocery_order: '/supplier/grocery-order',
  fault: '/contractor/fault',
  payee_change: '/board/payee-change',
  inspection: '/inspector/round',
};

/** A secret link to a page, which is e-mailed to someone without an account. */
export interface PageLink {
  /** The record that has the recipient's address, such as the supplier. `deletePageLinks` ends all its links. */
  ownerId: string;
  kind: PageLinkKind;
  /** The record that the page shows. For onboarding, it is the payee. */
  targetId: string;
}

/** Call it in the job that sends the mail, so that no payload holds a token. The URL expires 30 days after `dueAt` or after now, whichever is later. */
export async function createPageLink(
  { database, clock, publicUrl }: Dependencies,
  link: PageLink,
  dueAt = clock.now(),
): Promise<string> {
  const token = generateToken();
  const now = clock.now();
  const expiresAt = addMilliseconds(dueAt > now ? dueAt : now, LINK_LIFETIME_MS);
  await database
    .insertInto('pageLinks')
    .values({ ...link, tokenHash: hashToken(token), expiresAt })
    .execute();
  return `${publicUrl}${pageLinkPaths[link.kind]}/${token}`;
}

export function getPageLink(
  { database, clock }: Dependencies,
  kind: PageLinkKind,
  token: string,
): Promise<PageLink> {
  return database
    .selectFrom('pageLinks')
    .select(['ownerId', 'kind', 'targetId'])
    .where('tokenHash', '=', hashToken(token))
    .where('kind', '=', kind)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND'));
}

export async function deletePageLinks(transaction: Transaction, ownerId: string): Promise<void> {
  await transaction.deleteFrom('pageLinks').where('ownerId', '=', ownerId).execute();
}

export async function deleteExpiredPageLinks(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('pageLinks').where('expiresAt', '<=', now).execute();
}
