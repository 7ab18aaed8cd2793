import { createTemplateDatabase } from '../../server/test/databases/template-database.ts';

export default async function provideTemplateDatabase() {
  process.env.TEST_TEMPLATE_DATABASE_NAME = await createTemplateDatabase();
}
