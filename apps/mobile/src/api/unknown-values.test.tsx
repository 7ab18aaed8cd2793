import * as response from '@brf/contract/response';
import { screen } from '@testing-library/react-native';
import {
  createResidentAndResource,
  createTestBooking,
} from '../../../server/test/factories/bookings.ts';
import { createTestFeeInvoice } from '../../../server/test/factories/fees.ts';
import { createTestDoor } from '../../../server/test/factories/locks.ts';
import { setUpServer } from '../../test/set-up-server.ts';
import { renderApp } from '../../test/test-phone.tsx';
import { pressButton } from '../../test/user-actions.ts';

setUpServer();
afterEach(() => jest.restoreAllMocks());

/** Replaces the named fields in every response body before the app decodes it. */
function injectValues(values: Record<string, unknown>) {
  const { decodeResponse } = response;
  jest.spyOn(response, 'decodeResponse').mockImplementation((endpoint, { status, body }) =>
    decodeResponse(endpoint, {
      status,
      body: body && JSON.stringify(JSON.parse(body), (name, value) => values[name] ?? value),
    }),
  );
}

test('the door opens with an unknown role and an unknown module', async () => {
  const { resident } = await createTestDoor();
  injectValues({ role: 'added_later', enabledModules: ['locks', 'added_later'] });
  await renderApp(resident, 'door');

  await pressButton('Unlock');

  expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
});

test('an invoice of an unknown kind and status is listed with a neutral label', async () => {
  const { resident } = await createTestFeeInvoice();
  injectValues({ kind: 'added_later', status: 'added_later' });

  await renderApp(resident, 'payments');

  expect(await screen.findByText('Other')).toBeOnTheScreen();
});

test('a booking of an unknown kind of resource is on Home', async () => {
  const { resident, resource } = await createResidentAndResource({ name: 'Roof terrace' });
  const tomorrow = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
  await createTestBooking(resident, resource, `${tomorrow}T12:00:00Z`);
  injectValues({ resourceKind: 'added_later' });

  await renderApp(resident);

  expect(await screen.findByText('Roof terrace')).toBeOnTheScreen();
});
