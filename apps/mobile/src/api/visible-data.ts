import { ApiError } from '@brf/contract/errors';

/** Returns cached data after a network or server failure, but not after a 4xx error such as NOT_FOUND. */
export function getVisibleData<Data>({
  data,
  error,
}: {
  data: Data | undefined;
  error: Error | null;
}): Data | undefined {
  return error instanceof ApiError && error.status < 500 ? undefined : data;
}
