import { listDutiesEndpoint } from '@brf/contract/modules/duties';
import { addMonthsToDate } from '@brf/contract/values/dates';
import { screen } from '@testing-library/react-native';
import { createTestAssociation } from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { openTab, pressButton, setSwitch } from '../../../test/user-actions.ts';

setUpServer();

test('the board adds a common duty, whose date follows the last one, and completes it', async () => {
  const { admin } = await createTestAssociation({ modules: ['duties'] });
  await renderApp(admin);
  await openTab(/Board/);
  await pressButton('Property');
  await pressButton('Recurring duties');
  await pressButton('Add a duty');

  await pressButton(/Lift inspection/);
  await setSwitch('It has been done before', true);
  await pressButton('Save');
  await screen.findByText(/Nobody is responsible/);
  const [duty] = (await admin.apiClient.callEndpoint(listDutiesEndpoint, {})).items;
  expect(duty.dueOn).toBe(addMonthsToDate(String(duty.lastDoneOn), 12));

  await pressButton(/Lift inspection/);
  await pressButton('Mark as done');
  await screen.findByText(/The next date becomes/);
  await pressButton('Mark as done');

  expect(await screen.findByText(/^Done \d/)).toBeOnTheScreen();
});
