import { meLink } from '@brf/contract/core/accounts';
import type { appointOfficerEndpoint, changeRoleEndpoint } from '@brf/contract/core/associations';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { sql } from 'kysely';
import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import {
  assignOffice,
  deleteOffice,
  hasRemainingAdmin,
  lockOffices,
  saveOffice,
  type RoleHolder,
} from '../../core/accounts/roles/assign-roles.ts';
import { selectAssignedRole, selectRole } from '../../core/accounts/roles/read-roles.ts';
import { findOrCreateUser } from '../../core/accounts/users.ts';
import { selectLocalDate } from '../../core/associations/local-date.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recordAttempt } from '../../infrastructure/attempt-limits.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { processSequentially } from '../../infrastructure/jobs/process-sequentially.ts';
import { publishChange, publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { announceRoleChange } from './announce-role-change.ts';
import { endMembership } from './end-membership.ts';
import { membershipsTranslations } from './translations.ts';

const APPOINTMENTS_PER_ASSOCIATION = { name: 'appointments', maxCountPerHour: 20 };

function assertFutureEnd(endsOn: string | null, today: string): void {
  if (endsOn !== null && endsOn <= today) {
    throw new ApiError('OFFICE_END_INVALID', { endsOn });
  }
}

async function assertRemainingAdmin(
  transaction: Transaction,
  now: Date,
  associationId: string,
): Promise<void> {
  if (!(await hasRemainingAdmin(transaction, now, associationId))) {
    throw new ApiError('LAST_ADMIN');
  }
}

async function publishOfficeChange(
  transaction: Transaction,
  { associationId, userId }: RoleHolder,
): Promise<void> {
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'members' });
  await publishDisconnect(transaction, { userId });
}

/** Also ends the membership of a holder who was appointed from outside. The caller has blocked member writes. */
async function endOffice(
  transaction: Transaction,
  dependencies: Dependencies,
  holder: RoleHolder,
  today: string,
): Promise<void> {
  await deleteOffice(transaction, dependencies.clock.now(), holder);
  const externalMembership = await transaction
    .selectFrom('memberships')
    .select('id')
    .where('associationId', '=', holder.associationId)
    .where('userId', '=', holder.userId)
    .where('householdId', 'is', null)
    .where('endedAt', 'is', null)
    .where(selectAssignedRole(sql.val(today)), 'is', null)
    .executeTakeFirst();
  if (externalMembership !== undefined) {
    await endMembership(transaction, dependencies, externalMembership.id);
  }
}

export async function changeRole(
  dependencies: Dependencies,
  actor: MemberActor,
  { membershipId, role, endsOn }: ParsedInput<typeof changeRoleEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  const { associationId, today } = actor;
  assertFutureEnd(endsOn, today);
  await database.transaction().execute(async (transaction) => {
    await blockMemberWrites(transaction, associationId);
    await lockOffices(transaction, associationId);
    const member = await transaction
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select(['associationId', 'userId', 'isPending', 'name', 'email'])
      .where('memberships.id', '=', membershipId)
      .where('associationId', '=', associationId)
      .where(selectRole(sql.val(today)), 'not in', ['caretaker', 'subtenant'])
      .where('endedAt', 'is', null)
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { membershipId }));

    const name = member.isPending || member.name === '' ? member.email : member.name;
    await announceRoleChange(transaction, dependencies, associationId, {
      membershipId,
      name,
      role,
    });
    if (role === 'resident') {
      await endOffice(transaction, dependencies, member, today);
    } else {
      await saveOffice(transaction, clock.now(), member, { role, endsOn });
    }
    await assertRemainingAdmin(transaction, clock.now(), associationId);

    const action = role === 'resident' ? 'role_revoked' : (`${role}_role_granted` as const);
    await recordAuditEvent(transaction, clock, actor, action, { membershipId, name });
    await publishOfficeChange(transaction, member);
  });
}

export async function appointOfficer(
  dependencies: Dependencies,
  actor: MemberActor,
  { email, ...term }: ParsedInput<typeof appointOfficerEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  const { associationId } = actor;
  assertFutureEnd(term.endsOn, actor.today);
  await recordAttempt(dependencies, APPOINTMENTS_PER_ASSOCIATION, associationId);
  await database.transaction().execute(async (transaction) => {
    const holder = {
      associationId,
      userId: await findOrCreateUser(transaction, clock, email),
      isPending: true,
    };
    await lockOffices(transaction, associationId);
    const membershipId = await assignOffice(transaction, clock.now(), holder, term);
    await assertRemainingAdmin(transaction, clock.now(), associationId);

    await sendNotifications(transaction, dependencies, [
      {
        associationId,
        recipients: { membershipIds: [membershipId] },
        category: 'account',
        path: meLink.buildPath({}),
        sendsMail: true,
        getText: (language) => membershipsTranslations[language].formatAppointment(email),
      },
    ]);
    await announceRoleChange(transaction, dependencies, associationId, {
      membershipId,
      name: email,
      role: term.role,
      excludedUserId: holder.userId,
    });
    await recordAuditEvent(transaction, clock, actor, `${term.role}_role_granted`, {
      membershipId,
      name: email,
    });
    await publishOfficeChange(transaction, holder);
  });
}

/** Deletes the offices whose end date has come. Their permissions end by date, also without this job. */
export async function endExpiredOffices(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const localDate = selectLocalDate(clock.now());
  const expiredOffices = database
    .selectFrom('roleAssignments')
    .innerJoin('associations', 'associations.id', 'roleAssignments.associationId')
    .select(['associationId', 'userId', localDate.as('today')])
    .where('endsOn', '<=', localDate);

  await processSequentially(await expiredOffices.execute(), ({ associationId }) =>
    database.transaction().execute(async (transaction) => {
      await blockMemberWrites(transaction, associationId);
      await lockOffices(transaction, associationId);
      // An admin may have extended an office since the first read.
      const { rows: holders } = await transaction.executeQuery(
        expiredOffices.where('associationId', '=', associationId),
      );
      for (const holder of holders) {
        await endOffice(transaction, dependencies, holder, holder.today);
        await publishOfficeChange(transaction, holder);
      }
    }),
  );
}
