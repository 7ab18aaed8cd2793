import { ApiError, hasErrorCode } from '@brf/contract/errors';
import type { Dependencies } from '../../../dependencies.ts';
import type { LockVendor } from '../../../integrations/lock-vendor/lock-vendor.ts';

/** A missing vendor or a failed `operation` becomes `LOCK_VENDOR_UNAVAILABLE`. */
export async function callLockVendor<Result>(
  { lockVendor, logger }: Dependencies,
  operation: (vendor: LockVendor) => Promise<Result>,
): Promise<Result> {
  if (lockVendor === null) {
    throw new ApiError('LOCK_VENDOR_UNAVAILABLE');
  }
  try {
    return await operation(lockVendor);
  } catch (error) {
    logger.warn({ err: error }, 'A call to the lock vendor failed');
    throw new ApiError('LOCK_VENDOR_UNAVAILABLE');
  }
}

/** For a caller that continues without the vendor. `callLockVendor` has logged the failure. */
export function ignoreVendorFailure(error: unknown): null {
  if (hasErrorCode(error, 'LOCK_VENDOR_UNAVAILABLE')) {
    return null;
  }
  throw error;
}
