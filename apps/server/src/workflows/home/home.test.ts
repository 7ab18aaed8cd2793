import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { expect, test } from 'vitest';
import { createTestNews } from '../../../test/factories/forum.ts';
import {
  createTestApartment,
  createTestAssociation,
  createTestResident,
} from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('lists the latest news item and the pinned ones', async () => {
  const { apiClient, association } = await createTestResident();
  await createTestNews(association, { title: 'Pinned', isPinned: true });
  await createTestNews(association, { title: 'Older' });
  await createTestNews(association, { title: 'Latest' });

  const { news } = await apiClient.callEndpoint(getHomeEndpoint, {});

  expect(news.map(({ title }) => title)).toEqual(['Latest', 'Pinned']);
});

test('a news excerpt has no line breaks', async () => {
  const { apiClient, association } = await createTestResident();
  await createTestNews(association, { body: 'Hello!\n\nThe water is off on Tuesday.' });

  const { news } = await apiClient.callEndpoint(getHomeEndpoint, {});

  expect(news).toMatchObject([{ excerpt: 'Hello! The water is off on Tuesday.' }]);
});

test("an admin's checklist reflects the completed steps", async () => {
  const association = await createTestAssociation();
  await createTestApartment(association);

  const { setupProgress } = await association.admin.apiClient.callEndpoint(getHomeEndpoint, {});

  expect(setupProgress).toEqual({
    hasOrganisationNumber: false,
    hasChosenModules: false,
    hasApartments: true,
    hasInvites: false,
    hasNews: false,
  });
});

test('a resident gets no checklist', async () => {
  const { apiClient } = await createTestResident();

  expect(await apiClient.callEndpoint(getHomeEndpoint, {})).toMatchObject({ setupProgress: null });
});
