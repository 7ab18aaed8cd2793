import { householdLink } from '@brf/contract/core/households';
import { applicationLink } from '@brf/contract/modules/applications';
import { addDays } from '@brf/contract/values/dates';
import type { NotNull } from 'kysely';
import type { AssociationDay } from '../../../core/associations/local-date.ts';
import { deliverNotices } from '../../../core/delivery/deliver-notices.ts';
import { createPlainContent, type Notice } from '../../../core/delivery/notice.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { formatDate } from '../../../infrastructure/calendar.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { applicationsTranslations } from '../translations.ts';

const REMINDER_DAY_COUNT = 30;

/** Reminds the owner and the subtenant once per end date. The caller has locked the apartments. */
export async function sendSubletReminders(
  transaction: Transaction,
  dependencies: Dependencies,
  { associationId, today }: AssociationDay,
): Promise<void> {
  const applications = await transaction
    .selectFrom('applications')
    .innerJoin('households', 'households.id', 'applications.subletId')
    .select([
      'applications.id',
      'householdId',
      'households.id as subletId',
      'endsOn',
      'remindedEndsOn',
    ])
    .where('applications.associationId', '=', associationId)
    .where('status', '=', 'approved')
    .where('isMoveOutPending', '=', true)
    .where('endsOn', '<=', addDays(today, REMINDER_DAY_COUNT))
    .where('startsOn', '<=', today)
    .distinctOn('households.id')
    .orderBy('households.id')
    .orderBy('firstDay', 'desc')
    .$narrowType<{ endsOn: NotNull }>()
    .execute();

  for (const { id, householdId, subletId, endsOn, remindedEndsOn } of applications) {
    if (remindedEndsOn === endsOn) {
      continue;
    }
    await transaction
      .updateTable('applications')
      .set({ remindedEndsOn: endsOn })
      .where('id', '=', id)
      .execute();
    const getText: Notice['getText'] = (language) =>
      applicationsTranslations[language].formatSubletReminder(
        formatDate(addDays(endsOn, -1), language),
      );
    const recipients = [
      { householdIds: [householdId], path: applicationLink.buildPath({ applicationId: id }) },
      { householdIds: [subletId], path: householdLink.buildPath({}) },
    ];
    await deliverNotices(
      transaction,
      dependencies,
      recipients.map(({ householdIds, path }) => ({
        ...createPlainContent(getText),
        associationId,
        sourceId: subletId,
        addressees: { householdIds, to: 'residents' },
        permission: 'manage_content',
        category: 'applications',
        path,
      })),
    );
  }
}
