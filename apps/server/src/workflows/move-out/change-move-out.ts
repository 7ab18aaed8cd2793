import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { changeMoveOutDateEndpoint } from '@brf/contract/workflows/move-out';
import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { getApartmentRow } from '../../core/households/apartments/apartments.ts';
import { lockApartments } from '../../core/households/apartments/save-apartments.ts';
import { cancelSuccessor, saveTakeoverDate } from '../../core/households/household-succession.ts';
import { notifyHousehold } from '../../core/households/notify-household.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { transferMonthlyFees } from '../../modules/fees/end-household.ts';
import { completeMoveOut, endHousehold } from './complete-move-out.ts';
import { findLeavingHousehold } from './schedule-move-out.ts';
import { moveOutTranslations } from './translations.ts';

interface ScheduledMoveOut {
  sellerId: string;
  buyerId: string;
  apartmentNumber: string;
  date: string;
  sellerStartsOn: string;
}

async function lockScheduledMoveOut(
  transaction: Transaction,
  actor: MemberActor,
  apartmentId: string,
): Promise<ScheduledMoveOut> {
  await blockMemberWrites(transaction, actor.associationId);
  await lockApartments(transaction, actor.associationId);
  const { householdId: buyerId, apartmentNumber } = await getApartmentRow(
    transaction,
    actor,
    apartmentId,
  );
  const seller = await findLeavingHousehold(transaction, apartmentId);
  if (seller === undefined || seller.endsOn <= actor.today) {
    throw new ApiError('MOVE_OUT_NOT_SCHEDULED', { apartmentId });
  }
  return {
    sellerId: seller.id,
    buyerId,
    apartmentNumber,
    date: seller.endsOn,
    sellerStartsOn: seller.startsOn,
  };
}

export async function changeMoveOutDate(
  dependencies: Dependencies,
  actor: MemberActor,
  { apartmentId, moveOutDate }: ParsedInput<typeof changeMoveOutDateEndpoint>,
): Promise<void> {
  const { associationId, today } = actor;
  await dependencies.database.transaction().execute(async (transaction) => {
    const { sellerId, buyerId, apartmentNumber, date, sellerStartsOn } = await lockScheduledMoveOut(
      transaction,
      actor,
      apartmentId,
    );
    if (moveOutDate < sellerStartsOn) {
      throw new ApiError('MOVE_OUT_DATE_INVALID', { moveInDate: sellerStartsOn });
    }
    if (moveOutDate === date) {
      return;
    }

    for (const householdId of [sellerId, buyerId]) {
      await notifyHousehold(
        transaction,
        dependencies,
        { associationId, householdId },
        {
          getText: (language) =>
            moveOutTranslations[language].formatDateChanged(formatDate(moveOutDate, language)),
        },
      );
    }
    await saveTakeoverDate(transaction, sellerId, buyerId, moveOutDate);
    await transferMonthlyFees(transaction, dependencies, actor, buyerId, date);
    await transferMonthlyFees(transaction, dependencies, actor, sellerId, moveOutDate);
    await completeMoveOut(transaction, dependencies, sellerId, today);

    await recordAuditEvent(
      transaction,
      dependencies.clock,
      actor,
      'move_out_date_changed',
      `${apartmentNumber}, ${formatDate(moveOutDate, actor.language)}`,
    );
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'apartments' });
  });
}

export async function revertMoveOut(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  apartmentId: string,
): Promise<void> {
  const { associationId, today } = actor;
  const { sellerId, buyerId, apartmentNumber, date } = await lockScheduledMoveOut(
    transaction,
    actor,
    apartmentId,
  );
  await notifyHousehold(
    transaction,
    dependencies,
    { associationId, householdId: sellerId },
    { getText: (language) => moveOutTranslations[language].undone },
  );
  await notifyHousehold(
    transaction,
    dependencies,
    { associationId, householdId: buyerId },
    { getText: (language) => moveOutTranslations[language].moveInCancelled },
  );

  await cancelSuccessor(transaction, sellerId, buyerId);
  await endHousehold(transaction, dependencies, {
    id: buyerId,
    associationId,
    successorId: sellerId,
    endsOn: date,
    today,
  });

  await recordAuditEvent(
    transaction,
    dependencies.clock,
    actor,
    'move_out_undone',
    apartmentNumber,
  );
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'apartments' });
}

export function undoMoveOut(
  dependencies: Dependencies,
  actor: MemberActor,
  apartmentId: string,
): Promise<void> {
  return dependencies.database
    .transaction()
    .execute((transaction) => revertMoveOut(transaction, dependencies, actor, apartmentId));
}
