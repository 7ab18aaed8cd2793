import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

// The export has what the board can read. A table that is not named here is left out.

const WHOLE_TABLES = [
  'apartments',
  'apartmentTransfers',
  'applications',
  'applicationSettings',
  'auditEvents',
  'bankPayouts',
  'bankTransactions',
  'billingItems',
  'billingSettings',
  'bookings',
  'caretakers',
  'closedPeriods',
  'consumptionTariffs',
  'contacts',
  'duties',
  'dutyCompletions',
  'entrances',
  'events',
  'eventSignUps',
  'faults',
  'faultContractors',
  'faultPhotos',
  'feeRates',
  'gymPrices',
  'gymSubscriptions',
  'householdCollections',
  'householdPersons',
  'households',
  'inspectionRounds',
  'inspectionVisits',
  'inspectionWindows',
  'journalEntries',
  'journalLines',
  'ledgerSettings',
  'meetingAttendances',
  'meetingDocuments',
  'meetingItems',
  'meetingNoticeRecipients',
  'meetingNotices',
  'meetingProxies',
  'meetingRulings',
  'meetings',
  'meetingSettings',
  'messageThreads',
  'meterReadings',
  'payeeChanges',
  'persons',
  'pledges',
  'resourceBlocks',
  'resources',
  'roleAssignments',
  'spaceContracts',
  'spaceOffers',
  'spaceQueueEntries',
  'spaces',
  'spaceSettings',
  'sublets',
] as const;

function selectPublishedPosts(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'posts', object> {
  return database
    .selectFrom('posts')
    .where('associationId', '=', associationId)
    .where('status', '=', 'published');
}

/** A note can be about the household of the admin who exports. */
function selectEntriesWithoutNotes(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'timelineEntries', object> {
  return database
    .selectFrom('timelineEntries')
    .where('associationId', '=', associationId)
    .where('kind', '<>', 'note');
}

function selectOwnDocuments(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'documents', object> {
  return database
    .selectFrom('documents')
    .where('associationId', '=', associationId)
    .where('apartmentId', 'is', null);
}

export function selectExportedFiles(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'files', { id: string; name: string }> {
  const fileIdQueries = [
    database
      .selectFrom('meetingDocuments')
      .select('fileId')
      .where('associationId', '=', associationId),
    database.selectFrom('faultPhotos').select('fileId').where('associationId', '=', associationId),
    database
      .selectFrom('inspectionVisits')
      .select('photoId')
      .where('associationId', '=', associationId),
    selectOwnDocuments(database, associationId).select('fileId'),
    database
      .selectFrom('postFiles')
      .select('fileId')
      .where('associationId', '=', associationId)
      .where('postId', 'in', selectPublishedPosts(database, associationId).select('id')),
    database
      .selectFrom('timelineFiles')
      .select('fileId')
      .where('entryId', 'in', selectEntriesWithoutNotes(database, associationId).select('id')),
    database
      .selectFrom('apartmentTransfers')
      .select('agreementFileId')
      .where('associationId', '=', associationId),
  ];
  return database
    .selectFrom('files')
    .select(['id', 'name'])
    .where('associationId', '=', associationId)
    .where('status', '=', 'attached')
    .where('id', 'in', sql<string>`(${sql.join(fileIdQueries, sql` union all `)})`);
}

/** Purchases from neighbours and suppliers are private, so only the association's own invoices and payments are included. */
export function selectExportedRows(
  database: Database,
  associationId: string,
): Partial<Record<keyof DB, Expression<object>>> {
  const invoices = database.selectFrom('invoices').where('payeeId', '=', associationId);
  const payments = database
    .selectFrom('payments')
    .where('associationId', '=', associationId)
    .where('isPosted', '=', true);
  const posts = selectPublishedPosts(database, associationId);
  const entries = selectEntriesWithoutNotes(database, associationId);
  const wholeTables = WHOLE_TABLES.map((table) => [
    table,
    database.selectFrom(table).selectAll().where('associationId', '=', associationId),
  ]);
  return {
    ...Object.fromEntries(wholeTables),
    associations: database.selectFrom('associations').selectAll().where('id', '=', associationId),
    payees: database
      .selectFrom('payees')
      .select(['bankgiro', 'lastInvoiceNumber'])
      .where('id', '=', associationId),
    memberships: database
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select([
        'memberships.id',
        'userId',
        'name',
        'householdId',
        'personId',
        'memberships.createdAt',
        'endedAt',
      ])
      .where('associationId', '=', associationId)
      .where('isPending', '=', false),
    suppliers: database
      .selectFrom('suppliers')
      .innerJoin('associationSuppliers', 'associationSuppliers.supplierId', 'suppliers.id')
      .select(['suppliers.id', 'name', 'category', 'email', 'phone', 'organisationNumber'])
      .where('associationId', '=', associationId),
    invoices: invoices.selectAll(),
    invoiceLines: database
      .selectFrom('invoiceLines')
      .selectAll()
      .where('invoiceId', 'in', invoices.select('id')),
    creditNotes: database
      .selectFrom('creditNotes')
      .selectAll()
      .where('invoiceId', 'in', invoices.select('id')),
    payments: payments.select([
      'id',
      'householdId',
      'invoiceId',
      'method',
      'amountOre',
      'unallocatedOre',
      'paidOn',
      'payerName',
      'reference',
    ]),
    paymentAllocations: database
      .selectFrom('paymentAllocations')
      .selectAll()
      .where('paymentId', 'in', payments.select('id')),
    paymentAdjustments: database
      .selectFrom('paymentAdjustments')
      .selectAll()
      .where('paymentId', 'in', payments.select('id')),
    posts: posts.selectAll(),
    postFiles: database
      .selectFrom('postFiles')
      .selectAll()
      .where('associationId', '=', associationId)
      .where('postId', 'in', posts.select('id')),
    comments: database
      .selectFrom('comments')
      .selectAll()
      .where('postId', 'in', posts.select('id'))
      .where('status', '=', 'published'),
    timelineEntries: entries.selectAll(),
    timelineFiles: database
      .selectFrom('timelineFiles')
      .selectAll()
      .where('entryId', 'in', entries.select('id')),
    documents: selectOwnDocuments(database, associationId).selectAll(),
    files: selectExportedFiles(database, associationId),
  };
}
