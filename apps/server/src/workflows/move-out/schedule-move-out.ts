import { ApiError } from '@brf/contract/errors';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import type {
  previewMoveOutEndpoint,
  scheduleMoveOutEndpoint,
} from '@brf/contract/workflows/move-out';
import type { NotNull } from 'kysely';
import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { getApartmentRow, type ApartmentRow } from '../../core/households/apartments/apartments.ts';
import { lockApartments } from '../../core/households/apartments/save-apartments.ts';
import { createSuccessor } from '../../core/households/household-succession.ts';
import { getHousehold } from '../../core/households/household.ts';
import { issueInvite } from '../../core/households/invites/invites.ts';
import { notifyHousehold } from '../../core/households/notify-household.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { assertSameContent } from '../../infrastructure/write-conflicts.ts';
import { transferMonthlyFees } from '../../modules/fees/end-household.ts';
import { countPendingRecords } from '../count-pending-records.ts';
import { completeMoveOut } from './complete-move-out.ts';
import { moveOutTranslations } from './translations.ts';

type MoveOutInput = ParsedInput<typeof scheduleMoveOutEndpoint>;

export function findLeavingHousehold(
  database: Database,
  apartmentId: string,
): Promise<{ id: string; startsOn: string; endsOn: string } | undefined> {
  return database
    .selectFrom('households')
    .select(['id', 'startsOn', 'endsOn'])
    .where('apartmentId', '=', apartmentId)
    .where('sublessorId', 'is', null)
    .where('isMoveOutPending', '=', true)
    .$narrowType<{ endsOn: NotNull }>()
    .executeTakeFirst();
}

async function assertCanMoveOut(
  database: Database,
  { id, moveInDate }: ApartmentRow,
  moveOutDate: string,
): Promise<void> {
  if ((await findLeavingHousehold(database, id)) !== undefined) {
    throw new ApiError('MOVE_OUT_ALREADY_SCHEDULED', { apartmentId: id });
  }
  if (moveOutDate < moveInDate) {
    throw new ApiError('MOVE_OUT_DATE_INVALID', { moveInDate });
  }
}

export async function getMoveOut(
  { database }: Dependencies,
  actor: MemberActor,
  apartmentId: string,
): Promise<{ scheduledDate: string | null }> {
  await getApartmentRow(database, actor, apartmentId);
  const household = await findLeavingHousehold(database, apartmentId);
  return { scheduledDate: household?.endsOn ?? null };
}

export async function previewMoveOut(
  { database, clock }: Dependencies,
  actor: MemberActor,
  { apartmentId, moveOutDate }: ParsedInput<typeof previewMoveOutEndpoint>,
): Promise<EndpointResult<typeof previewMoveOutEndpoint>> {
  const now = clock.now();
  const apartment = await getApartmentRow(database, actor, apartmentId);
  await assertCanMoveOut(database, apartment, moveOutDate);

  const { householdId } = apartment;
  const { members } = await getHousehold(database, now, householdId);
  const counts = await countPendingRecords(database, {
    subject: 'household',
    now,
    householdId,
    endsOn: moveOutDate,
    timeZone: actor.timeZone,
  });
  return {
    memberNames: members.map(({ name }) => name),
    bookingCount: counts.booking ?? 0,
    listingCount: counts.listing ?? 0,
    orderCount: (counts.service_order ?? 0) + (counts.grocery_order ?? 0),
    tradeCount: counts.paid_sale ?? 0,
    openFeeCount: counts.open_fee ?? 0,
    paidFeeCount: counts.paid_fee ?? 0,
  };
}

/** The caller has blocked member writes and locked the apartments. */
export async function replaceHousehold(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  apartment: ApartmentRow,
  { id, apartmentId, moveOutDate }: MoveOutInput,
): Promise<void> {
  const { associationId } = actor;
  const { householdId, apartmentNumber } = apartment;
  await assertCanMoveOut(transaction, apartment, moveOutDate);

  await notifyHousehold(
    transaction,
    dependencies,
    { associationId, householdId },
    {
      getText: (language) =>
        moveOutTranslations[language].formatScheduled(formatDate(moveOutDate, language)),
    },
  );
  await createSuccessor(transaction, householdId, {
    id,
    associationId,
    apartmentId,
    startsOn: moveOutDate,
  });
  await transferMonthlyFees(transaction, dependencies, actor, householdId, moveOutDate);
  await completeMoveOut(transaction, dependencies, householdId, actor.today);
  await recordAuditEvent(
    transaction,
    dependencies.clock,
    actor,
    'move_out_scheduled',
    `${apartmentNumber}, ${formatDate(moveOutDate, actor.language)}`,
  );
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'apartments' });
}

async function isRepeatedMoveOut(
  database: Database,
  actor: MemberActor,
  { id, apartmentId, moveOutDate }: MoveOutInput,
): Promise<boolean> {
  const household = await database
    .selectFrom('households')
    .select(['associationId', 'apartmentId', 'startsOn as moveOutDate', 'isCancelled'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (household === undefined) {
    return false;
  }
  if (household.associationId !== actor.associationId) {
    throw new ApiError('NOT_FOUND', { id });
  }
  if (household.isCancelled) {
    throw new ApiError('NO_LONGER_ACTIVE', { id });
  }
  assertSameContent(household, { apartmentId, moveOutDate });
  return true;
}

/** `input.id` identifies both the next household and its invite, so a repeated request moves nobody else out. */
export async function scheduleMoveOut(
  dependencies: Dependencies,
  actor: MemberActor,
  input: MoveOutInput,
): Promise<EndpointResult<typeof scheduleMoveOutEndpoint>> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await blockMemberWrites(transaction, actor.associationId);
    await lockApartments(transaction, actor.associationId);
    const apartment = await getApartmentRow(transaction, actor, input.apartmentId);
    if (!(await isRepeatedMoveOut(transaction, actor, input))) {
      await replaceHousehold(transaction, dependencies, actor, apartment, input);
    }
    const invite = await issueInvite(transaction, dependencies, actor, {
      id: input.id,
      householdId: input.id,
      issuer: 'admin',
    });
    return { ...invite, apartmentNumber: apartment.apartmentNumber };
  });
}
