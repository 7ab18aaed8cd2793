import type { AuditAction } from '@brf/contract/audit-log';
import { billingSettingsLink } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import { formatAmount } from '@brf/contract/values/money';
import {
  bankImportLink,
  householdAccountLink,
  type getCollectionEndpoint,
} from '@brf/contract/workflows/accounting/collection';
import { sql, type SelectQueryBuilder } from 'kysely';
import { getLetterSender } from '../../core/associations/letter-sender.ts';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { isAwaitingReferenceRate } from '../../core/billing/collection/late-interest.ts';
import { isAwaitingBankImport } from '../../core/billing/invoices/awaiting-bank-import.ts';
import { isReminderDue, sendReminders } from '../../core/billing/invoices/send-reminders.ts';
import { billingTranslations } from '../../core/billing/translations.ts';
import {
  createBoardTask,
  summariseWaitingRecords,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import { selectPledges } from '../../core/registers/pledges.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate, getLocalDate } from '../../infrastructure/calendar.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import type { Letter } from '../../infrastructure/pdf/printed-document.ts';
import { renderPdf } from '../../infrastructure/pdf/render-pdf.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { getBankInvoiceForUpdate } from './entry-checks.ts';
import { getHouseholdAccount } from './household-accounts.ts';
import { accountingTranslations } from './translations.ts';

/** A lender must be notified of arrears that exceed one monthly fee and are more than this late. */
const PLEDGE_NOTICE_DAYS = 14;

interface PledgeArrears {
  householdId: string;
  apartmentId: string;
  apartmentNumber: string;
  streetAddress: string;
  arrearsOre: number;
  oldestDueDate: string;
  /** The household's move-out date. */
  endsOn: string | null;
  isNotified: boolean;
}

function selectPledgeArrears(
  database: Database,
  { associationId, today }: AssociationDay,
): SelectQueryBuilder<DB & { arrears: PledgeArrears }, 'arrears', PledgeArrears> {
  const arrears = sql<PledgeArrears>`(
    select household_id, apartment_id, apartment_number, street_address, arrears_ore, oldest_due_date, ends_on,
      coalesce(pledge_notified_on > oldest_due_date, false) as is_notified
    from (
      select household_id, sum(amount_ore - credited_ore - paid_ore) as arrears_ore, min(due_date) as oldest_due_date
      from invoices
      where payee_id = ${associationId} and status = 'open' and kind = 'fee' and due_date < ${addDays(today, -PLEDGE_NOTICE_DAYS)}
      group by household_id
    ) debts
    join households on households.id = household_id
    join apartments on apartments.id = apartment_id
    left join household_collections using (household_id)
    where arrears_ore > (
        select amount_ore from fee_rates where apartment_id = apartments.id and start_month <= ${today.slice(0, 7)}
        order by start_month desc limit 1
      )
      and exists (
        select from pledges
        where association_id = ${associationId} and apartment_id = apartments.id and daterange(pledged_on, released_on) @> ${today}::date
          and pledged_on < coalesce(households.ends_on, 'infinity')
      )
  )`;
  return database.selectFrom(arrears.as('arrears')).selectAll();
}

export async function getCollection(
  database: Database,
  actor: MemberActor,
  householdId: string,
): Promise<EndpointResult<typeof getCollectionEndpoint>> {
  await getHouseholdAccount(database, actor, householdId);
  const collection = await database
    .selectFrom('householdCollections')
    .select('isPaused')
    .where('householdId', '=', householdId)
    .executeTakeFirst();
  const arrears = await selectPledgeArrears(database, actor)
    .where('householdId', '=', householdId)
    .executeTakeFirst();
  return {
    isPaused: collection?.isPaused ?? false,
    needsPledgeNotice: arrears?.isNotified === false,
  };
}

export async function updateCollection(
  { database, clock }: Dependencies,
  actor: MemberActor,
  {
    householdId,
    ...fields
  }: { householdId: string; isPaused?: boolean; pledgeNotifiedOn?: string },
  action: AuditAction,
): Promise<void> {
  const { associationId } = actor;
  await database.transaction().execute(async (transaction) => {
    const { apartmentNumber } = await getHouseholdAccount(transaction, actor, householdId);
    await transaction
      .insertInto('householdCollections')
      .values({ ...fields, associationId, householdId })
      .onConflict((conflict) => conflict.column('householdId').doUpdateSet(fields))
      .execute();
    await recordAuditEvent(transaction, clock, actor, action, apartmentNumber);
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'accounting' });
  });
}

