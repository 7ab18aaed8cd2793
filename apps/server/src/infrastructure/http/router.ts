import type { Readable } from 'node:stream';
import type { Access } from '@brf/contract/protocol/access';
import {
  hasJsonBody,
  type BaseEndpoint,
  type DownloadEndpoint,
  type Endpoint,
  type EndpointResult,
  type JsonEndpoint,
  type ParsedInput,
  type UploadEndpoint,
} from '@brf/contract/protocol/endpoint';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  assertEndpointAccess,
  isMemberActor,
  type Actor,
  type ActorByAccess,
  type Authentication,
} from './actor.ts';
import { HeavyRequestLimiter } from './heavy-request-limiter.ts';
import { parseInput } from './parse-input.ts';
import { createRateLimiter, type CountRequest } from './rate-limiter.ts';
import { UploadReceiver, type UploadStream } from './upload.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    skipsAddressRateLimit?: boolean;
  }
}

interface RouteContext<E extends BaseEndpoint> {
  actor: ActorByAccess[E['access']];
  input: ParsedInput<E>;
  ipAddress: string;
}

export interface FileResponse {
  name: string;
  contentType: string;
  content: Readable | Buffer;
}

function sendOutput(reply: FastifyReply, outputSchema: z.ZodType, result: unknown): FastifyReply {
  // Parsing drops every field that the output schema does not declare.
  const output = outputSchema.parse(result);
  return reply.code(output === undefined ? 204 : 200).send(output);
}

export function sendFile(reply: FastifyReply, file: FileResponse): FastifyReply {
  return reply
    .type(file.contentType)
    .header('content-disposition', createContentDisposition(file.name))
    .send(file.content);
}

/** A generated file's endpoint, for a caller other than its own route. */
export interface DownloadRoute {
  endpoint: DownloadEndpoint;
  /** Checks the access, the module and the input like the route, and runs the same handler. */
  generateFile: (request: {
    actor: Actor;
    values: unknown;
    ipAddress: string;
  }) => Promise<FileResponse>;
}

function isHeavyRequest(endpoint: JsonEndpoint, input: Record<string, unknown>): boolean {
  return endpoint.isHeavy === true || Boolean(input.search);
}

const MEMBER_ACCESS_LEVELS = new Set<Access>([
  'member',
  'resident',
  'household',
  'owner_household',
]);

/** True if the endpoint can create a record that must end with the caller's membership. */
function isMemberWrite({ method, access }: Endpoint): boolean {
  return (method === 'POST' || method === 'PUT') && MEMBER_ACCESS_LEVELS.has(access);
}

/** The route is part of the key, so that a flood of one page does not block the others behind one NAT. */
function getAnonymousKey(request: FastifyRequest): string {
  return `${request.ip} ${request.routeOptions.url}`;
}

/**
 * Registers contract endpoints. Session, rate limit, role, module and input are checked before a
 * handler runs, and a heavy request then waits for a slot of its association.
 */
export class Router {
  readonly endpoints: Endpoint[] = [];
  readonly downloadRoutes: DownloadRoute[] = [];
  /** For routes outside the contract: server-rendered pages and webhooks. */
  readonly app: FastifyInstance;
  readonly heavyRequestLimiter = new HeavyRequestLimiter();
  readonly #uploadReceiver = new UploadReceiver();
  readonly #authentication: Authentication;
  readonly #countRequest: CountRequest;

  constructor(app: FastifyInstance, authentication: Authentication, maxRequestsPerMinute: number) {
    this.app = app;
    this.#authentication = authentication;
    this.#countRequest = createRateLimiter(maxRequestsPerMinute);
    app.addHook('onRoute', (route) => {
      if (route.config?.skipsAddressRateLimit !== true) {
        route.onRequest = [
          (request) => this.#countRequest(getAnonymousKey(request)),
          ...[route.onRequest ?? []].flat(),
        ];
      }
    });
  }

