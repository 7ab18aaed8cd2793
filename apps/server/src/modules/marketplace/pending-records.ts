import { selectLocalDate } from '../../core/associations/local-date.ts';
import type { PendingRecords, PendingScope } from '../../core/features/pending-records.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { OPEN_LISTING_STATUSES } from './listings/read-listings.ts';
import { selectOwnPayouts } from './personal-data.ts';

export function listPendingMarketplaceRecords(
  database: Database,
  scope: PendingScope,
): PendingRecords[] {
  // A paid sale stays reachable while the module is disabled.
  if (scope.subject === 'association') {
    return [];
  }
  if (scope.subject === 'household') {
    const query = database
      .selectFrom('listings')
      .innerJoin('memberships', 'memberships.id', 'listings.ownerMembershipId')
      .select('listings.id')
      .where('householdId', '=', scope.householdId)
      .where('status', 'in', OPEN_LISTING_STATUSES);
    const memberIds = database
      .selectFrom('memberships')
      .select('id')
      .where('householdId', '=', scope.householdId);
    const sales = database
      .selectFrom('sales')
      .select('id')
      .where('status', 'in', ['paid', 'disputed']);
    // With OR instead of UNION, PostgreSQL reads every association's sales.
    const paidSales = sales
      .where('buyerMembershipId', 'in', memberIds)
      .union(sales.where('sellerMembershipId', 'in', memberIds));
    return [
      { kind: 'listing', query },
      { kind: 'paid_sale', query: paidSales },
    ];
  }

  const { user } = scope;
  const purchases = database
    .selectFrom('sales')
    .select('id')
    .where('buyerMembershipId', 'in', user.membershipIds)
    .where('status', 'in', ['paid', 'disputed']);
  const sales = database
    .selectFrom('sales')
    .select('id')
    .where('sellerMembershipId', 'in', user.membershipIds)
    .where('status', 'in', ['reserved', 'paid', 'disputed']);
  const startedLoans = database
    .selectFrom('listingRequests')
    .innerJoin('associations', 'associations.id', 'listingRequests.associationId')
    .select('listingRequests.id')
    .where('requesterMembershipId', 'in', user.membershipIds)
    .where('status', '=', 'approved')
    .where('startsOn', '<=', selectLocalDate(scope.now));
  // A failed payout is still owed, and an admin retries it.
  const owedPayouts = selectOwnPayouts(database, user).where('transfers.status', '<>', 'succeeded');
  return [
    { kind: 'open_trade', query: purchases },
    { kind: 'open_trade', query: sales },
    { kind: 'open_loan', query: startedLoans },
    { kind: 'pending_payout', query: owedPayouts },
  ];
}
