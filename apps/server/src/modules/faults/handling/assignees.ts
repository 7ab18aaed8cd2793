import {
  deduplicateHandlers,
  selectHandlers,
  type CaseHandler,
} from '../../../core/timelines/case-handlers.ts';
import { selectParticipantName } from '../../../core/timelines/participant-name.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';

export async function listAssignees(
  database: Database,
  actor: MemberActor,
): Promise<CaseHandler[]> {
  const handlers = await selectHandlers(database, actor, 'handle_faults')
    .clearSelect()
    .select(['memberships.id', 'userId', selectParticipantName('memberships.id').as('name')])
    .orderBy('name')
    .orderBy('memberships.createdAt', 'desc')
    .execute();
  return deduplicateHandlers(handlers);
}
