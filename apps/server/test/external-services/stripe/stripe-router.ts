import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { StripeApiError } from './stripe-state.ts';

export type Fields = Record<string, string>;

interface StripeRequest<Body> {
  body: Body;
  query: Fields;
  params: { id: string };
  /** The connected account that the request acts as. */
  accountId: string | null;
}

type RawRequest = FastifyRequest<{ Querystring: Fields; Params: { id: string } }>;

function convertRequest<Body>({ body, query, params, headers }: RawRequest): StripeRequest<Body> {
  const accountId = headers['stripe-context']?.toString() ?? null;
  return { body: body as Body, query, params, accountId };
}

/** Applies Stripe's idempotency rules: a key keeps its first result, also an error, and its parameters. */
export class StripeRouter {
  /** The next POST takes effect, but stores and returns status 500. */
  failsAfterNextEffect = false;
  readonly #resultsByKey = new Map<string, { parameters: string; result: object }>();
  readonly #app: FastifyInstance;

  constructor(app: FastifyInstance) {
    this.#app = app;
  }

  addGetRoute(path: string, handleRequest: (request: StripeRequest<undefined>) => object): void {
    this.#app.get(path, async (request: RawRequest) => handleRequest(convertRequest(request)));
  }

  addPostRoute<Body = Fields>(
    path: string,
    handleRequest: (request: StripeRequest<Body>) => object,
  ): void {
    this.#app.post(path, async (rawRequest: RawRequest) => {
      const request = convertRequest<Body>(rawRequest);
      const key = [request.accountId, rawRequest.headers['idempotency-key'] ?? randomUUID()].join();
      const parameters = JSON.stringify([rawRequest.url, request.body]);
      const stored = this.#resultsByKey.get(key) ?? {
        parameters,
        result: this.#runHandler(() => handleRequest(request)),
      };
      this.#resultsByKey.set(key, stored);
      if (stored.parameters !== parameters) {
        throw new StripeApiError(
          'The key was used with other parameters',
          400,
          'idempotency_error',
        );
      }
      if (stored.result instanceof Error) {
        throw stored.result;
      }
      return stored.result;
    });
  }

  expireIdempotencyKeys(): void {
    this.#resultsByKey.clear();
  }

  #runHandler(createResponse: () => object): object {
    try {
      const response = structuredClone(createResponse());
      return this.failsAfterNextEffect
        ? new StripeApiError('Internal error', 500, 'api_error')
        : response;
    } catch (error) {
      return error as Error;
    } finally {
      this.failsAfterNextEffect = false;
    }
  }
}
