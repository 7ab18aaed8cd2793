import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { resetServer, setTestServerUrls } from '../../server/test/clients/control-client.ts';
import { getProjectPath } from '../../server/test/project-path.ts';

/** Runs one server process, with a database of its own, for the test file. */
export function setUpServer() {
  let serverProcess: ChildProcess;
  let exitEvent: ReturnType<typeof once>;

  beforeAll(async () => {
    serverProcess = fork(getProjectPath('apps/server/test/server/server-process.ts'), {
      env: { ...process.env, NODE_COMPILE_CACHE: getProjectPath('node_modules/.cache/node') },
    });
    exitEvent = once(serverProcess, 'exit');
    const [urls] = await Promise.race([once(serverProcess, 'message'), exitEvent]);
    if (serverProcess.exitCode !== null) {
      throw new Error(`The server process exited with code ${serverProcess.exitCode}`);
    }
    setTestServerUrls(urls);
  });

  beforeEach(() => resetServer(new Date().toISOString()));

  afterAll(async () => {
    serverProcess.disconnect();
    await exitEvent;
  });
}
