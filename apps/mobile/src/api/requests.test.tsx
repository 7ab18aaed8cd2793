import { setTimeout as sleep } from 'node:timers/promises';
import { getSessionEndpoint } from '@brf/contract/core/accounts';
import { getRegisterSummaryEndpoint, listOwnersEndpoint } from '@brf/contract/core/registers';
import {
  getApplicationEndpoint,
  listApplicationEntriesEndpoint,
} from '@brf/contract/modules/applications';
import {
  getConsumptionEndpoint,
  getLeaderboardEndpoint,
  getLeaderboardNameEndpoint,
} from '@brf/contract/modules/consumption';
import { getDutyEndpoint, listDutyCompletionsEndpoint } from '@brf/contract/modules/duties';
import { getEventEndpoint, listSignUpsEndpoint } from '@brf/contract/modules/events';
import {
  getPostEndpoint,
  listCommentsEndpoint,
  setHeartEndpoint,
} from '@brf/contract/modules/forum';
import { getGroceryOrderEndpoint } from '@brf/contract/modules/groceries';
import {
  getStoreEndpoint,
  getStoreSupplierEndpoint,
  listGroceryWindowsEndpoint,
  listProductsEndpoint,
} from '@brf/contract/modules/groceries/store';
import { getRoundEndpoint, listRoundVisitsEndpoint } from '@brf/contract/modules/inspections';
import {
  getDoorEndpoint,
  listGuestAccessesEndpoint,
  listLockEventsEndpoint,
} from '@brf/contract/modules/locks';
import { getMeetingEndpoint } from '@brf/contract/modules/meetings';
import { getVotingListEndpoint } from '@brf/contract/modules/meetings/attendance';
import {
  getMessageThreadEndpoint,
  listThreadEntriesEndpoint,
} from '@brf/contract/modules/messages';
import { getOwnSpacesEndpoint } from '@brf/contract/modules/spaces';
import type { BaseEndpoint } from '@brf/contract/protocol/endpoint';
import { moduleNameSchema } from '@brf/contract/protocol/module-names';
import { listBoardTasksEndpoint } from '@brf/contract/workflows/board';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { listOwnSubletsEndpoint } from '@brf/contract/workflows/sublets';
import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestFeeInvoice } from '../../../server/test/factories/fees.ts';
import { uploadTestPhoto } from '../../../server/test/factories/files.ts';
import { createTestNews, createTestPost } from '../../../server/test/factories/forum.ts';
import { createGroceryCustomer } from '../../../server/test/factories/groceries.ts';
import {
  createTestAssociation,
  createTestResident,
  createTestResidentAdmin,
} from '../../../server/test/factories/members.ts';
import { setUpServer } from '../../test/set-up-server.ts';
import { renderApp, restartApp, waitUntilStored } from '../../test/test-phone.tsx';
import { pressButton } from '../../test/user-actions.ts';
import { ApiClient } from './api-client.ts';
import { refetchChanges } from './queries.ts';

setUpServer();
afterEach(() => jest.restoreAllMocks());

function isScreenRequest({ method, path }: BaseEndpoint) {
  return method === 'GET' && path !== getSessionEndpoint.path;
}

/** Leaves every later request pending. Returns the requested paths. */
function withholdResponses() {
  const requestedPaths = new Set<string>();
  const callEndpoint = Reflect.get(ApiClient.prototype, 'callEndpoint');
  jest.spyOn(ApiClient.prototype, 'callEndpoint').mockImplementation(function (
    this: ApiClient,
    endpoint,
    input,
  ) {
    if (!isScreenRequest(endpoint)) {
      return callEndpoint.call(this, endpoint, input);
    }
    requestedPaths.add(endpoint.path);
    return new Promise(() => {});
  });
  return requestedPaths;
}

function getPaths(endpoints: BaseEndpoint[]) {
  return new Set(endpoints.map(({ path }) => path));
}

/** The feed has three posts. The last one arrives live, so the socket is connected. */
async function openFeed() {
  const resident = await createTestResident();
  await createTestPost(resident, { body: 'First post' });
  await createTestPost(resident);
  await renderApp(resident, 'forum');
  await screen.findByText('First post');
  const post = await createTestPost(resident, { body: 'Latest post' });
  await screen.findByText('Latest post');
  return { admin: resident.association.admin, postId: post.id };
}

/** Returns a client with a list on screen, whose requests stay pending. */
function observeUnansweredList(pageCount: number) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const pages = Array.from({ length: pageCount }, (_value, index) => index);
  new InfiniteQueryObserver(queryClient, {
    queryKey: ['/v1/posts'],
    queryFn: () => new Promise<number>(() => {}),
    initialData: { pages, pageParams: pages },
    initialPageParam: 0,
    getNextPageParam: (page) => page + 1,
    staleTime: Infinity,
    meta: { topics: ['posts'], inputValues: [] },
  }).subscribe(() => {});
  return queryClient;
}

