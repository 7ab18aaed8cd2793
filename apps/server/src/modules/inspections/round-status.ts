import { ApiError } from '@brf/contract/errors';
import type { setRoundFinishedEndpoint } from '@brf/contract/modules/inspections';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { NotNull } from 'kysely';
import { deleteDeliveriesOfSources, replaceNotices } from '../../core/delivery/deliver-notices.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { listExpectedVisits, withdrawRequests } from './ask-households.ts';
import { endInspectorLinks, enqueueInspectorMail } from './inspector/links.ts';
import { createResultNotice, hasRequest } from './notices.ts';
import {
  assertRoundOpen,
  lockRound,
  recordRoundChange,
  type RoundDay,
  type RoundRow,
} from './rounds.ts';
import { selectVisits } from './visits.ts';

async function saveStatus(
  transaction: Transaction,
  roundId: string,
  status: RoundRow['status'],
): Promise<void> {
  await transaction
    .updateTable('inspectionRounds')
    .set({ status })
    .where('id', '=', roundId)
    .execute();
}

/** Sends the results that are new or have changed since the round was last finished. */
async function sendResults(
  transaction: Transaction,
  dependencies: Dependencies,
  day: RoundDay,
): Promise<void> {
  const visits = await selectVisits(transaction, day)
    .where((builder) => builder.and({ roundId: day.roundId, isResultSent: false }))
    .where('result', 'is not', null)
    .where('resultHouseholdId', 'is not', null)
    .$narrowType<{ result: NotNull; resultHouseholdId: NotNull }>()
    .execute();
  await replaceNotices(
    transaction,
    dependencies,
    day.associationId,
    visits.map(createResultNotice),
  );
  await transaction
    .updateTable('inspectionVisits')
    .set({ isResultSent: true })
    .where('roundId', '=', day.roundId)
    .execute();
}

async function finishRound(
  transaction: Transaction,
  dependencies: Dependencies,
  day: RoundDay,
): Promise<void> {
  const visits = await selectVisits(transaction, day).where('roundId', '=', day.roundId).execute();
  if (visits.some(({ canAnswer, date }) => canAnswer && date > day.today)) {
    throw new ApiError('INSPECTION_VISITS_REMAIN', { roundId: day.roundId });
  }
  await saveStatus(transaction, day.roundId, 'finished');
  await endInspectorLinks(transaction, day.roundId);
  // A question that was never delivered is outdated. The notice of a recorded answer is not.
  const unansweredVisits = visits.filter(hasRequest).filter(({ answer }) => answer === null);
  await deleteDeliveriesOfSources(
    transaction,
    day.associationId,
    unansweredVisits.map(({ requestId }) => requestId),
  );
  await sendResults(transaction, dependencies, day);
}

export function setRoundFinished(
  dependencies: Dependencies,
  actor: MemberActor,
  { roundId, isFinished }: ParsedInput<typeof setRoundFinishedEndpoint>,
): Promise<void> {
  const { associationId, today } = actor;
  return dependencies.database.transaction().execute(async (transaction) => {
    const round = await lockRound(transaction, associationId, roundId);
    if (round.status === 'cancelled') {
      throw new ApiError('INSPECTION_ROUND_CLOSED', { status: round.status });
    }
    if (isFinished === (round.status === 'finished')) {
      return;
    }
    if (isFinished) {
      await finishRound(transaction, dependencies, { associationId, today, roundId });
    } else {
      await saveStatus(transaction, roundId, 'open');
      await enqueueInspectorMail(transaction, dependencies, round);
    }
    const action = isFinished ? 'inspection_round_finished' : 'inspection_round_reopened';
    await recordRoundChange(transaction, dependencies.clock, actor, action, round.title);
  });
}

export function cancelRound(
  dependencies: Dependencies,
  actor: MemberActor,
  roundId: string,
): Promise<void> {
  const day = { associationId: actor.associationId, today: actor.today, roundId };
  return dependencies.database.transaction().execute(async (transaction) => {
    const round = await lockRound(transaction, actor.associationId, roundId);
    if (round.status === 'cancelled') {
      return;
    }
    assertRoundOpen(round.status);
    await withdrawRequests(
      transaction,
      dependencies,
      day,
      await listExpectedVisits(transaction, day),
    );
    await sendResults(transaction, dependencies, day);
    await saveStatus(transaction, roundId, 'cancelled');
    await enqueueInspectorMail(transaction, dependencies, round);
    await endInspectorLinks(transaction, roundId);
    await recordRoundChange(
      transaction,
      dependencies.clock,
      actor,
      'inspection_round_cancelled',
      round.title,
    );
  });
}
