import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from '../dev/databases.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTemporaryDatabase();
  project.provide('templateDatabaseName', template.name);
  return template.dropDatabase;
}
