import { ApiError } from '@brf/contract/errors';
import { isPermission } from '@brf/contract/protocol/access';
import type { DownloadEndpoint, UploadEndpoint } from '@brf/contract/protocol/endpoint';
import { type DownloadRoute, type Router } from '../../infrastructure/http/router.ts';

interface RouteReference {
  method: string;
  path: string;
}

function isSameRoute(endpoint: RouteReference, { method, path }: RouteReference): boolean {
  return endpoint.method === method && endpoint.path === path;
}

/** Only an upload that needs a permission qualifies, so that a resident cannot bypass the storage limit. */
export function findImportEndpoint(
  router: Router,
  reference: RouteReference,
): UploadEndpoint | undefined {
  return router.endpoints
    .filter((endpoint) => 'maxUploadBytes' in endpoint)
    .find((endpoint) => isSameRoute(endpoint, reference) && isPermission(endpoint.access));
}

export function getDownloadRoute(router: Router, { method, path }: RouteReference): DownloadRoute {
  const route = router.downloadRoutes.find(({ endpoint }) =>
    isSameRoute(endpoint, { method, path }),
  );
  if (route === undefined) {
    throw new ApiError('ROUTE_NOT_FOUND', { method, path });
  }
  return route;
}

export function getFileEndpoint(
  router: Router,
  reference: RouteReference,
): UploadEndpoint | DownloadEndpoint {
  return findImportEndpoint(router, reference) ?? getDownloadRoute(router, reference).endpoint;
}

export function parseInputJson(inputJson: string): unknown {
  try {
    return JSON.parse(inputJson);
  } catch (cause) {
    throw new ApiError('INVALID_INPUT', { issues: ['inputJson: Invalid JSON'] }, { cause });
  }
}
