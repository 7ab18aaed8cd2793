import type { Readable } from 'node:stream';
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
import { assertAccess, assertModuleEnabled, type ActorByAccess, type FindActor } from './actor.ts';
import { parseInput } from './parse-input.ts';
import { readUpload, type UploadStream } from './upload.ts';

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

/** Registers contract endpoints. Session, role, module and input are checked before a handler runs. */
export class Router {
  readonly endpoints: Endpoint[] = [];
  /** For routes outside the contract: server-rendered pages and webhooks. */
  readonly app: FastifyInstance;
  readonly #findActor: FindActor;

  constructor(app: FastifyInstance, findActor: FindActor) {
    this.app = app;
    this.#findActor = findActor;
  }

  registerRoute<E extends JsonEndpoint>(
    endpoint: E,
    handleRequest: (context: RouteContext<E>) => Promise<EndpointResult<E>>,
  ): void {
    const outputSchema = z.compile(endpoint.output);
    this.#addRoute(endpoint, async (context, reply) =>
      sendOutput(reply, outputSchema, await handleRequest(context)),
    );
  }

  registerUploadRoute<E extends UploadEndpoint>(
    endpoint: E,
    handleRequest: (
      context: RouteContext<E> & { upload: UploadStream },
    ) => Promise<EndpointResult<E>>,
  ): void {
    this.#addRoute(endpoint, async (context, reply) => {
      const upload = readUpload(reply.request, endpoint.maxUploadBytes);
      return sendOutput(reply, endpoint.output, await handleRequest({ ...context, upload }));
    });
  }

  registerDownloadRoute<E extends DownloadEndpoint>(
    endpoint: E,
    handleRequest: (context: RouteContext<E>) => Promise<FileResponse>,
  ): void {
    this.#addRoute(endpoint, async (context, reply) => {
      const file = await handleRequest(context);
      return reply
        .type(file.contentType)
        .header('content-disposition', createContentDisposition(file.name))
        .send(file.content);
    });
  }

  #addRoute<E extends Endpoint>(
    endpoint: E,
    sendResponse: (context: RouteContext<E>, reply: FastifyReply) => Promise<unknown>,
  ): void {
    this.endpoints.push(endpoint);
    this.app.route({
      method: endpoint.method,
      url: endpoint.path,
      handler: async (request, reply) =>
        sendResponse(await this.#createContext(endpoint, request), reply),
    });
  }

  async #createContext<E extends Endpoint>(
    endpoint: E,
    request: FastifyRequest,
  ): Promise<RouteContext<E>> {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const actor = token === undefined ? null : await this.#findActor(token);
    assertAccess<E['access']>(actor, endpoint.access);
    if (endpoint.module !== undefined) {
      assertModuleEnabled(actor, endpoint.module);
    }
    const values: unknown = Object.assign(
      {},
      hasJsonBody(endpoint) ? request.body : request.query,
      request.params,
    );
    return { actor, input: parseInput<E['input']>(endpoint.input, values), ipAddress: request.ip };
  }
}
