import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/** Prefers a port below the ephemeral range, which no outgoing connection can take before it is used. */
export function findFreePort() {
  return getPort({ host: '127.0.0.1', port: randomInt(11_000, 32_000) });
}
