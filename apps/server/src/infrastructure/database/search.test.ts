import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestPost } from '../../../test/factories/forum.ts';
import { createTestResident } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { matchSearch } from './search.ts';

const { database } = (await setUpTestServer()).dependencies;

test.each([
  { body: 'ÅTERVINNINGSKÄRL', search: 'återvinningskärl' },
  { body: 'övernattningslägenhet', search: 'ÖVERNATTNINGSLÄGEN' },
])('the trigram index finds $body by $search', async ({ body, search }) => {
  const { id } = await createTestPost(await createTestResident(), { body });

  await database.transaction().execute(async (transaction) => {
    await sql`set local enable_seqscan = off`.execute(transaction);
    const query = transaction
      .selectFrom('posts')
      .select('id')
      .where((builder) => matchSearch(builder, ['title', 'body'], search));

    expect(JSON.stringify(await query.explain())).toContain('posts_search_index');
    expect(await query.execute()).toEqual([{ id }]);
  });
});

test.each(['.*', '%', '(', '\\', '[a-z]'])('matches %s literally', async (search) => {
  const resident = await createTestResident();
  const { id } = await createTestPost(resident, { body: `Before${search}after` });
  await createTestPost(resident, { body: 'Another post' });

  const posts = await database
    .selectFrom('posts')
    .select('id')
    .where('associationId', '=', resident.association.id)
    .where((builder) => matchSearch(builder, ['body'], search))
    .execute();

  expect(posts).toEqual([{ id }]);
});
