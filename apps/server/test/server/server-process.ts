// The server process of an app test file. It sends its URLs to the parent and stops on disconnect.
import { startTestServer } from './start-test-server.ts';

const server = await startTestServer({
  timeMode: 'real',
  templateDatabaseName: process.env.TEST_TEMPLATE_DATABASE_NAME,
});
process.once('disconnect', () => void server.stopServer().then(() => process.exit()));
process.send?.(server.urls);
