import path from 'node:path';

/** The test scripts run in the project root. Jest, which also loads this file, has no `import.meta`. */
export function getProjectPath(relativePath: string) {
  return path.resolve(relativePath);
}
