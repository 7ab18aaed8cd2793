import { LOCK_COMMAND_TIMEOUT_MS } from '@brf/contract/modules/locks';
import { z } from 'zod';
import type { LockGateway, ReportedState } from './lock-gateway.ts';

const responseBodySchema = z.object({ result: z.string(), state: z.string().nullish() });

async function readReportedState(response: Response): Promise<ReportedState> {
  try {
    const { result, state } = responseBodySchema.parse(await response.json());
    if (response.ok && result === 'ok' && (state === 'locked' || state === 'unlocked')) {
      return state;
    }
    return state === 'jammed' ? 'jammed' : 'unavailable';
  } catch (cause) {
    throw new Error(`The lock gateway returned status ${response.status} without a valid body`, {
      cause,
    });
  }
}

export function createHttpLockGateway({ url, token }: { url: string; token: string }): LockGateway {
  return {
    async sendCommand(command) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(command),
        // Following a redirect would send the command a second time.
        redirect: 'error',
        signal: AbortSignal.timeout(LOCK_COMMAND_TIMEOUT_MS),
      });
      return readReportedState(response);
    },
  };
}