test('Home reads one endpoint', async () => {
  const { resident } = await createTestFeeInvoice();
  await createTestNews(resident.association, { title: 'Headline' });
  const callEndpoint = jest.spyOn(ApiClient.prototype, 'callEndpoint');

  await waitUntilStored(await renderApp(resident), 'Headline');

  const endpoints = callEndpoint.mock.calls.map(([endpoint]) => endpoint).filter(isScreenRequest);
  expect(getPaths(endpoints)).toEqual(getPaths([getHomeEndpoint]));
});

test('a warm start shows the cached Home before any response', async () => {
  const resident = await createTestResident();
  await createTestNews(resident.association, { title: 'Cached headline' });
  const phone = await renderApp(resident);
  await waitUntilStored(phone, 'Cached headline');
  jest.spyOn(ApiClient.prototype, 'callEndpoint').mockReturnValue(new Promise(() => {}));

  await restartApp(phone);

  expect(await screen.findByText('Cached headline')).toBeOnTheScreen();
});

test.each([
  [
    'door',
    [getDoorEndpoint, listGuestAccessesEndpoint, listLockEventsEndpoint, listOwnSubletsEndpoint],
  ],
  ['consumption', [getConsumptionEndpoint, getLeaderboardEndpoint, getLeaderboardNameEndpoint]],
  ['posts/1', [getPostEndpoint, listCommentsEndpoint]],
  ['groceries', [getStoreEndpoint, listProductsEndpoint]],
  ['grocery-orders/1', [getGroceryOrderEndpoint, getStoreEndpoint]],
  ['admin/grocery-store', [getStoreEndpoint, getStoreSupplierEndpoint]],
  ['messages/1', [getMessageThreadEndpoint, listThreadEntriesEndpoint]],
  ['applications/1', [getApplicationEndpoint, listApplicationEntriesEndpoint]],
  ['spaces', [getOwnSpacesEndpoint]],
  ['meetings/1', [getMeetingEndpoint]],
  ['admin/meetings/1/check-in', [getMeetingEndpoint, getVotingListEndpoint]],
  ['admin/events/1/participants', [getEventEndpoint, listSignUpsEndpoint]],
  ['admin/inspections/1', [getRoundEndpoint, listRoundVisitsEndpoint]],
  ['admin/duties/1', [getDutyEndpoint, listDutyCompletionsEndpoint]],
  ['admin/registers', [getRegisterSummaryEndpoint, listOwnersEndpoint]],
])('the screen at %s sends all its requests before any response', async (path, endpoints) => {
  const association = await createTestAssociation({ modules: moduleNameSchema.options });
  const admin = await createTestResidentAdmin(association);
  const requestedPaths = withholdResponses();

  await renderApp(admin, path);

  // A link also mounts Home and the Board tab's badge, below its screen.
  await waitFor(() =>
    expect(requestedPaths).toEqual(
      getPaths([getHomeEndpoint, listBoardTasksEndpoint, ...endpoints]),
    ),
  );
});

test('the cart requests its windows without waiting for its prices', async () => {
  const { resident } = await createGroceryCustomer();
  await renderApp(resident, 'groceries');
  await pressButton('Add Rye bread');
  const requestedPaths = withholdResponses();

  await pressButton(/^Cart/);

  await waitFor(() => expect(requestedPaths).toContain(listGroceryWindowsEndpoint.path));
});

test("a neighbour's heart refetches one post and not the feed", async () => {
  const { admin, postId } = await openFeed();
  const callEndpoint = jest.spyOn(ApiClient.prototype, 'callEndpoint');

  await admin.apiClient.callEndpoint(setHeartEndpoint, { postId, isHearted: true });
  await screen.findByLabelText('Like, 1');

  const endpoints = callEndpoint.mock.calls.map(([endpoint]) => endpoint).filter(isScreenRequest);
  expect(endpoints.map(({ path }) => path)).toEqual([getPostEndpoint.path]);
});

test('a write waits for the refetch of a list with one page', async () => {
  const refetch = refetchChanges(observeUnansweredList(1), [{ topic: 'posts' }]);

  expect(await Promise.race([refetch, sleep(0, 'pending')])).toBe('pending');
});

test('a write refetches a list with several pages without waiting for it', async () => {
  const queryClient = observeUnansweredList(2);

  await refetchChanges(queryClient, [{ topic: 'posts' }]);

  expect(queryClient.isFetching()).toBe(1);
});

test('the feed loads a photo only as a thumbnail', async () => {
  const resident = await createTestResident();
  const photo = await uploadTestPhoto(resident);
  await createTestPost(resident, { photoIds: [photo.id] });
  const getImageSource = jest.spyOn(ApiClient.prototype, 'getImageSource');

  await renderApp(resident, 'forum');
  await screen.findByLabelText('Photo 1 of 1');

  expect(getImageSource.mock.calls).toEqual([[expect.stringContaining('thumbnail')]]);
});
