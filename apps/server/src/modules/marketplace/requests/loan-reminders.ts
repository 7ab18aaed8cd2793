import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { getInstant } from '../../../infrastructure/calendar.ts';
import { createListingNotification } from '../notifications.ts';

const REMINDER_TIME = '09:00';

/** The morning of the due date. Null if that time has passed. */
export function getLoanReminderTime(endsOn: string, timeZone: string, now: Date): Date | null {
  const remindAt = getInstant(endsOn, REMINDER_TIME, timeZone);
  return remindAt > now ? remindAt : null;
}

export async function sendLoanReminders(dependencies: Dependencies): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const dueListings = await transaction
      .updateTable('listingRequests')
      .from('listings')
      .set({ remindAt: null })
      .whereRef('listings.id', '=', 'listingRequests.listingId')
      .where('listingRequests.status', '=', 'approved')
      .where('remindAt', '<=', dependencies.clock.now())
      .returning(['listings.id', 'listings.associationId', 'title', 'requesterMembershipId'])
      .execute();
    await sendNotifications(
      transaction,
      dependencies,
      dueListings.map((listing) =>
        createListingNotification(listing, 'loanDue', [listing.requesterMembershipId]),
      ),
    );
  });
}
