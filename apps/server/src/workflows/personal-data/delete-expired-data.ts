import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';

const UNRESOLVED_REPORT_RETENTION_MS = 365 * DAY_MS;

export async function deleteExpiredData({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('attempts').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('waitlistEntries').where('endsAt', '<=', now).execute();
  await database
    .deleteFrom('invites')
    .where('expiresAt', '<=', now)
    // The admin's setup checklist reads whether an invite exists, so the latest one stays.
    .where(
      sql<boolean>`exists (
        select from invites later
        where later.association_id = invites.association_id
          and (later.expires_at, later.id) > (invites.expires_at, invites.id)
      )`,
    )
    .execute();
  await database
    .deleteFrom('contentReports')
    .where('createdAt', '<=', addMilliseconds(now, -UNRESOLVED_REPORT_RETENTION_MS))
    .execute();
}
