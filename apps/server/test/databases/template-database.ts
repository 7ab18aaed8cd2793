import { fork } from 'node:child_process';
import { once } from 'node:events';
import { getProjectPath } from '../project-path.ts';

/** Returns the name of a database for test files to clone. It is dropped when this process exits. */
export async function createTemplateDatabase() {
  const child = fork(getProjectPath('apps/server/test/databases/template-process.ts'));
  const [name] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (child.exitCode !== null) {
    throw new Error(`The template process exited with code ${child.exitCode}`);
  }
  child.channel?.unref();
  child.unref();
  return String(name);
}
