import { globSync } from 'node:fs';
import { getProjectPath } from '../project-path.ts';
import type { AuthorisationCase } from './authorisation-case.ts';

const caseModules: { cases: AuthorisationCase[] }[] = await Promise.all(
  globSync(getProjectPath('apps/server/test/authorisation/cases/*.ts')).map((path) => import(path)),
);

/** The authorisation test fails unless every endpoint has a case. */
export const authorisationCases = caseModules.flatMap(({ cases }) => cases);
