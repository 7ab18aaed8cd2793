import { randomUUID } from 'node:crypto';
import { commonFaultLink, faultEntryLink, faultLink } from '@brf/contract/modules/faults';
import { sql } from 'kysely';
import { replaceNotices } from '../../core/delivery/deliver-notices.ts';
import { createPlainContent } from '../../core/delivery/notice.ts';
import { hasMovedOut } from '../../core/households/occupancy.ts';
import {
  sendNotifications,
  type NewNotification,
} from '../../core/notifications/send-notifications.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import { describeFault } from './describe-fault.ts';
import {
  getFollowers,
  getHandlers,
  getReporters,
  getToday,
  listStaffIds,
  type Recipients,
} from './recipients.ts';
import type { FaultChange } from './timeline/fault-changes.ts';
import { faultsTranslations } from './translations.ts';

type Texts = typeof faultsTranslations.en;
type FaultNotification = Omit<NewNotification, 'recipients'>;

function createNotification(
  { fault, author }: FaultChange,
  titleKey: keyof Texts['titles'],
  getDetails?: (language: keyof typeof faultsTranslations) => string,
): FaultNotification {
  return {
    associationId: fault.associationId,
    excludedUserId: author.member?.userId,
    category: 'faults',
    path: faultLink.buildPath({ faultId: fault.id }),
    getText: (language) => ({
      title: faultsTranslations[language].titles[titleKey],
      body: [describeFault(fault, language), getDetails?.(language)].filter(Boolean).join('\n\n'),
    }),
  };
}

function sendFaultNotification(
  { transaction, dependencies }: FaultChange,
  notification: FaultNotification,
  ...recipientGroups: Recipients[]
): Promise<void> {
  return sendNotifications(
    transaction,
    dependencies,
    recipientGroups.map((recipients) => ({ ...notification, recipients })),
  );
}

/** Notifies the reporters. A household without the app gets an e-mail or a letter, which replaces an unsent one with `sourceId`. */
async function deliverToReporters(
  change: FaultChange,
  notification: FaultNotification,
  sourceId: string,
): Promise<void> {
  const { transaction, dependencies, fault } = change;
  const { associationId, householdId } = fault;
  if (householdId === null || fault.hasApp === true) {
    await sendFaultNotification(change, notification, getReporters(fault));
    return;
  }
  const { hasEnded } = await transaction
    .selectNoFrom(hasMovedOut(sql.val(householdId), await getToday(change)).as('hasEnded'))
    .executeTakeFirstOrThrow();
  if (hasEnded) {
    return;
  }
  await replaceNotices(transaction, dependencies, associationId, [
    {
      ...notification,
      ...createPlainContent(notification.getText),
      sourceId,
      addressees: { householdIds: [householdId], to: 'residents' },
      permission: 'manage_content',
    },
  ]);
}

/** An urgent report is also sent by e-mail. */
export async function notifyOfReport(change: FaultChange): Promise<void> {
  const { isUrgent, isStaffReport } = change.fault;
  const notification = createNotification(change, isUrgent ? 'urgentReport' : 'report');
  await sendFaultNotification(
    change,
    { ...notification, sendsMail: isUrgent },
    { access: 'handle_faults' },
  );
  if (isStaffReport) {
    await sendFaultNotification(
      change,
      createNotification(change, 'staffReport'),
      getReporters(change.fault),
    );
  }
}

/** `titleKey` is the new status, `reopened` or `merged`. */
export async function notifyOfStatus(
  change: FaultChange,
  titleKey: keyof Texts['titles'],
): Promise<void> {
  const { fault, author } = change;
  const notification = createNotification(change, titleKey);
  if (titleKey === 'resolved') {
    await deliverToReporters(change, notification, fault.id);
  } else {
    await sendFaultNotification(change, notification, getReporters(fault));
  }
  // A follower cannot open the report.
  const path = commonFaultLink.buildPath({ faultId: fault.id });
  await sendFaultNotification(change, { ...notification, path }, await getFollowers(change));
  // Staff need no notification of a colleague's routine change, unless the fault is assigned.
  if (!author.isStaff || fault.assigneeMembershipId !== null) {
    await sendFaultNotification(change, notification, await getHandlers(change));
  }
}

export async function notifyOfAssignment(
  change: FaultChange,
  assigneeMembershipId: string,
): Promise<void> {
  await sendFaultNotification(change, createNotification(change, 'assignment'), {
    membershipIds: [assigneeMembershipId],
  });
  await sendFaultNotification(
    change,
    createNotification(change, 'assigned'),
    getReporters(change.fault),
  );
}

export async function notifyOfForwarding(change: FaultChange): Promise<void> {
  const notification = createNotification(change, 'forwarded');
  await sendFaultNotification(
    change,
    notification,
    getReporters(change.fault),
    await getHandlers(change),
  );
}

export async function notifyOfVisit(
  change: FaultChange,
  contractor: { id: string; name: string },
  visitDate: string,
): Promise<void> {
  const notification = createNotification(change, 'visit', (language) =>
    faultsTranslations[language].formatVisit(contractor.name, formatDate(visitDate, language)),
  );
  await deliverToReporters(change, notification, contractor.id);
  await sendFaultNotification(change, notification, await getHandlers(change));
}

function createEntryNotification(
  change: FaultChange,
  titleKey: 'message' | 'note',
  entryId: string,
): FaultNotification {
  return {
    ...createNotification(change, titleKey),
    path: faultEntryLink.buildPath({ faultId: change.fault.id, entryId }),
    sourceId: entryId,
  };
}

export async function notifyOfMessage(change: FaultChange, entryId: string): Promise<void> {
  const notification = createEntryNotification(change, 'message', entryId);
  await sendFaultNotification(
    change,
    notification,
    getReporters(change.fault),
    await getHandlers(change),
  );
}

export async function notifyOfNote(change: FaultChange, entryId: string): Promise<void> {
  await sendFaultNotification(
    change,
    createEntryNotification(change, 'note', entryId),
    await getHandlers(change),
  );
}

/** Any of the staff can hold the key, so a withdrawal reaches all of them, also by e-mail. */
export async function notifyOfServiceKey(change: FaultChange, isAllowed: boolean): Promise<void> {
  const titleKey = isAllowed ? 'serviceKeyAllowed' : 'serviceKeyWithdrawn';
  const notification = createNotification(change, titleKey);
  if (isAllowed) {
    await sendFaultNotification(change, notification, await getHandlers(change));
  } else {
    const membershipIds = await listStaffIds(change);
    await sendFaultNotification(change, { ...notification, sendsMail: true }, { membershipIds });
  }

  const isRecordedByStaff = isAllowed && change.author.isStaff;
  const householdNotification = isRecordedByStaff
    ? {
        ...createNotification(
          change,
          titleKey,
          (language) => faultsTranslations[language].serviceKeyRecorded,
        ),
        sendsMail: true,
      }
    : notification;
  // A source of its own, so that a later change does not withdraw this notice.
  await deliverToReporters(change, householdNotification, randomUUID());
}
