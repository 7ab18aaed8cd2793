import { randomUUID } from 'node:crypto';
import { householdLink } from '@brf/contract/core/households';
import { ApiError } from '@brf/contract/errors';
import { hasRequiredReason } from '@brf/contract/modules/applications';
import type { decideApartmentTransferEndpoint } from '@brf/contract/modules/applications/apartment-transfers';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { blockMemberWrites } from '../../core/accounts/member-writes.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { deliverNotices } from '../../core/delivery/deliver-notices.ts';
import { getApartmentRow } from '../../core/households/apartments/apartments.ts';
import { lockApartments } from '../../core/households/apartments/save-apartments.ts';
import { replaceOwners } from '../../core/registers/replace-owners.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { createMembershipLetter } from '../../modules/applications/apartment-transfers/membership-letter.ts';
import {
  getApartmentTransferRow,
  type ApartmentTransferRow,
} from '../../modules/applications/apartment-transfers/read-transfers.ts';
import { getExpectedTransferFee } from '../../modules/applications/apartment-transfers/transfer-fee.ts';
import {
  markTransferCancelled,
  saveApprovalResult,
  saveTransferStatus,
} from '../../modules/applications/apartment-transfers/transfer-status.ts';
import { applicationsTranslations } from '../../modules/applications/translations.ts';
import { revertMoveOut } from '../move-out/change-move-out.ts';
import { findLeavingHousehold, replaceHousehold } from '../move-out/schedule-move-out.ts';

async function lockApartmentTransfer(
  transaction: Transaction,
  actor: MemberActor,
  transferId: string,
): Promise<ApartmentTransferRow> {
  await blockMemberWrites(transaction, actor.associationId);
  await lockApartments(transaction, actor.associationId);
  const transfer = await getApartmentTransferRow(transaction, actor, transferId);
  if (!transfer.canDecide) {
    throw new ApiError('CASE_IS_OWN', { transferId });
  }
  return transfer;
}

/** Returns the buyers' household. A move-out that is already registered for the takeover date is kept. */
async function scheduleTakeover(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  { apartmentId, takeoverDate }: ApartmentTransferRow,
): Promise<string> {
  const apartment = await getApartmentRow(transaction, actor, apartmentId);
  const leavingHousehold = await findLeavingHousehold(transaction, apartmentId);
  if (leavingHousehold?.endsOn === takeoverDate) {
    return apartment.householdId;
  }
  const id = randomUUID();
  await replaceHousehold(transaction, dependencies, actor, apartment, {
    id,
    apartmentId,
    moveOutDate: takeoverDate,
  });
  return id;
}

async function completeApproval(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  transfer: ApartmentTransferRow,
): Promise<void> {
  const { id, associationId, kind, takeoverDate, owners } = transfer;
  const isSale = kind === 'sale';
  const householdId = isSale
    ? await scheduleTakeover(transaction, dependencies, actor, transfer)
    : transfer.householdId;
  const ownerChange = await replaceOwners(
    transaction,
    { associationId, householdId },
    isSale ? null : takeoverDate,
    owners,
  );
  const fee = await getExpectedTransferFee(transaction, actor, transfer);
  await saveApprovalResult(transaction, actor, id, {
    ...ownerChange,
    buyerHouseholdId: isSale ? householdId : null,
    feeOre: fee.amountOre,
    feeHouseholdId: fee.isOnSeller ? transfer.householdId : householdId,
  });

  const approvedTransfer = await getApartmentTransferRow(transaction, actor, id);
  await deliverNotices(transaction, dependencies, [
    {
      associationId,
      sourceId: id,
      addressees: { householdIds: [householdId], to: 'residents' },
      permission: 'manage_content',
      category: 'account',
      path: householdLink.buildPath({}),
      getText: (language) => ({
        title: applicationsTranslations[language].membership,
        body: applicationsTranslations[language].membershipApproved,
      }),
      letter: createMembershipLetter(approvedTransfer, 'sv'),
      attachmentIds: [],
      attachesLetter: true,
    },
  ]);
}

export async function decideApartmentTransfer(
  dependencies: Dependencies,
  actor: MemberActor,
  { transferId, version, ...decision }: ParsedInput<typeof decideApartmentTransferEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const transfer = await lockApartmentTransfer(transaction, actor, transferId);
    if (!hasRequiredReason(decision)) {
      throw new ApiError('INVALID_INPUT', { decisionText: decision.decisionText });
    }
    if (transfer.status === decision.status && transfer.decisionText === decision.decisionText) {
      return;
    }
    if (version !== transfer.version) {
      throw new ApiError('EDIT_CONFLICT', { version, storedVersion: transfer.version });
    }
    // The status comes first, because a move-out that takes effect at once cancels a pending transfer.
    await saveTransferStatus(transaction, actor, transfer, { ...decision, decidedOn: actor.today });
    if (decision.status === 'approved') {
      await completeApproval(transaction, dependencies, actor, transfer);
    }
    await recordAuditEvent(
      transaction,
      clock,
      actor,
      'apartment_transfer_decided',
      transfer.apartmentNumber,
    );
  });
}

export async function cancelApartmentTransfer(
  dependencies: Dependencies,
  actor: MemberActor,
  transferId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const transfer = await lockApartmentTransfer(transaction, actor, transferId);
    const { status, kind, takeoverDate, apartmentId, apartmentNumber } = transfer;
    if (status === 'cancelled') {
      return;
    }
    if (status === 'approved' && takeoverDate <= actor.today) {
      throw new ApiError('APARTMENT_TRANSFER_STATUS_CONFLICT', { transferId, status });
    }
    if (status === 'approved' && kind === 'sale') {
      // The module's `endHousehold` step then cancels the transfer.
      await revertMoveOut(transaction, dependencies, actor, apartmentId);
    } else {
      await markTransferCancelled(transaction, clock, actor, transfer);
    }
    await recordAuditEvent(
      transaction,
      clock,
      actor,
      'apartment_transfer_cancelled',
      apartmentNumber,
    );
  });
}
