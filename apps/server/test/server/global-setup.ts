import type { TestProject } from 'vitest/node';
import { createTemplateDatabase } from '../databases/template-database.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function provideTemplateDatabase(project: TestProject) {
  project.provide('templateDatabaseName', await createTemplateDatabase());
}
