import { ApiError } from '@brf/contract/errors';
import type { createOneOffInvoiceEndpoint } from '@brf/contract/modules/fees';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { formatAmount } from '@brf/contract/values/money';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { issueAssociationInvoices } from '../../core/billing/invoices/issue-invoices.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { assertSameContent } from '../../infrastructure/write-conflicts.ts';
import { lockFeeSchedule } from './fee-schedule.ts';
import { getFeeApartment, selectHouseholdsFrom } from './read-fees.ts';

export async function createOneOffInvoice(
  dependencies: Dependencies,
  actor: MemberActor,
  {
    id,
    apartmentId,
    description,
    amountOre,
    dueDate,
  }: ParsedInput<typeof createOneOffInvoiceEndpoint>,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockFeeSchedule(transaction, actor);
    const { apartmentNumber } = await getFeeApartment(transaction, actor, apartmentId);
    const { id: householdId } = await selectHouseholdsFrom(
      transaction,
      apartmentId,
      actor.today,
    ).executeTakeFirstOrThrow();
    const storedInvoice = await transaction
      .selectFrom('invoices')
      .leftJoin('households', 'households.id', 'invoices.householdId')
      .select(['payeeId', 'households.apartmentId', 'description', 'amountOre', 'dueDate'])
      .where('invoices.id', '=', id)
      .executeTakeFirst();
    if (storedInvoice?.payeeId === actor.associationId) {
      assertSameContent(storedInvoice, { apartmentId, description, amountOre, dueDate });
      return;
    }
    if (storedInvoice !== undefined) {
      throw new ApiError('NOT_FOUND', { id });
    }
    if (dueDate < actor.today) {
      throw new ApiError('INVALID_INPUT', { dueDate, minDate: actor.today });
    }

    const lines = [{ description, amountOre }];
    await issueAssociationInvoices(transaction, dependencies, actor.associationId, [
      { id, kind: 'fee', householdId, buyerMembershipId: null, description, lines, dueDate },
    ]);
    const subject = `${apartmentNumber}, ${description}, ${formatAmount(amountOre)}`;
    await recordAuditEvent(transaction, dependencies.clock, actor, 'charge_created', subject);
  });
}
