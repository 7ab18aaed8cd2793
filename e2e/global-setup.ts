import { execSync } from 'node:child_process';
import fastifyStatic from '@fastify/static';
import { seedDemoDataIfEmpty } from '../apps/server/dev/demo-data/seed-demo-data.ts';
import { getProjectPath } from '../apps/server/test/project-path.ts';
import { startTestServer } from '../apps/server/test/server/start-test-server.ts';

/** Builds the browser preview and serves it from a test server with demo data. */
export default async function startPreviewServer() {
  const previewDirectory = getProjectPath('apps/mobile/dev/dist');
  execSync('npx expo export --platform web --no-minify --output-dir dist dev', {
    cwd: getProjectPath('apps/mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_SERVER_URL: '' },
    stdio: 'pipe',
  });

  const server = await startTestServer({
    timeMode: 'real',
    async addRoutes({ app }) {
      await app.register(fastifyStatic, { root: previewDirectory, wildcard: false, index: false });
      app.get('/*', (_request, reply) => {
        // The server's policy is for its own pages, and blocks the preview's blob URLs.
        reply.raw.removeHeader('content-security-policy');
        return reply.sendFile('index.html');
      });
    },
  });
  await seedDemoDataIfEmpty(server.dependencies, server.fakes);
  process.env.TEST_SERVER_URLS = JSON.stringify(server.urls);
  return () => server.stopServer();
}
