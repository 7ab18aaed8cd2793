import type { TestProject } from 'vitest/node';
import { createTemplateDatabase } from './test-processes.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function provideTemplateDatabase(project: TestProject) {
  project.provide('templateDatabaseName', await createTemplateDatabase());
}
