import { eventLink } from '@brf/contract/modules/events';
import {
  deleteDeliveries,
  deliverNotices,
  reviseDeliveries,
} from '../../core/delivery/deliver-notices.ts';
import { createPlainContent } from '../../core/delivery/notice.ts';
import { selectHasApp } from '../../core/households/current-households.ts';
import {
  deleteNotifications,
  reviseNotifications,
} from '../../core/notifications/notification-sources.ts';
import {
  sendNotifications,
  type NewNotification,
} from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatLocalTime } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { EventRow } from './read-events.ts';
import { eventsTranslations } from './translations.ts';

type NotificationType = keyof typeof eventsTranslations.en.formatTitle;

export function createEventNotification(
  event: EventRow,
  timeZone: string,
  type: NotificationType,
): Omit<NewNotification, 'recipients'> & { sourceId: string } {
  return {
    associationId: event.associationId,
    sourceId: event.id,
    category: 'events',
    path: eventLink.buildPath({ eventId: event.id }),
    getText(language) {
      const period = [event.startsAt, event.endsAt]
        .map((time) => formatLocalTime(time, timeZone, language))
        .join(' – ');
      return {
        title: eventsTranslations[language].formatTitle[type](event.title),
        body: [period, event.location].filter(Boolean).join(' · '),
      };
    },
  };
}

export async function announceEvent(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  event: EventRow,
  type: NotificationType = 'scheduled',
): Promise<void> {
  await sendNotifications(transaction, dependencies, [
    {
      ...createEventNotification(event, actor.timeZone, type),
      recipients: { access: 'resident' },
      excludedUserId: actor.userId,
    },
  ]);
}

/**
 * Replaces the earlier notifications. Every resident gets it, since anyone can have the event in their
 * phone's calendar. A signed-up household without the app gets an e-mail or a letter.
 */
export async function announceEventChange(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  event: EventRow,
  type: 'moved' | 'cancelled',
): Promise<void> {
  const notification = createEventNotification(event, actor.timeZone, type);
  await deleteNotifications(transaction, event.id);
  await deleteDeliveries(transaction, notification);
  await announceEvent(transaction, dependencies, actor, event, type);

  const households = await transaction
    .selectFrom('eventSignUps')
    .innerJoin('households', 'households.id', 'eventSignUps.householdId')
    .select('households.id')
    .where('eventId', '=', event.id)
    .where((builder) => builder.not(selectHasApp()))
    .execute();
  await deliverNotices(transaction, dependencies, [
    {
      ...notification,
      ...createPlainContent(notification.getText),
      addressees: { householdIds: households.map(({ id }) => id), to: 'residents' },
      permission: 'manage_content',
    },
  ]);
}

/** Applies a new title to the inboxes, and to the unsent e-mail and letters about a move. */
export async function reviseEventNotifications(
  transaction: Transaction,
  event: EventRow,
  timeZone: string,
): Promise<void> {
  await reviseNotifications(
    transaction,
    event.id,
    createEventNotification(event, timeZone, 'scheduled'),
  );
  const notice = createEventNotification(event, timeZone, 'moved');
  await reviseDeliveries(transaction, notice, createPlainContent(notice.getText));
}
