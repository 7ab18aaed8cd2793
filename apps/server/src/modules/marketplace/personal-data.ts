import { DELETED_USER_NAME } from '@brf/contract/core/accounts';
import type { SelectQueryBuilder } from 'kysely';
import { renamePayee } from '../../core/billing/payees/payees.ts';
import type { TransferRow } from '../../core/billing/transfers/transfers.ts';
import {
  type DataSubject,
  type PersonalDataRules,
} from '../../core/features/personal-data-rules.ts';
import { detachFiles } from '../../core/files/files.ts';
import { selectOwnFiles } from '../../core/files/personal-data.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

function selectOwnListingIds(
  database: Database,
  user: DataSubject,
): SelectQueryBuilder<DB, 'listings', { id: string }> {
  return database
    .selectFrom('listings')
    .select('id')
    .where('ownerMembershipId', 'in', user.membershipIds);
}

function selectOwnPayeeIds(
  database: Database,
  user: DataSubject,
): SelectQueryBuilder<DB, 'sellers', { payeeId: string }> {
  return database
    .selectFrom('sellers')
    .select('payeeId')
    .where('membershipId', 'in', user.membershipIds);
}

/** Includes payout reversals. */
export function selectOwnPayouts(
  database: Database,
  user: DataSubject,
): SelectQueryBuilder<DB, 'transfers' | 'payments' | 'invoices', TransferRow> {
  return database
    .selectFrom('transfers')
    .innerJoin('payments', 'payments.id', 'transfers.paymentId')
    .innerJoin('invoices', 'invoices.id', 'payments.invoiceId')
    .selectAll('transfers')
    .where('invoices.payeeId', 'in', selectOwnPayeeIds(database, user))
    .where('transfers.kind', '<>', 'refund');
}

export const marketplacePersonalDataRules: PersonalDataRules = {
  selectExportedRows: (database, user) => ({
    listings: database
      .selectFrom('listings')
      .selectAll()
      .where('ownerMembershipId', 'in', user.membershipIds),
    listingPhotos: database
      .selectFrom('listingPhotos')
      .selectAll()
      .where('listingId', 'in', selectOwnListingIds(database, user)),
    files: selectOwnFiles(
      database,
      user,
      database.selectFrom('listingPhotos').select('fileId').$asScalar(),
    ),
    listingRequests: database
      .selectFrom('listingRequests')
      .selectAll()
      .where('ownerMembershipId', 'in', user.membershipIds)
      .unionAll(
        database
          .selectFrom('listingRequests')
          .selectAll()
          .where('requesterMembershipId', 'in', user.membershipIds),
      ),
    listingThreads: database
      .selectFrom('listingThreads')
      .selectAll()
      .where('ownerMembershipId', 'in', user.membershipIds)
      .unionAll(
        database
          .selectFrom('listingThreads')
          .selectAll()
          .where('neighbourMembershipId', 'in', user.membershipIds),
      ),
    listingMessages: database
      .selectFrom('listingMessages')
      .selectAll()
      .where('authorMembershipId', 'in', user.membershipIds),
    sales: database
      .selectFrom('sales')
      .selectAll()
      .where('sellerMembershipId', 'in', user.membershipIds)
      .unionAll(
        database
          .selectFrom('sales')
          .selectAll()
          .where('buyerMembershipId', 'in', user.membershipIds),
      ),
    sellers: database
      .selectFrom('sellers')
      .selectAll()
      .where('membershipId', 'in', user.membershipIds),
    payees: database
      .selectFrom('payees')
      .selectAll()
      .where('id', 'in', selectOwnPayeeIds(database, user)),
    transfers: selectOwnPayouts(database, user),
  }),
  async eraseRows(transaction, user) {
    await transaction
      .updateTable('sales')
      .set({ problemDescription: null })
      .where('buyerMembershipId', 'in', user.membershipIds)
      .execute();
    for (const { payeeId } of await selectOwnPayeeIds(transaction, user).execute()) {
      await renamePayee(transaction, payeeId, DELETED_USER_NAME);
    }
    await transaction
      .deleteFrom('listingMessages')
      .where('authorMembershipId', 'in', user.membershipIds)
      .execute();
    const photos = await transaction
      .deleteFrom('listingPhotos')
      .where('listingId', 'in', selectOwnListingIds(transaction, user))
      .returning('fileId')
      .execute();
    await detachFiles(
      transaction,
      photos.map(({ fileId }) => fileId),
    );
    await transaction
      .updateTable('listings')
      .set({ status: 'closed', title: '–', description: '' })
      .where('ownerMembershipId', 'in', user.membershipIds)
      .execute();
  },
  erasedTopics: ['listings', 'listingThreads', 'listingRequests'],
  deleteExpiredRows: null,
};
