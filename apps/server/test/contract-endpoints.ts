import { globSync } from 'node:fs';
import type { Endpoint } from '@brf/contract/protocol/endpoint';
import { getProjectPath } from './project-path.ts';

const modulePaths = globSync(getProjectPath('packages/contract/src/**/*.ts')).filter(
  (path) => !path.endsWith('.test.ts'),
);
const contractModules: Record<string, Endpoint>[] = await Promise.all(
  modulePaths.map((path) => import(path)),
);

/** Every endpoint that a contract file exports, with its export name. */
export const contractEndpoints = contractModules
  .flatMap((contractModule) => Object.entries(contractModule))
  .filter(([, value]) => typeof value === 'object' && 'method' in value && 'path' in value)
  .map(([name, endpoint]) => ({ name, endpoint }));
