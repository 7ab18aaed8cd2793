import { randomBytes } from 'node:crypto';
import { getDevelopmentDatabaseUrl } from '../../dev/databases.ts';
import { connectClient } from '../../src/infrastructure/database/connect-client.ts';

async function executeStatements(...statements: string[]) {
  const client = await connectClient(
    Object.assign(new URL(getDevelopmentDatabaseUrl()), { pathname: 'postgres' }).href,
  );
  try {
    for (const statement of statements) {
      await client.query(statement);
    }
  } finally {
    await client.end();
  }
}

/** Creates a database without tables on the server of `DATABASE_URL`. */
export async function createEmptyDatabase() {
  const name = `brf_test_${randomBytes(8).toString('hex')}`;
  await executeStatements(`create database ${name} template template0 encoding 'UTF8'`);
  return {
    name,
    url: Object.assign(new URL(getDevelopmentDatabaseUrl()), { pathname: name }).href,
    /** Terminates the connections of this database and refuses new ones. */
    refuseConnections: () =>
      executeStatements(
        `alter database ${name} allow_connections false`,
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
      ),
    allowConnections: () => executeStatements(`alter database ${name} allow_connections true`),
    dropDatabase: () => executeStatements(`drop database ${name} with (force)`),
  };
}

/** Creates an empty database, owned by a new role that has no other privilege. `url` connects as that role. */
export async function createUnprivilegedDatabase() {
  const database = await createEmptyDatabase();
  const username = database.name;
  const password = randomBytes(16).toString('hex');
  await executeStatements(
    `create role ${username} login nosuperuser password '${password}'`,
    `alter database ${database.name} owner to ${username}`,
  );
  return {
    ...database,
    url: Object.assign(new URL(database.url), { username, password }).href,
    async dropDatabase() {
      await database.dropDatabase();
      await executeStatements(`drop role ${username}`);
    },
  };
}
