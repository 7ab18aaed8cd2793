import { fork } from 'node:child_process';
import { once } from 'node:events';
import { findFreePort } from '../server/find-free-port.ts';
import type { TestServer } from '../server/start-test-server.ts';

export type KillableServer = Awaited<ReturnType<typeof startKillableServer>>;

/** Starts a server process on the database of `setupServer`. It exits with the test process. */
export async function startKillableServer({ urls, fileDirectory }: TestServer) {
  const port = await findFreePort();

  async function startProcess() {
    const child = fork(
      new URL('server-process.ts', import.meta.url),
      [JSON.stringify({ ...urls, fileDirectory, port })],
      { execArgv: [] },
    );
    const exitEvent = once(child, 'exit');
    await Promise.race([once(child, 'message'), exitEvent]);
    return { child, exitEvent };
  }

  let current = await startProcess();

  /** Throws if the process had already exited, which no injected failure may cause. */
  async function killProcess() {
    current.child.kill('SIGKILL');
    const [exitCode, signal] = await current.exitEvent;
    if (signal !== 'SIGKILL') {
      throw new Error(`The server on port ${port} exited by itself with code ${exitCode}`);
    }
  }

  return {
    url: `http://127.0.0.1:${port}`,
    killProcess,
    async restartProcess() {
      await killProcess();
      current = await startProcess();
    },
  };
}
