import {
  faultCategorySchema,
  OPEN_FAULT_STATUSES,
  type listFaultQueueEndpoint,
} from '@brf/contract/modules/faults';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import { sql } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import { matchSearch } from '../../../infrastructure/database/search.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { getFault, selectFaults, type FaultRow } from '../read-faults.ts';
import { faultsTranslations } from '../translations.ts';

/** Each category's name in both languages. */
const CATEGORY_NAMES_JSON = JSON.stringify(
  Object.fromEntries(
    faultCategorySchema.options.map((category) => [
      category,
      `${faultsTranslations.sv.categories[category]} ${faultsTranslations.en.categories[category]}`,
    ]),
  ),
);

export async function listFaultQueue(
  { database }: Dependencies,
  actor: MemberActor,
  { status, assignee, search, excludedFaultId, cursor }: ParsedInput<typeof listFaultQueueEndpoint>,
): Promise<Page<FaultRow>> {
  if (excludedFaultId !== undefined) {
    await getFault(database, actor, excludedFaultId);
  }
  const faults = selectFaults(database, actor)
    .select(sql<string>`${CATEGORY_NAMES_JSON}::jsonb ->> category::text`.as('categoryNames'))
    .where('status', 'in', status === 'open' ? OPEN_FAULT_STATUSES : [status])
    .where('id', 'is distinct from', excludedFaultId ?? null)
    .$if(assignee === 'own', (query) =>
      query.where('assigneeMembershipId', '=', actor.membershipId),
    )
    .$if(assignee === 'unassigned', (query) => query.where('assigneeMembershipId', 'is', null));
  const matches = database
    .selectFrom(faults.as('queue'))
    .selectAll()
    .where((builder) =>
      matchSearch(
        builder,
        [
          'description',
          'locationDetail',
          'categoryNames',
          'callerName',
          'apartmentNumber',
          'streetAddress',
          'reporterName',
        ],
        search,
      ),
    );
  return fetchPage(matches, {
    orderBy: ['isUrgent', 'createdAt', 'id'],
    direction: 'desc',
    cursor,
  });
}
