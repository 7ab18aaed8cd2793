import { createTemplateDatabase } from '../../server/test/template-database.ts';

export default async function provideTemplateDatabase() {
  process.env.TEST_TEMPLATE_DATABASE_NAME = await createTemplateDatabase();
}
