import { randomUUID } from 'node:crypto';
import { ApiError } from '@brf/contract/errors';
import { UPLOAD_CONTENT_TYPE } from '@brf/contract/uploads';
import formBody from '@fastify/formbody';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import helmet from 'helmet';

const MAX_BODY_BYTES = 256 * 1024;
// The time to receive a whole request. It allows a 20 MB upload on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 10 * 60_000;

const setSecurityHeaders = helmet({
  // Pages use relative URLs, and a development server on the LAN has no TLS.
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('REQUEST_TOO_LARGE');
  }
  // Errors from SDKs also have `statusCode`, but only Fastify's describe the client's request.
  if (error.name === 'FastifyError' && error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('INVALID_INPUT', { issues: [error.code] });
  }
  return new ApiError('INTERNAL_ERROR');
}

function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, details } = convertToApiError(error);
  if (status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  if (typeof details.retryAfterSeconds === 'number') {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  reply
    .code(status)
    .header('x-request-id', request.id)
    .type('application/json')
    .send({ code, message, details });
}

/** Creates the Fastify instance with body parsers, response headers, logging and error handling. */
export async function createApp(
  logger: FastifyBaseLogger,
  trustedProxies: string[],
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: logger,
    // The default request log contains the URL, which can hold a link token.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    // A malformed URL fails in the router, before the error handler applies.
    frameworkErrors: sendError,
  });
  await app.register(formBody);
  // Upload routes read the body as a stream after the access check.
  app.addContentTypeParser(UPLOAD_CONTENT_TYPE, (_request, _payload, done) => done(null));

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });

  app.setNotFoundHandler(() => {
    throw new ApiError('ROUTE_NOT_FOUND');
  });
  app.setErrorHandler(sendError);
  return app;
}
