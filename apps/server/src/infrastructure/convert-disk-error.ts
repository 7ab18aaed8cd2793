import { ApiError } from '@brf/contract/errors';

function isDiskFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    (error.code === 'ENOSPC' || error.code === 'EDQUOT')
  );
}

/** Returns STORAGE_FULL if `cause` reports a full disk, otherwise `cause`. */
export function convertDiskError(cause: unknown): unknown {
  return isDiskFullError(cause) ? new ApiError('STORAGE_FULL', {}, { cause }) : cause;
}
