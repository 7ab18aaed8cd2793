import { signOutEndpoint } from '@brf/contract/core/accounts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { connectTestSocket } from '../../../test/clients/socket-client.ts';
import { createTestNews, createTestPost } from '../../../test/factories/forum.ts';
import { createTestResident } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

const { database } = (await setUpTestServer()).dependencies;

async function terminateListenConnection() {
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen realtime'`.execute(database);
}

test("a socket receives only its own association's changes", async () => {
  const resident = await createTestResident();
  const { changes } = await connectTestSocket(resident);

  await createTestPost(await createTestResident());
  await createTestNews(resident.association);

  await expect.poll(() => changes).toContainEqual({ topic: 'news' });
  expect(changes).not.toContainEqual({ topic: 'posts' });
});

test('refuses a socket without a valid session', async () => {
  await expect(connectTestSocket({ token: 'unknown' })).rejects.toThrow('UNAUTHENTICATED');
});

test('sign-out closes the socket', async () => {
  const resident = await createTestResident();
  const { socket } = await connectTestSocket(resident);

  await resident.apiClient.callEndpoint(signOutEndpoint, {});

  await expect.poll(() => socket.connected).toBe(false);
});

test('changes arrive again after the LISTEN connection was terminated', async () => {
  const resident = await createTestResident();
  const { socket, changes } = await connectTestSocket(resident);
  const resyncEvent = new Promise((resolve) => {
    socket.once('resync', resolve);
  });
  await terminateListenConnection();
  await resyncEvent;

  await createTestPost(resident);

  await expect.poll(() => changes).toContainEqual({ topic: 'posts' });
});

test('closes a socket whose session ended while the LISTEN connection was down', async () => {
  const resident = await createTestResident();
  const { socket } = await connectTestSocket(resident);
  await database.deleteFrom('sessions').where('membershipId', '=', resident.membershipId).execute();

  await terminateListenConnection();

  await expect.poll(() => socket.connected).toBe(false);
});
