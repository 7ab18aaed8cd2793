import { sql } from 'kysely';
import { selectLocalDate } from '../../../core/associations/local-date.ts';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../../infrastructure/clock.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { processSequentially } from '../../../infrastructure/jobs/process-sequentially.ts';
import { changeListingStatus } from '../listings/listing-status.ts';
import { createListingNotification } from '../notifications.ts';
import {
  declinePendingRequests,
  lockRequest,
  notifyRequester,
  updateRequest,
  type LockedRequest,
} from './request-status.ts';

const GIFT_REQUEST_LIFETIME_MS = 30 * DAY_MS;
/** Counted from the loan's last day. */
const RETURN_PERIOD_DAYS = 30;

async function expireRequest(
  transaction: Transaction,
  dependencies: Dependencies,
  { request, listing }: LockedRequest,
): Promise<void> {
  await updateRequest(transaction, request, { status: 'expired' });
  await notifyRequester(transaction, dependencies, { request, listing }, 'requestExpired');
}

/** The item may be missing, so the listing stays closed until its owner publishes it again. */
async function closeUnreturnedLoan(
  transaction: Transaction,
  dependencies: Dependencies,
  { request, listing }: LockedRequest,
): Promise<void> {
  await updateRequest(transaction, request, { status: 'unreturned' });
  await changeListingStatus(transaction, listing.id, { from: 'lent', to: 'closed' });
  await declinePendingRequests(transaction, dependencies, listing, 'requestDeclined');
  await sendNotifications(transaction, dependencies, [
    createListingNotification(listing, 'loanUnreturned', [
      request.ownerMembershipId,
      request.requesterMembershipId,
    ]),
  ]);
}

/** Ends each state that the other party has left unanswered. */
export async function endOverdueRequests(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const today = selectLocalDate(now);
  const overdueRequests = await database
    .selectFrom('listingRequests')
    .innerJoin('associations', 'associations.id', 'listingRequests.associationId')
    .select(['listingRequests.id', 'listingId', 'status'])
    .where((builder) =>
      builder.or([
        builder('status', '=', 'pending').and('endsOn', '<', today),
        builder('status', '=', 'pending')
          .and('endsOn', 'is', null)
          .and('listingRequests.createdAt', '<=', addMilliseconds(now, -GIFT_REQUEST_LIFETIME_MS)),
        builder('status', '=', 'approved').and(
          'endsOn',
          '<=',
          sql<string>`${today} - ${sql.lit(RETURN_PERIOD_DAYS)}`,
        ),
      ]),
    )
    .execute();
  await processSequentially(overdueRequests, (overdueRequest) =>
    database.transaction().execute(async (transaction) => {
      const lockedRequest = await lockRequest(transaction, overdueRequest);
      if (lockedRequest.request.status === overdueRequest.status) {
        const endRequest =
          overdueRequest.status === 'pending' ? expireRequest : closeUnreturnedLoan;
        await endRequest(transaction, dependencies, lockedRequest);
      }
    }),
  );
}
