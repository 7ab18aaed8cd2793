import { fork } from 'node:child_process';
import { once } from 'node:events';
import { getProjectPath } from '../project-path.ts';

/** Runs a script that stops when this process exits, and returns its first message. */
export async function forkTestProcess(scriptPath: string, scriptArguments: string[] = []) {
  const child = fork(getProjectPath(scriptPath), scriptArguments, {
    env: { ...process.env, NODE_COMPILE_CACHE: getProjectPath('node_modules/.cache/node') },
  });
  const [message] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (child.exitCode !== null) {
    throw new Error(`${scriptPath} exited with code ${child.exitCode}`);
  }
  child.channel?.unref();
  child.unref();
  return message;
}

/** Returns the name of a database for test files to clone. It is dropped when this process exits. */
export function createTemplateDatabase(): Promise<string> {
  return forkTestProcess('apps/server/test/databases/template-process.ts');
}
