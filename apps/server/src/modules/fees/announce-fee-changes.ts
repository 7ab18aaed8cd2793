import { statementLink } from '@brf/contract/core/ledger';
import { formatAmount } from '@brf/contract/values/money';
import { replaceNotices } from '../../core/delivery/deliver-notices.ts';
import { createPlainContent, type Notice } from '../../core/delivery/notice.ts';
import type { DatabaseDependencies } from '../../dependencies.ts';
import { formatMonth } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { FeeApartment } from './read-fees.ts';
import { feesTranslations } from './translations.ts';

/** Notifies the household that has each apartment when its change starts. */
export async function announceFeeChanges(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  associationId: string,
  changes: {
    apartment: FeeApartment;
    startMonth: string;
    amountOre: number;
    previousOre: number;
  }[],
): Promise<void> {
  const households = await transaction
    .selectFrom('households')
    .selectAll()
    .where('associationId', '=', associationId)
    .where('sublessorId', 'is', null)
    .execute();
  const householdsByApartmentId = Map.groupBy(households, ({ apartmentId }) => apartmentId);
  const notices = changes
    .filter(({ apartment, previousOre }) => previousOre > 0 && apartment.lastInvoicedMonth !== null)
    .map(({ apartment, startMonth, previousOre, amountOre }): Notice => {
      const firstDay = `${startMonth}-01`;
      const occupants =
        householdsByApartmentId
          .get(apartment.id)
          ?.filter(
            ({ startsOn, endsOn }) =>
              startsOn <= firstDay && (endsOn === null || endsOn > firstDay),
          ) ?? [];
      const getText: Notice['getText'] = (language) => ({
        title: feesTranslations[language].changeTitle,
        body: feesTranslations[language].formatChange(
          formatMonth(startMonth, language),
          formatAmount(previousOre),
          formatAmount(amountOre),
        ),
      });
      return {
        ...createPlainContent(getText),
        associationId,
        sourceId: apartment.id,
        permission: 'manage_finance',
        category: 'payments',
        path: statementLink.buildPath({}),
        addressees: { householdIds: occupants.map(({ id }) => id), to: 'residents' },
      };
    });
  await replaceNotices(transaction, dependencies, associationId, notices);
}
