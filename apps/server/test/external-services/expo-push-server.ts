import { gunzipSync } from 'node:zlib';
import Fastify from 'fastify';

interface ExpoMessage {
  to: string;
}

function createResult(error: string | undefined, id: string) {
  return error === undefined
    ? { status: 'ok', id }
    : { status: 'error', message: error, details: { error } };
}

/** Implements Expo's push protocol on loopback. A message's receipt id is its push token. */
export async function startExpoPushServer() {
  const state = {
    requests: [] as { authorization?: string; messages: ExpoMessage[] }[],
    /** The HTTP statuses with which the next send requests fail. */
    failureStatuses: [] as number[],
    /** A request with one of these push tokens gets no response. */
    hangingTokens: new Set<string>(),
    ticketErrorsByToken: new Map<string, string>(),
    receiptErrorsByToken: new Map<string, string>(),
  };

  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      const isCompressed = request.headers['content-encoding'] === 'gzip';
      done(null, JSON.parse(String(isCompressed ? gunzipSync(body) : body)));
    },
  );
  app.post<{ Body: ExpoMessage[] }>('/--/api/v2/push/send', ({ body, headers }, reply) => {
    const failureStatus = state.failureStatuses.shift();
    if (failureStatus !== undefined) {
      return reply.code(failureStatus).send({ errors: [{ code: 'FAILED', message: 'Failed' }] });
    }
    state.requests.push({ authorization: headers.authorization, messages: body });
    if (body.some(({ to }) => state.hangingTokens.has(to))) {
      return reply;
    }
    return { data: body.map(({ to }) => createResult(state.ticketErrorsByToken.get(to), to)) };
  });
  app.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', ({ body }) => ({
    data: Object.fromEntries(
      body.ids.map((id) => [id, createResult(state.receiptErrorsByToken.get(id), id)]),
    ),
  }));

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { ...state, url, stopServer: () => app.close() };
}
