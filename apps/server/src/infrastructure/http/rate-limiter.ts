import { ApiError } from '@brf/contract/errors';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

/** Counts one request for `key`, or throws TOO_MANY_REQUESTS. */
export type CountRequest = (key: string) => Promise<void>;

export function createRateLimiter(maxRequestsPerMinute: number): CountRequest {
  const limiter = new RateLimiterMemory({ points: maxRequestsPerMinute, duration: 60 });
  return async (key) => {
    try {
      await limiter.consume(key);
    } catch (rejection) {
      throw rejection instanceof RateLimiterRes
        ? new ApiError('TOO_MANY_REQUESTS', {
            retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
          })
        : rejection;
    }
  };
}
