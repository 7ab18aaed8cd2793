import { getSessionEndpoint } from '@brf/contract/core/accounts';
import { downloadDocumentEndpoint, listDocumentsEndpoint } from '@brf/contract/modules/documents';
import { listSaleDisputesEndpoint } from '@brf/contract/modules/marketplace/sales';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { startPayeeOnboarding } from '../../src/core/billing/payees/payee-accounts.ts';
import { refreshOnboardingStatus } from '../../src/core/billing/payees/payee-status.ts';
import { completeTestOnboarding } from '../factories/billing.ts';
import { setUpUpgradedServer } from './set-up-upgraded-server.ts';

const { server, getUser, readFixtureFile } = await setUpUpgradedServer('format-1');

// An association or a supplier needs a new account at the provider before it takes payments.
const restrictedPayees = await server.dependencies.database
  .selectFrom('payees')
  .select('id')
  .where('status', '=', 'restricted')
  .execute();
for (const { id } of restrictedPayees) {
  const { onboardingUrl } = await startPayeeOnboarding(server.dependencies, id);
  await completeTestOnboarding(onboardingUrl);
  await refreshOnboardingStatus(server.dependencies, id);
}

function acceptMigratedValue(this: { path?: string }, key: string, value: unknown) {
  // Later formats have more notification categories.
  if (this.path === '/v1/notification-preferences' && Array.isArray(value)) {
    return expect.arrayContaining(value);
  }
  // Lists replace an order's single message and its refunded total.
  if (key === 'body' && this.path?.startsWith('/v1/service-orders/')) {
    const { supplierMessage, ...order } = z
      .looseObject({ supplierMessage: z.string() })
      .parse(value);
    return {
      ...order,
      messages: supplierMessage === '' ? [] : [{ author: 'supplier', body: supplierMessage }],
    };
  }
  if (key === 'body' && this.path?.startsWith('/v1/grocery-orders/')) {
    const { refundedOre, ...order } = z.looseObject({ refundedOre: z.int() }).parse(value);
    return { ...order, refunds: [{ amountOre: refundedOre }] };
  }
  // A fault's timeline entries replace its events.
  if (key === 'path' && typeof value === 'string') {
    return value.replace(/^(\/v1\/faults\/.+)\/events$/, '$1/entries');
  }
  if (key === 'body' && this.path?.match(/^\/v1\/faults\/.+\/entries$/)) {
    const { items } = z
      .object({ items: z.array(z.looseObject({ status: z.string().nullable() })) })
      .parse(value);
    return {
      items: items.map(({ status, ...entry }) => ({
        ...entry,
        kind: status === null ? 'message' : 'event',
        eventValue: status,
      })),
    };
  }
  // The board tasks replace this field of Home.
  if (key === 'newFaultCount') {
    return undefined;
  }
  // Format 1 returns a sentinel as the move-in date of a cancelled household.
  return value === '1900-01-01' ? expect.any(String) : value;
}

const releasedReads = (await readFixtureFile('reads.jsonl'))
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line, acceptMigratedValue));

test.each(releasedReads)(
  '$user reads the same response from $path',
  async ({ user, path, body }) => {
    const response = await fetch(server.urls.serverUrl + path, {
      headers: { authorization: `Bearer ${getUser(user).token}` },
    });

    expect(await response.json()).toMatchObject(body);
  },
);

test("a deleted account's session stays invalid", async () => {
  await expect(
    getUser('deletedUser').apiClient.callEndpoint(getSessionEndpoint, {}),
  ).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('a stored document downloads with its recorded size', async () => {
  const { apiClient } = getUser('demoResident');
  const { items } = await apiClient.callEndpoint(listDocumentsEndpoint, { scope: 'association' });

  const { content } = await apiClient.downloadFile(downloadDocumentEndpoint, {
    documentId: items[0].id,
  });

  expect(content).toHaveLength(items[0].file.sizeBytes);
});

test('the household of an undone move-out is marked as cancelled', async () => {
  const households = await server.dependencies.database
    .selectFrom('households')
    .select(['startsOn', 'endsOn'])
    .where('isCancelled', '=', true)
    .execute();

  expect(households).toEqual([
    { startsOn: expect.not.stringMatching(/^1900/), endsOn: households[0].startsOn },
  ]);
});

test('a stored notification about a post has that post as its source', async () => {
  const notifications = await server.dependencies.database
    .selectFrom('notifications')
    .select(['path', 'sourceId'])
    .where('path', 'like', 'posts/%')
    .execute();

  expect(notifications).not.toEqual([]);
  expect(notifications.filter(({ path, sourceId }) => path !== `posts/${sourceId}`)).toEqual([]);
});

test('a stored dispute gets a refund deadline', async () => {
  const { items } = await getUser('demoAdmin').apiClient.callEndpoint(listSaleDisputesEndpoint, {});

  expect(items).toMatchObject([{ status: 'disputed', refundDueAt: expect.any(String) }]);
});
