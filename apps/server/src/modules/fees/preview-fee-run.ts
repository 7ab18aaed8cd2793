import { paymentSettingsLink } from '@brf/contract/core/billing';
import { ledgerAccountSchema } from '@brf/contract/core/ledger';
import type { previewFeeRunEndpoint } from '@brf/contract/modules/fees';
import { hasAccess } from '@brf/contract/protocol/access';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { addDays, addMonths } from '@brf/contract/values/dates';
import { sumAmounts } from '../../core/billing/amounts.ts';
import { getBillingSettings } from '../../core/billing/billing-settings.ts';
import {
  createBoardTask,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { listFeeDrafts, listFinalDrafts } from './fee-drafts.ts';
import { getNextMonth } from './fee-schedule.ts';
import { feesTranslations } from './translations.ts';

const MAX_LISTED_COUNT = 20;

export async function hasWayToPay(database: Database, associationId: string): Promise<boolean> {
  const payee = await database
    .selectFrom('payees')
    .select(['bankgiro', 'isOnboarded'])
    .where('id', '=', associationId)
    .executeTakeFirst();
  return (
    payee !== undefined &&
    (payee.bankgiro !== '' ||
      (payee.isOnboarded &&
        (await getBillingSettings(database, associationId)).acceptsCardsForFees))
  );
}

export async function listFeesTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (
    !hasAccess('manage_finance', context) ||
    (await hasWayToPay(database, context.associationId))
  ) {
    return [];
  }
  return [
    createBoardTask({
      kind: 'finance',
      getTitle: (language) => feesTranslations[language].noWayToPay,
      path: paymentSettingsLink.buildPath({}),
    }),
  ];
}

export async function previewFeeRun(
  database: Database,
  actor: MemberActor,
): Promise<EndpointResult<typeof previewFeeRunEndpoint>> {
  const { associationId, today } = actor;
  const nextMonth = getNextMonth(today);
  const pendingDrafts = await listFeeDrafts(database, actor, nextMonth);
  const month = pendingDrafts.length > 0 ? nextMonth : addMonths(nextMonth, 1);
  const drafts =
    pendingDrafts.length > 0 ? pendingDrafts : await listFeeDrafts(database, actor, month);
  const finalDrafts = await listFinalDrafts(database, actor);
  const issuedLines = await database
    .selectFrom('invoices')
    .innerJoin('invoiceLines', 'invoiceLines.invoiceId', 'invoices.id')
    .innerJoin('households', 'households.id', 'invoices.householdId')
    .select(['apartmentId', 'month', 'account', 'invoiceLines.amountOre'])
    .where('payeeId', '=', associationId)
    .where('month', 'in', [addMonths(month, -1), month])
    .where('kind', '=', 'fee')
    .where('isRecurring', '=', true)
    .where('status', '<>', 'void')
    .execute();
  const apartments = await database
    .selectFrom('apartments')
    .select(['id as apartmentId', 'apartmentNumber'])
    .where('associationId', '=', associationId)
    .orderBy('normalisedNumber')
    .execute();

  const previousLines = issuedLines.filter((line) => line.month !== month);
  const lines = [
    ...issuedLines.filter((line) => line.month === month),
    ...[...drafts, ...finalDrafts].flatMap((draft) =>
      draft.lines.map((line) => ({ ...line, apartmentId: draft.apartmentId })),
    ),
  ];
  const linesByApartmentId = Map.groupBy(lines, ({ apartmentId }) => apartmentId);
  const previousByApartmentId = Map.groupBy(previousLines, ({ apartmentId }) => apartmentId);
  const totals = ledgerAccountSchema.options.map((account) => ({
    account,
    amountOre: sumAmounts(lines.filter((line) => line.account === account)),
    previousOre: sumAmounts(previousLines.filter((line) => line.account === account)),
  }));
  const changes = apartments.map((apartment) => ({
    ...apartment,
    amountOre: sumAmounts(linesByApartmentId.get(apartment.apartmentId) ?? []),
    previousOre: sumAmounts(previousByApartmentId.get(apartment.apartmentId) ?? []),
  }));
  return {
    month,
    issuedOn: pendingDrafts.length > 0 ? addDays(today, 1) : `${nextMonth}-01`,
    invoiceCount: drafts.length + finalDrafts.length,
    totals: totals.filter(({ amountOre, previousOre }) => amountOre !== 0 || previousOre !== 0),
    changes: changes
      .filter(({ amountOre, previousOre }) => amountOre !== previousOre)
      .toSorted(
        (first, second) =>
          Math.abs(second.amountOre - second.previousOre) -
          Math.abs(first.amountOre - first.previousOre),
      )
      .slice(0, MAX_LISTED_COUNT),
    hasWayToPay: await hasWayToPay(database, associationId),
    apartmentsWithoutFee: apartments
      .filter(
        ({ apartmentId }) =>
          !linesByApartmentId.get(apartmentId)?.some(({ account }) => account === 'fees'),
      )
      .map(({ apartmentNumber }) => apartmentNumber)
      .slice(0, MAX_LISTED_COUNT),
  };
}
