import type { LockGateway } from './lock-gateway.ts';

export function createHttpLockGateway(_options: { url: string; token: string }): LockGateway {
  return {};
}
