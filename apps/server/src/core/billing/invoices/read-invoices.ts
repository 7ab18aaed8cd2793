import type { Invoice, listInvoicesEndpoint } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { selectMemberName } from '../../accounts/member-name.ts';
import type { AssociationDay } from '../../associations/local-date.ts';
import type { InvoiceRow } from './invoice-events.ts';
import { selectInvoiceRefunds } from './invoice-refunds.ts';

export type InvoiceResult = InvoiceRow &
  Omit<Known<Invoice>, 'expiresAt' | 'remindedAt'> & {
    organisationNumber: string | null;
    streetAddress: string | null;
  };

/** False for a fee, if the association takes those through the bank only. */
export function acceptsCard(): RawBuilder<boolean> {
  return sql`(invoices.kind <> 'fee' or (
    select accepts_cards_for_fees from billing_settings where association_id = invoices.association_id
  ) is not false)`;
}

/** A member who has left a household sees only the invoices created before `leftAt`. */
export function matchVisibleInvoices({
  membershipId,
  householdId,
  formerHousehold,
}: MemberActor): RawBuilder<boolean> {
  return sql`(invoices.buyer_membership_id = ${membershipId} or (
    invoices.buyer_membership_id is null
    and invoices.household_id = ${formerHousehold?.id ?? householdId}
    and invoices.created_at < ${formerHousehold?.leftAt ?? 'infinity'}
  ))`;
}

/** An invoice that expires is voided instead of becoming overdue. */
export function matchOverdueInvoices(today: string | RawBuilder<string>): RawBuilder<boolean> {
  return sql`(invoices.status = 'open' and invoices.expires_at is null and invoices.due_date < ${today})`;
}

export function selectApartmentColumn(
  column: 'apartmentNumber' | 'streetAddress',
): RawBuilder<string | null> {
  return sql`(
    select ${sql.ref(column)} from households
    join apartments on apartments.id = households.apartment_id
    where households.id = invoices.household_id
  )`;
}

export function selectInvoiceSummaries(
  database: Database,
  actor: AssociationDay,
): SelectQueryBuilder<DB, 'invoices', InvoiceRow & { isOverdue: boolean }> {
  return database
    .selectFrom('invoices')
    .selectAll('invoices')
    .select(matchOverdueInvoices(actor.today).as('isOverdue'))
    .where('invoices.associationId', '=', actor.associationId);
}

/** A provider payment that was started for the invoice has its whole amount, because `refunds` lists the refunded part. */
function selectInvoicePayments(): RawBuilder<Known<Invoice>['payments'][number]> {
  return sql`(
    select id, method, parts.amount_ore, paid_on
    from (
      select id, amount_ore, true as is_whole from payments where invoice_id = invoices.id and status = 'succeeded'
      union all
      select payment_id, sum(amount_ore), false from payment_allocations
      where invoice_id = invoices.id and kind = 'payment'
      group by payment_id having sum(amount_ore) > 0
    ) parts join payments using (id)
    where is_whole = (provider_reference is not null and payments.invoice_id = invoices.id)
    order by created_at
  )`;
}

/** Selects from all invoices of the actor's association. The caller adds the access filter. */
export function selectInvoices(
  { database, paymentProvider }: Pick<Dependencies, 'database' | 'paymentProvider'>,
  actor: AssociationDay,
): SelectQueryBuilder<DB, 'invoices', InvoiceResult> {
  return selectInvoiceSummaries(database, actor).select((builder) => {
    const payee = builder.selectFrom('payees').whereRef('payees.id', '=', 'invoices.payeeId');
    const payeeAssociation = builder
      .selectFrom('associations')
      .whereRef('associations.id', '=', 'invoices.payeeId');
    const payments = builder
      .selectFrom('payments')
      .whereRef('payments.invoiceId', '=', 'invoices.id');
    const pendingPayment = payments.select('payments.id').where('payments.status', '=', 'pending');
    return [
      sql<string>`coalesce(${payeeAssociation.select('name')}, ${payee.select('name')})`.as(
        'payeeName',
      ),
      payeeAssociation.select('organisationNumber').as('organisationNumber'),
      payee.select('bankgiro').$asScalar().$notNull().as('bankgiro'),
      sql<boolean>`${paymentProvider !== null} and ${payee.select('isOnboarded')} and ${acceptsCard()}`.as(
        'isPayableInApp',
      ),
      sql<boolean>`${pendingPayment} is not null`.as('hasPendingPayment'),
      selectMemberName('invoices.buyerMembershipId').as('buyerName'),
      selectApartmentColumn('apartmentNumber').as('apartmentNumber'),
      selectApartmentColumn('streetAddress').as('streetAddress'),
      jsonArrayFrom(
        builder
          .selectFrom('invoiceLines')
          .select(['invoiceLines.description', 'invoiceLines.amountOre', 'vatPercent', 'vatOre'])
          .whereRef('invoiceLines.invoiceId', '=', 'invoices.id')
          .orderBy('lineIndex'),
      ).as('lines'),
      jsonArrayFrom(selectInvoicePayments()).as('payments'),
      jsonArrayFrom(
        builder
          .selectFrom('creditNotes')
          .select((note) => [
            'creditNotes.id',
            'creditNotes.amountOre',
            'reason',
            note('creditNotes.kind', '=', 'write_off').$castTo<boolean>().as('isWriteOff'),
          ])
          .whereRef('creditNotes.invoiceId', '=', 'invoices.id')
          .where('creditNotes.kind', 'in', ['credit', 'write_off'])
          .orderBy('creditNotes.createdAt'),
      ).as('credits'),
      selectInvoiceRefunds('invoices.id').as('refunds'),
    ];
  });
}

export async function listInvoices(
  dependencies: Dependencies,
  actor: MemberActor,
  { filter, cursor }: ParsedInput<typeof listInvoicesEndpoint>,
): Promise<Page<InvoiceResult>> {
  const query = selectInvoices(dependencies, actor).where(matchVisibleInvoices(actor));
  return filter === 'open'
    ? fetchPage(query.where('status', '=', 'open'), {
        orderBy: ['dueDate', 'id'],
        direction: 'asc',
        cursor,
      })
    : fetchPage(query.where('status', '<>', 'open'), {
        orderBy: ['createdAt', 'id'],
        direction: 'desc',
        cursor,
      });
}

export async function getInvoice(
  dependencies: Dependencies,
  actor: MemberActor,
  invoiceId: string,
): Promise<InvoiceResult> {
  return selectInvoices(dependencies, actor)
    .where(matchVisibleInvoices(actor))
    .where('id', '=', invoiceId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { invoiceId }));
}
