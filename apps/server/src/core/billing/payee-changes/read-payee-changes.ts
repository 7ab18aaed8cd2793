import { payeeChangesLink, type listPayeeChangesEndpoint } from '@brf/contract/core/payee-changes';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { isEstablishedBoardMember } from '../../accounts/roles/recent-officers.ts';
import {
  createBoardTask,
  type BoardTask,
  type BoardTaskContext,
} from '../../features/board-tasks.ts';
import { getAssociationPayeeId, getPayee } from '../payees/payees.ts';
import { payeeChangesTranslations } from './translations.ts';

export type PayeeChangeRow = Selectable<DB['payeeChanges']> & { requesterName: string };

export function selectPayeeChanges(
  database: Database,
): SelectQueryBuilder<DB, 'payeeChanges' | 'users', PayeeChangeRow> {
  return database
    .selectFrom('payeeChanges')
    .innerJoin('users', 'users.id', 'payeeChanges.requesterUserId')
    .selectAll('payeeChanges')
    .select('users.name as requesterName');
}

function listPendingChanges(database: Database, associationId: string): Promise<PayeeChangeRow[]> {
  return selectPayeeChanges(database)
    .where('associationId', '=', associationId)
    .where('status', '=', 'pending')
    .orderBy('dueAt')
    .execute();
}

export async function canApproveChange(
  database: Database,
  now: Date,
  actor: MemberActor,
  { requesterUserId }: PayeeChangeRow,
): Promise<boolean> {
  return requesterUserId !== actor.userId && (await isEstablishedBoardMember(database, now, actor));
}

export async function listPayeeChanges(
  { database, clock }: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof listPayeeChangesEndpoint>> {
  const changes = await listPendingChanges(database, actor.associationId);
  return Promise.all(
    changes.map(async (change) => ({
      ...change,
      canApprove: await canApproveChange(database, clock.now(), actor, change),
    })),
  );
}

export async function listPayeeChangeTasks(
  database: Database,
  { associationId }: BoardTaskContext,
): Promise<BoardTask[]> {
  return (await listPendingChanges(database, associationId)).map(({ createdAt }) =>
    createBoardTask({
      kind: 'finance',
      getTitle: (language) => payeeChangesTranslations[language].titles.pending,
      isUrgent: true,
      waitingSince: createdAt,
      path: payeeChangesLink.buildPath({}),
    }),
  );
}

/** True if the association has ever had a bankgiro number or a payout account. */
export async function hasHadPaymentDetails(
  database: Database,
  associationId: string,
): Promise<boolean> {
  const { rows } = await sql`
    select from payees where id = ${associationId} and bankgiro <> ''
    union all select from payee_accounts where payee_id = ${associationId}
    union all select from payee_changes where association_id = ${associationId} and status = 'applied'
  `.execute(database);
  return rows.length > 0;
}

/** Only the member whose request has taken effect can create the account, because it gets their address. */
export async function canStartOnboarding(
  database: Database,
  { associationId, userId }: MemberActor,
): Promise<boolean> {
  const { providerAccountId } = await getPayee(
    database,
    await getAssociationPayeeId(database, associationId),
  );
  if (providerAccountId !== null || !(await hasHadPaymentDetails(database, associationId))) {
    return true;
  }
  const latestChange = await selectPayeeChanges(database)
    .where('associationId', '=', associationId)
    .where('kind', '=', 'payout_account')
    .where('status', '=', 'applied')
    .orderBy('payeeChanges.createdAt', 'desc')
    .executeTakeFirst();
  return latestChange?.requesterUserId === userId;
}
