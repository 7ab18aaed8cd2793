import { ApiError } from '@brf/contract/errors';

/** Cached data outlives a network or server failure, but not a refusal such as NOT_FOUND. */
export function getVisibleData<Data>({
  data,
  error,
}: {
  data: Data | undefined;
  error: Error | null;
}): Data | undefined {
  return error instanceof ApiError && error.status < 500 ? undefined : data;
}
