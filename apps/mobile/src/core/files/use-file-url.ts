import type { DownloadEndpoint, EndpointInput } from '@brf/contract/protocol/endpoint';
import { useApiClient } from '../../api/api-context.tsx';

/** Returns a function that builds a file's URL for `AuthorisedImage`. */
export function useFileUrl<E extends DownloadEndpoint>(
  endpoint: E,
): (input: EndpointInput<E>) => string {
  const apiClient = useApiClient();
  return (input) => apiClient.getUrl(endpoint, input);
}
