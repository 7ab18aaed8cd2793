import type { IncomingHttpHeaders } from 'node:http';
import { ApiError } from '@brf/contract/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

interface WebhookVerifier<Event> {
  /** Throws if the signature is invalid. Returns null for an event that the server does not use. */
  verifyWebhook: (body: Buffer, headers: IncomingHttpHeaders) => Event | null;
}

interface Webhook<Event> {
  getVerifier: () => WebhookVerifier<Event>;
  handleEvent: (event: Event) => Promise<void>;
}

function readEvent<Event>(
  verifier: WebhookVerifier<Event>,
  { body, headers }: FastifyRequest<{ Body: Buffer }>,
): Event | null {
  try {
    return verifier.verifyWebhook(body, headers);
  } catch (cause) {
    throw new ApiError('INVALID_INPUT', { issues: ['signature: Invalid'] }, { cause });
  }
}

export function registerWebhook<Event>(
  app: FastifyInstance,
  path: string,
  { getVerifier, handleEvent }: Webhook<Event>,
): void {
  app.register(async (scope) => {
    // The signature covers the exact bytes of the body.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    scope.post<{ Body: Buffer }>(path, async (request, reply) => {
      const event = readEvent(getVerifier(), request);
      if (event !== null) {
        await handleEvent(event);
      }
      return reply.code(204).send();
    });
  });
}
