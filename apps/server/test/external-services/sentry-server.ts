import { gunzipSync } from 'node:zlib';
import Fastify from 'fastify';

/** Receives Sentry envelopes on loopback. While `isResponding` is false, requests get no response. */
export async function startSentryServer() {
  const app = Fastify({ forceCloseConnections: true });
  const state = { envelopes: [] as string[], isResponding: true };
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.post<{ Body: Buffer }>('/api/1/envelope/', ({ body, headers }, reply) => {
    state.envelopes.push(String(headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body));
    if (state.isResponding) {
      reply.send({});
    }
  });
  const { host } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  return { state, dsn: `http://key@${host}/1`, stopServer: () => app.close() };
}
