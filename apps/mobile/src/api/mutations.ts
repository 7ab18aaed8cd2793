import type {
  BaseEndpoint,
  DownloadEndpoint,
  EndpointInput,
  EndpointOutput,
  JsonEndpoint,
  UploadEndpoint,
} from '@brf/contract/protocol/endpoint';
import { useQueryClient } from '@tanstack/react-query';
import type { LocalFile } from '../device/files.ts';
import { useApiClient } from './api-context.tsx';
import { refetchChanges } from './queries.ts';

/** Returns a function that awaits a request, then refetches the topics that the endpoint changes. */
function useRefetchAfter(
  endpoint: BaseEndpoint,
): <Result>(request: Promise<Result>) => Promise<Result> {
  const queryClient = useQueryClient();
  return async (request) => {
    const result = await request;
    await refetchChanges(
      queryClient,
      (endpoint.topics ?? []).map((topic) => ({ topic })),
    );
    return result;
  };
}

/** Returns a function that sends one request. It is never retried, queued or stored. */
export function useEndpointMutation<E extends JsonEndpoint>(
  endpoint: E,
): (input: EndpointInput<E>) => Promise<EndpointOutput<E>> {
  const apiClient = useApiClient();
  const refetchAfter = useRefetchAfter(endpoint);
  return (input) => refetchAfter(apiClient.callEndpoint(endpoint, input));
}

export interface UploadFunction<Input, Output> {
  (input: Input, file: LocalFile, onProgress?: (fraction: number) => void): Promise<Output>;
  endpoint: UploadEndpoint;
}

export function useEndpointUpload<E extends UploadEndpoint>(
  endpoint: E,
): UploadFunction<EndpointInput<E>, EndpointOutput<E>> {
  const apiClient = useApiClient();
  const refetchAfter = useRefetchAfter(endpoint);
  return Object.assign(
    (input: EndpointInput<E>, file: LocalFile, onProgress?: (fraction: number) => void) =>
      refetchAfter(apiClient.uploadFile(endpoint, input, file, onProgress)),
    { endpoint },
  );
}

export function useEndpointDownload<E extends DownloadEndpoint>(
  endpoint: E,
): (input: EndpointInput<E>, fileName: string) => Promise<LocalFile> {
  const apiClient = useApiClient();
  const refetchAfter = useRefetchAfter(endpoint);
  return (input, fileName) => refetchAfter(apiClient.downloadFile(endpoint, input, fileName));
}
