import { ApiError } from '@brf/contract/errors';
import { sql, type RawBuilder } from 'kysely';
import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import { closeAssociationMemberships } from '../../core/accounts/sessions.ts';
import { deleteStoredFile } from '../../core/files/files.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { processConcurrently } from '../../infrastructure/jobs/process-concurrently.ts';
import { publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { countPendingRecords } from '../count-pending-records.ts';

async function assertNoOpenRecords(
  transaction: Transaction,
  now: Date,
  associationId: string,
): Promise<void> {
  const { rows } = await sql`
    select from payments where association_id = ${associationId} and status = 'pending'
    union all select from transfers where association_id = ${associationId} and status = 'pending'
  `.execute(transaction);
  const openRecords = await countPendingRecords(transaction, {
    subject: 'association',
    now,
    associationId,
  });
  if (rows.length > 0 || Object.keys(openRecords).length > 0) {
    throw new Error(
      `The association has ${rows.length} pending payments, refunds or payouts, and these open records: ${JSON.stringify(openRecords)}. Turn its modules off, and wait until they have ended`,
    );
  }
}

/** One deletion per table without `association_id` whose rows belong to the association, or to a supplier that only it uses. */
function listIndirectDeletions(
  associationId: string,
): [table: string, condition: RawBuilder<unknown>][] {
  const supplierIds = sql`(
    select supplier_id from association_suppliers group by supplier_id having every(association_id = ${associationId})
  )`;
  const payeeIds = sql`(
    select ${associationId}::uuid
    union all select payee_id from sellers where association_id = ${associationId}
    union all select payee_id from suppliers where id in ${supplierIds}
  )`;
  const selectIds = (table: string): RawBuilder<unknown> =>
    sql`(select id from ${sql.table(table)} where association_id = ${associationId})`;
  return [
    ['associations', sql`id = ${associationId}`],
    ['suppliers', sql`id in ${supplierIds}`],
    ['supplier_services', sql`supplier_id in ${supplierIds}`],
    ['grocery_stores', sql`supplier_id in ${supplierIds}`],
    ['grocery_products', sql`supplier_id in ${supplierIds}`],
    ['grocery_window_rules', sql`supplier_id in ${supplierIds}`],
    ['payees', sql`id in ${payeeIds}`],
    ['payee_accounts', sql`payee_id in ${payeeIds}`],
    ['page_links', sql`owner_id in ${supplierIds}`],
    ['last_household_members', sql`household_id in ${selectIds('households')}`],
    ['computer_transfers', sql`membership_id in ${selectIds('memberships')}`],
  ];
}

/** It is one statement, so the foreign keys are checked only when every row is deleted. */
export async function deleteAssociationRows(
  transaction: Transaction,
  associationId: string,
): Promise<void> {
  const tables = await transaction.introspection.getTables();
  const ownedTables = tables.filter(
    ({ schema, isView, columns }) =>
      schema === 'public' && !isView && columns.some(({ name }) => name === 'association_id'),
  );
  const deletions = [
    ...ownedTables.map(({ name }) => [name, sql`association_id = ${associationId}`] as const),
    ...listIndirectDeletions(associationId),
  ].map(
    ([table, condition]) =>
      sql`${sql.id(`deleted_${table}`)} as (delete from ${sql.table(table)} where ${condition})`,
  );

  await closeAssociationMemberships(transaction, associationId);
  await sql`select set_config('brf.deletes_association', 'on', true)`.execute(transaction);
  await sql`with ${sql.join(deletions)} select`.execute(transaction);
  await sql`
    delete from pgboss.job where state <> 'active' and coalesce(data ->> 'associationId', group_id) = ${associationId}
  `.execute(transaction);
}

/**
 * Deletes everything that belongs to the association. Its members keep their accounts. The stored
 * files are deleted before the commit, so a repeat completes an interrupted deletion.
 */
export async function deleteAssociation(
  { database, clock, fileStorage }: Pick<Dependencies, 'database' | 'clock' | 'fileStorage'>,
  associationId: string,
  confirmedName: string,
): Promise<{ deletedFileCount: number }> {
  return database.transaction().execute(async (transaction) => {
    await blockMemberWrites(transaction, associationId);
    // The lock also blocks every insert that refers to the association.
    const { name } = await transaction
      .selectFrom('associations')
      .select('name')
      .where('id', '=', associationId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { associationId }));
    if (name !== confirmedName) {
      throw new Error(
        `--confirm-name must be the association's name, "${name}". Nothing was deleted`,
      );
    }
    await assertNoOpenRecords(transaction, clock.now(), associationId);

    const files = await transaction
      .selectFrom('files')
      .select('id')
      .where('associationId', '=', associationId)
      .execute();
    await deleteAssociationRows(transaction, associationId);
    await publishDisconnect(transaction, { associationId });
    await processConcurrently(files, ({ id }) => deleteStoredFile(fileStorage, id));
    return { deletedFileCount: files.length };
  });
}
