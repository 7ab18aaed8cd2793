import { Client, type ClientConfig } from 'pg';

function describeCause(error: unknown): string {
  // Node reports one error per address when a host name resolves to several.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}

/** Opens one connection. A failure has a one-line message that names `DATABASE_URL` and the cause. */
export async function connectClient(
  databaseUrl: string,
  options: ClientConfig = {},
): Promise<Client> {
  try {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      ...options,
    });
    await client.connect();
    return client;
  } catch (cause) {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${describeCause(cause)}`, {
      cause,
    });
  }
}
