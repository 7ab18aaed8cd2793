import path from 'node:path';
import { ArrayExpressionNode, Cli, IdentifierNode } from 'kysely-codegen';
import { createTemporaryDatabase } from './databases.ts';

const database = await createTemporaryDatabase();
try {
  await new Cli().generate({
    url: database.url,
    dialect: 'postgres',
    outFile: path.join(import.meta.dirname, '../src/infrastructure/database/schema.generated.ts'),
    verify: process.argv.includes('--verify'),
    camelCase: true,
    dateParser: 'string',
    typeMapping: { int8: 'number' },
    customImports: {
      ModuleName: '@brf/contract/protocol/module-names',
      Schedule: '@brf/contract/modules/bookings/schedules',
    },
    overrides: {
      columns: {
        'resources.schedule': new IdentifierNode('Schedule'),
        'associations.enabled_modules': new ArrayExpressionNode(new IdentifierNode('ModuleName')),
      },
    },
  });
} finally {
  await database.dropDatabase();
}
