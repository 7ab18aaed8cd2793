// The server process of a Jest worker. It sends its URLs to the parent and stops on disconnect.
import { startTestServer } from './start-test-server.ts';

const server = await startTestServer({
  timeMode: 'real',
  templateDatabaseName: process.argv[2],
});
process.once('disconnect', () => void server.stopServer().then(() => process.exit()));
process.send?.(server.urls);