  registerRoute<E extends JsonEndpoint>(
    endpoint: E,
    handleRequest: (context: RouteContext<E>) => Promise<EndpointResult<E>>,
  ): void {
    const outputSchema = z.compile(endpoint.output);
    this.#addRoute(endpoint, async (context, reply) => {
      const result = isHeavyRequest(endpoint, context.input)
        ? await this.#runHeavyRequest(context, () => handleRequest(context))
        : await handleRequest(context);
      return sendOutput(reply, outputSchema, result);
    });
  }

  /** The file is received before the request takes a slot, so a slow client holds none. */
  registerUploadRoute<E extends UploadEndpoint>(
    endpoint: E,
    handleRequest: (
      context: RouteContext<E> & { upload: UploadStream },
    ) => Promise<EndpointResult<E>>,
  ): void {
    this.#addRoute(endpoint, async (context, reply) => {
      const result = await this.#uploadReceiver.receiveUpload(
        reply.request,
        {
          accountKey: context.actor?.userId ?? context.ipAddress,
          maxBytes: endpoint.maxUploadBytes,
        },
        (upload) => this.#runHeavyRequest(context, () => handleRequest({ ...context, upload })),
      );
      return sendOutput(reply, endpoint.output, result);
    });
  }

  /** For a generated file. The slot is released before the file is sent, so a slow client holds none. */
  registerDownloadRoute<E extends DownloadEndpoint>(
    endpoint: E,
    handleRequest: (context: RouteContext<E>) => Promise<FileResponse>,
  ): void {
    const generateFile = (context: RouteContext<E>): Promise<FileResponse> =>
      this.#runHeavyRequest(context, () => handleRequest(context));
    this.registerStoredFileRoute(endpoint, generateFile);
    this.downloadRoutes.push({
      endpoint,
      generateFile: async ({ actor, values, ipAddress }) => {
        assertEndpointAccess(actor, endpoint);
        const context = { actor, input: parseInput<E['input']>(endpoint.input, values), ipAddress };
        return this.#guardWrite(endpoint, actor, () => generateFile(context));
      },
    });
  }

  /** For a file that is only read from the storage, which is not heavy. */
  registerStoredFileRoute<E extends DownloadEndpoint>(
    endpoint: E,
    handleRequest: (context: RouteContext<E>) => Promise<FileResponse>,
  ): void {
    this.#addRoute(endpoint, async (context, reply) =>
      sendFile(reply, await handleRequest(context)),
    );
  }

  #runHeavyRequest<Result>(
    { actor, ipAddress }: { actor: Actor | null; ipAddress: string },
    handleRequest: () => Promise<Result>,
  ): Promise<Result> {
    const groupId = isMemberActor(actor) ? actor.associationId : (actor?.userId ?? ipAddress);
    return this.heavyRequestLimiter.runRequest(groupId, handleRequest);
  }

  #guardWrite<Result>(endpoint: Endpoint, actor: Actor | null, operation: () => Result): Result {
    return isMemberWrite(endpoint) && isMemberActor(actor)
      ? this.#authentication.guardMemberWrite(actor, endpoint.module, operation)
      : operation();
  }

  #addRoute<E extends Endpoint>(
    endpoint: E,
    sendResponse: (context: RouteContext<E>, reply: FastifyReply) => Promise<unknown>,
  ): void {
    this.endpoints.push(endpoint);
    this.app.route({
      method: endpoint.method,
      url: endpoint.path,
      // `#createContext` counts the request, once the account is known.
      config: { skipsAddressRateLimit: true },
      handler: async (request, reply) => {
        const context = await this.#createContext(endpoint, request);
        return this.#guardWrite(endpoint, context.actor, () => sendResponse(context, reply));
      },
    });
  }

  async #createContext<E extends Endpoint>(
    endpoint: E,
    request: FastifyRequest,
  ): Promise<RouteContext<E>> {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const actor = token === undefined ? null : await this.#authentication.findActor(token);
    await this.#countRequest(actor?.userId ?? getAnonymousKey(request));
    assertEndpointAccess(actor, endpoint);
    const values: unknown = Object.assign(
      {},
      hasJsonBody(endpoint) ? request.body : request.query,
      request.params,
    );
    return { actor, input: parseInput<E['input']>(endpoint.input, values), ipAddress: request.ip };
  }
}
