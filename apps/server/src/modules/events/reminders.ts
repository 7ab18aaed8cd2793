import {
  sendNotifications,
  type NewNotification,
} from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { processSequentially } from '../../infrastructure/jobs/process-sequentially.ts';
import { createEventNotification } from './notifications.ts';
import type { EventRow } from './read-events.ts';

/** Returns the signed-up households, or every resident if the event has no sign-up. */
async function listReminderRecipients(
  transaction: Transaction,
  event: EventRow,
): Promise<NewNotification['recipients'][]> {
  return event.hasSignUp
    ? transaction
        .selectFrom('eventSignUps')
        .select('householdId')
        .where('eventId', '=', event.id)
        .execute()
    : [{ access: 'resident' }];
}

async function sendEventReminder(dependencies: Dependencies, eventId: string): Promise<void> {
  const now = dependencies.clock.now();
  await dependencies.database.transaction().execute(async (transaction) => {
    // Clearing `remindAt` claims the reminder, so a concurrent or repeated job sends none.
    const event = await transaction
      .updateTable('events')
      .from('associations')
      .set({ remindAt: null })
      .whereRef('associations.id', '=', 'events.associationId')
      .where('events.id', '=', eventId)
      .where('remindAt', '<=', now)
      .returningAll('events')
      .returning(['timeZone', 'enabledModules'])
      .executeTakeFirst();
    // After downtime, an event can have ended before its reminder is sent.
    if (event === undefined || event.endsAt <= now || !event.enabledModules.includes('events')) {
      return;
    }
    const reminder = createEventNotification(event, event.timeZone, 'reminder');
    const recipientGroups = await listReminderRecipients(transaction, event);
    await sendNotifications(
      transaction,
      dependencies,
      recipientGroups.map((recipients) => ({ ...reminder, recipients })),
    );
  });
}

export async function sendEventReminders(dependencies: Dependencies): Promise<void> {
  const dueEvents = await dependencies.database
    .selectFrom('events')
    .select('id')
    .where('remindAt', '<=', dependencies.clock.now())
    .execute();
  await processSequentially(dueEvents, ({ id }) => sendEventReminder(dependencies, id));
}
