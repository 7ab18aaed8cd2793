import { dutyLink } from '@brf/contract/modules/duties';
import { sql } from 'kysely';
import { selectLocalDate } from '../../core/associations/local-date.ts';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import { selectHandlers } from '../../core/timelines/case-handlers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { processSequentially } from '../../infrastructure/jobs/process-sequentially.ts';
import { dutiesTranslations } from './translations.ts';

const REMINDER_DAY_COUNT = 14;

interface DueDuty {
  id: string;
  associationId: string;
  title: string;
  dueOn: string;
  responsibleId: string;
  today: string;
}

function listDueDuties({ database, clock }: Dependencies): Promise<DueDuty[]> {
  const today = selectLocalDate(clock.now());
  return database
    .selectFrom('duties')
    .innerJoin('associations', 'associations.id', 'duties.associationId')
    .select(['duties.id', 'associationId', 'title', 'dueOn', 'responsibleId', today.as('today')])
    .where(sql<boolean>`'duties' = any(enabled_modules)`)
    .where('dueOn', '<=', sql<string>`${today} + ${sql.lit(REMINDER_DAY_COUNT)}`)
    .whereRef('remindedDueOn', 'is distinct from', 'dueOn')
    .where('responsibleId', 'is not', null)
    .$narrowType<{ responsibleId: string }>()
    .execute();
}

async function remindResponsibleMember(
  transaction: Transaction,
  dependencies: Dependencies,
  duty: DueDuty,
): Promise<void> {
  const { id: dutyId, associationId, title, dueOn, responsibleId } = duty;
  const { numUpdatedRows } = await transaction
    .updateTable('duties')
    .set({ remindedDueOn: dueOn })
    .where('id', '=', dutyId)
    .where('dueOn', '=', dueOn)
    .where('remindedDueOn', 'is distinct from', dueOn)
    .where('responsibleId', '=', responsibleId)
    .where(
      'responsibleId',
      'in',
      selectHandlers(transaction, duty, 'manage_facilities').clearSelect().select('memberships.id'),
    )
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    return;
  }
  await sendNotifications(transaction, dependencies, [
    {
      associationId,
      recipients: { membershipIds: [responsibleId] },
      category: 'board_summary',
      path: dutyLink.buildPath({ dutyId }),
      sendsMail: true,
      getText: (language) => ({
        title: dutiesTranslations[language].reminderTitle,
        body: dutiesTranslations[language].formatReminder(title, formatDate(dueOn, language)),
      }),
    },
  ]);
}

export async function sendDutyReminders(dependencies: Dependencies): Promise<void> {
  await processSequentially(await listDueDuties(dependencies), (duty) =>
    dependencies.database
      .transaction()
      .execute((transaction) => remindResponsibleMember(transaction, dependencies, duty)),
  );
}
