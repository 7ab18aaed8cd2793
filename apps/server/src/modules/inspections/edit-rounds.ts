import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@brf/contract/errors';
import {
  type createRoundEndpoint,
  type updateRoundEndpoint,
  type WindowFields,
} from '@brf/contract/modules/inspections';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { reviseDeliveries } from '../../core/delivery/deliver-notices.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { assertSameContent, assertVersion } from '../../infrastructure/write-conflicts.ts';
import { endInspectorLinks, enqueueInspectorMail } from './inspector/links.ts';
import { createQuestionNotice, hasRequest } from './notices.ts';
import { getRoundSummary, listWindows } from './read-rounds.ts';
import {
  assertRoundOpen,
  lockRound,
  recordRoundChange,
  type RoundDay,
  type RoundRow,
} from './rounds.ts';
import { selectVisits } from './visits.ts';
import { saveWindows } from './windows.ts';

/** Returns the windows in a form that can be compared. */
function normaliseWindows(windows: WindowFields[]): WindowFields[] {
  return windows
    .map(({ entranceId, date, startTime, endTime }) => ({ entranceId, date, startTime, endTime }))
    .toSorted((first, second) => first.entranceId.localeCompare(second.entranceId));
}

async function lockRoundWithWindows(
  transaction: Transaction,
  actor: MemberActor,
  roundId: string,
): Promise<RoundRow & { windows: WindowFields[] }> {
  const round = await lockRound(transaction, actor.associationId, roundId);
  return { ...round, windows: normaliseWindows(await listWindows(transaction, roundId)) };
}

export function createRound(
  dependencies: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof createRoundEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  const { windows, ...fields } = input;
  const { associationId, today } = actor;
  return database.transaction().execute(async (transaction) => {
    if (fields.previousRoundId !== null) {
      await getRoundSummary(transaction, associationId, fields.previousRoundId);
    }
    const round = await transaction
      .insertInto('inspectionRounds')
      .values({ ...fields, associationId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (round === undefined) {
      const storedRound = await lockRoundWithWindows(transaction, actor, fields.id);
      if (storedRound.status === 'cancelled') {
        throw new ApiError('NO_LONGER_ACTIVE', { id: fields.id });
      }
      assertSameContent(storedRound, { ...fields, windows: normaliseWindows(windows) });
      return;
    }
    await saveWindows(
      transaction,
      dependencies,
      { associationId, today, roundId: round.id },
      input,
    );
    await enqueueInspectorMail(transaction, dependencies, round);
    await recordRoundChange(transaction, clock, actor, 'inspection_round_saved', round.title);
  });
}

/** Puts the round's current text in the questions that are not delivered yet. */
async function reviseWaitingQuestions(transaction: Transaction, day: RoundDay): Promise<void> {
  const visits = await selectVisits(transaction, day)
    .where((builder) => builder.and({ roundId: day.roundId, canAnswer: true }))
    .where('answer', 'is', null)
    .where(
      'requestId',
      'in',
      transaction
        .selectFrom('deliveries')
        .select('sourceId')
        .where((builder) => builder.and({ associationId: day.associationId, status: 'pending' })),
    )
    .execute();
  for (const visit of visits.filter(hasRequest)) {
    const notice = createQuestionNotice(visit, 'first');
    await reviseDeliveries(transaction, notice, notice);
  }
}

export function updateRound(
  dependencies: Dependencies,
  actor: MemberActor,
  { roundId, version, windows: inputWindows, ...fields }: ParsedInput<typeof updateRoundEndpoint>,
): Promise<void> {
  const windows = normaliseWindows(inputWindows);
  const day = { associationId: actor.associationId, today: actor.today, roundId };
  return dependencies.database.transaction().execute(async (transaction) => {
    const round = await lockRoundWithWindows(transaction, actor, roundId);
    assertRoundOpen(round.status);
    assertVersion(round, { ...fields, windows, version });
    await transaction
      .updateTable('inspectionRounds')
      .set({ ...fields, version: round.version + 1 })
      .where('id', '=', roundId)
      .execute();
    if (fields.title !== round.title || fields.instructions !== round.instructions) {
      await reviseWaitingQuestions(transaction, day);
    }
    await saveWindows(transaction, dependencies, day, { ...round, windows });

    const hasNewInspector = fields.inspectorEmail !== round.inspectorEmail;
    if (hasNewInspector) {
      await endInspectorLinks(transaction, roundId);
    }
    const hasNewWindows = !isDeepStrictEqual(windows, round.windows);
    if (hasNewInspector || hasNewWindows || round.linkStatus === 'pending') {
      await enqueueInspectorMail(transaction, dependencies, { ...round, ...fields });
    }
    await recordRoundChange(
      transaction,
      dependencies.clock,
      actor,
      'inspection_round_saved',
      fields.title,
    );
  });
}
