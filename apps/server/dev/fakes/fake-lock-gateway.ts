import { getTargetState, lockActionSchema } from '@brf/contract/modules/locks';
import Fastify from 'fastify';
import { z } from 'zod';
import { generateToken } from '../../src/infrastructure/secrets.ts';
import type { GatewayCommand } from '../../src/integrations/lock-gateway/lock-gateway.ts';
import { FakeService } from './fake-service.ts';

const commandSchema = z.strictObject({
  lockId: z.string(),
  action: lockActionSchema,
  requestedBy: z.string(),
});

export interface ReceivedCommand extends GatewayCommand {
  /** The client closed the connection before the response. */
  isAborted: boolean;
}

/** An HTTP server on loopback that implements the gateway protocol. When set to fail, its locks jam. */
export class FakeLockGateway extends FakeService<ReceivedCommand> {
  readonly #app = Fastify({ forceCloseConnections: true });

  async startServer(): Promise<{ url: string; token: string }> {
    const token = generateToken();
    this.#app.post('/', async (request, reply) => {
      if (request.headers.authorization !== `Bearer ${token}`) {
        return reply.code(401).send();
      }
      const command = { ...commandSchema.parse(request.body), isAborted: false };
      this.requests.push(command);
      reply.raw.once('close', () => {
        command.isAborted = !reply.raw.writableEnded;
      });
      try {
        await this.applyBehaviour();
        return { result: 'ok', state: getTargetState(command.action) };
      } catch {
        return { result: 'error', state: 'jammed' };
      }
    });
    return { url: await this.#app.listen({ host: '127.0.0.1', port: 0 }), token };
  }

  async stopServer(): Promise<void> {
    await this.#app.close();
  }
}
