import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { listBoardTasksEndpoint } from '@brf/contract/workflows/board';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';

/** The tab's badge and its screen share this query. A member without an office never sends it. */
export function useBoardTasks(): UseQueryResult<EndpointOutput<typeof listBoardTasksEndpoint>> {
  return useEndpointQuery(listBoardTasksEndpoint, {}, { enabled: useHasAccess('open_board_area') });
}