export async function sendReminder(
  dependencies: Dependencies,
  actor: MemberActor,
  invoiceId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const invoice = await getBankInvoiceForUpdate(transaction, actor, invoiceId);
    const isRemindedToday =
      invoice.remindedAt !== null &&
      getLocalDate(invoice.remindedAt, actor.timeZone) === actor.today;
    if (invoice.status === 'open' && invoice.dueDate < actor.today && !isRemindedToday) {
      await sendReminders(transaction, dependencies, [invoice]);
      await recordAuditEvent(
        transaction,
        dependencies.clock,
        actor,
        'reminder_sent',
        String(invoice.invoiceNumber),
      );
    }
  });
}

/** The letters are in Swedish. */
export async function downloadPledgeNotices(
  database: Database,
  actor: MemberActor,
  householdId: string,
): Promise<FileResponse> {
  const { associationId, today } = actor;
  const { names } = await getHouseholdAccount(database, actor, householdId);
  const arrears = await selectPledgeArrears(database, actor)
    .where('householdId', '=', householdId)
    .executeTakeFirstOrThrow(() => new ApiError('NO_PLEDGE_NOTICE_DUE'));
  const pledges = await selectPledges(database, associationId)
    .where('apartmentId', '=', arrears.apartmentId)
    .where((builder) => builder('releasedOn', 'is', null).or('releasedOn', '>', today))
    // The buyer's lender must not receive the seller's arrears.
    .where('pledgedOn', '<', arrears.endsOn ?? addDays(today, 1))
    .execute();
  const sender = await getLetterSender(database, associationId);
  const texts = accountingTranslations.sv.pledgeNotice;
  return renderPdf(
    texts.heading,
    pledges.map(({ lender, reference }): Letter => ({
      language: 'sv',
      sender,
      recipient: { name: lender, lines: [] },
      heading: texts.heading,
      subtitle: formatDate(today, 'sv'),
      contact: billingTranslations.sv.pdf.formatContact(sender.name),
      blocks: [
        { type: 'paragraph', text: texts.body },
        {
          type: 'fields',
          fields: [
            { label: texts.reference, value: reference },
            { label: texts.apartment, value: arrears.apartmentNumber },
            { label: texts.streetAddress, value: arrears.streetAddress },
            { label: texts.household, value: names.join(', ') },
            { label: texts.arrears, value: formatAmount(arrears.arrearsOre) },
            { label: texts.oldestDueDate, value: formatDate(arrears.oldestDueDate, 'sv') },
          ].filter(({ value }) => value !== ''),
        },
      ],
    })),
  );
}

export async function listCollectionTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  const heldReminders = database
    .selectFrom('invoices')
    .select(sql<Date>`due_date::timestamptz`.as('waitingSince'))
    .where('payeeId', '=', context.associationId)
    .where(isReminderDue(context.today))
    .where(isAwaitingBankImport());
  const pledgeArrears = await selectPledgeArrears(database, context)
    .where('isNotified', '=', false)
    .orderBy('apartmentNumber')
    .execute();
  const referenceRateTask = createBoardTask({
    kind: 'finance',
    getTitle: (language) => accountingTranslations[language].tasks.referenceRate,
    path: billingSettingsLink.buildPath({}),
  });
  return [
    ...((await isAwaitingReferenceRate(database, context)) ? [referenceRateTask] : []),
    ...(await summariseWaitingRecords(database, heldReminders, {
      kind: 'finance',
      getTitle: (language) => accountingTranslations[language].tasks.bankImport,
      path: bankImportLink.buildPath({}),
    })),
    ...pledgeArrears.map(({ householdId, apartmentNumber, arrearsOre }) =>
      createBoardTask({
        kind: 'finance',
        isUrgent: true,
        amountOre: arrearsOre,
        getTitle: (language) => accountingTranslations[language].formatPledgeTask(apartmentNumber),
        path: householdAccountLink.buildPath({ householdId }),
      }),
    ),
  ];
}
