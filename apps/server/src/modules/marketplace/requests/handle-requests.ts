import { ApiError } from '@brf/contract/errors';
import {
  isLoanCancellable,
  isRequestWithdrawable,
} from '@brf/contract/modules/marketplace/requests';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import { hasBlockBetween } from '../../../core/user-blocks/block-conditions.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { changeListingStatus } from '../listings/listing-status.ts';
import { createListingNotification } from '../notifications.ts';
import { getLoanReminderTime } from './loan-reminders.ts';
import {
  createRequestConflictError,
  declinePendingRequests,
  getRequestForUpdate,
  notifyRequester,
  updateRequest,
  type LockedRequest,
} from './request-status.ts';

/** The other requests for a loan stay pending, so that the owner can approve one after the return. */
export async function approveListingRequest(
  dependencies: Dependencies,
  actor: MemberActor,
  requestId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const { request, listing } = await getRequestForUpdate(transaction, actor, requestId, 'owner');
    const { status, endsOn } = request;
    if (status === 'approved') {
      return;
    }
    const isLoan = endsOn !== null;
    if (isLoan && endsOn < actor.today) {
      throw new ApiError('LOAN_DATES_INVALID', { endsOn, lendUntil: listing.lendUntil });
    }

    const remindAt = isLoan ? getLoanReminderTime(endsOn, actor.timeZone, clock.now()) : null;
    await updateRequest(transaction, request, { status: 'approved', remindAt });
    await changeListingStatus(transaction, listing.id, {
      from: 'active',
      to: isLoan ? 'lent' : 'given',
    });
    if (!isLoan) {
      await declinePendingRequests(transaction, dependencies, listing, 'givenToAnother');
    }
    await notifyRequester(transaction, dependencies, { request, listing }, 'requestApproved');
  });
}

export async function declineListingRequest(
  dependencies: Dependencies,
  actor: MemberActor,
  requestId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const { request, listing } = await getRequestForUpdate(transaction, actor, requestId, 'owner');
    if (request.status === 'declined') {
      return;
    }

    await updateRequest(transaction, request, { status: 'declined' });
    await notifyRequester(transaction, dependencies, { request, listing }, 'requestDeclined');
  });
}

export async function withdrawLockedRequest(
  transaction: Transaction,
  { request, listing }: LockedRequest,
): Promise<void> {
  await updateRequest(transaction, request, { status: 'withdrawn' });
  if (request.status === 'approved') {
    await changeListingStatus(transaction, listing.id, { from: 'lent', to: 'active' });
  }
}

export async function withdrawListingRequest(
  dependencies: Dependencies,
  actor: MemberActor,
  requestId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const { request, listing } = await getRequestForUpdate(
      transaction,
      actor,
      requestId,
      'requester',
    );
    if (request.status === 'withdrawn') {
      return;
    }
    if (!isRequestWithdrawable(request, actor.today)) {
      throw createRequestConflictError(request);
    }

    await withdrawLockedRequest(transaction, { request, listing });
    if (!(await hasBlockBetween(transaction, actor.userId, request.ownerMembershipId))) {
      await sendNotifications(transaction, dependencies, [
        createListingNotification(listing, 'requestWithdrawn', [request.ownerMembershipId]),
      ]);
    }
  });
}

export async function cancelLockedLoan(
  transaction: Transaction,
  dependencies: Dependencies,
  { request, listing }: LockedRequest,
): Promise<void> {
  await updateRequest(transaction, request, { status: 'cancelled' });
  await changeListingStatus(transaction, listing.id, { from: 'lent', to: 'active' });
  await notifyRequester(transaction, dependencies, { request, listing }, 'loanCancelled');
}

export async function cancelLoan(
  dependencies: Dependencies,
  actor: MemberActor,
  requestId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const { request, listing } = await getRequestForUpdate(transaction, actor, requestId, 'owner');
    if (request.status === 'cancelled') {
      return;
    }
    if (!isLoanCancellable(request, actor.today)) {
      throw createRequestConflictError(request);
    }
    await cancelLockedLoan(transaction, dependencies, { request, listing });
  });
}

export async function markLoanReturned(
  dependencies: Dependencies,
  actor: MemberActor,
  requestId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const { request, listing } = await getRequestForUpdate(transaction, actor, requestId, 'owner');
    if (request.status === 'returned') {
      return;
    }
    if (listing.type !== 'lend') {
      throw createRequestConflictError(request);
    }

    await updateRequest(transaction, request, { status: 'returned' });
    await changeListingStatus(transaction, listing.id, { from: 'lent', to: 'active' });
    await notifyRequester(transaction, dependencies, { request, listing }, 'loanReturned');
  });
}
