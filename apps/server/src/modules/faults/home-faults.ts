import { OPEN_FAULT_STATUSES, type homeFaultsSchema } from '@brf/contract/modules/faults';
import { hasAccess } from '@brf/contract/protocol/access';
import type { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { isOwnFault, selectFaults, type FaultRow } from './read-faults.ts';

const HOME_FAULT_COUNT = 3;
const HOME_QUEUE_LENGTH = 10;

function listQueueStart(database: Database, actor: MemberActor): Promise<FaultRow[]> {
  return selectFaults(database, actor)
    .where('status', 'in', OPEN_FAULT_STATUSES)
    .orderBy('isUrgent', 'desc')
    .orderBy((builder) => builder('assigneeMembershipId', 'is distinct from', actor.membershipId))
    .orderBy('createdAt')
    .limit(HOME_QUEUE_LENGTH)
    .execute();
}

export async function getHomeFaults(
  { database }: Dependencies,
  actor: MemberActor,
): Promise<z.input<typeof homeFaultsSchema>> {
  if (!actor.enabledModules.includes('faults')) {
    return null;
  }
  const openFaults = await selectFaults(database, actor)
    .where((builder) =>
      builder('assigneeMembershipId', '=', actor.membershipId).or(isOwnFault(actor)),
    )
    .where('status', 'in', OPEN_FAULT_STATUSES)
    .orderBy('updatedAt', 'desc')
    .limit(HOME_FAULT_COUNT)
    .execute();

  // An officer finds the queue under the Board tab.
  const hasQueueOnHome = hasAccess('handle_faults', actor) && !hasAccess('open_board_area', actor);
  const queue = hasQueueOnHome ? await listQueueStart(database, actor) : null;
  return { openFaults, queue };
}
