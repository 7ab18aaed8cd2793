import { addMonths } from '@brf/contract/values/dates';
import { screen } from '@testing-library/react-native';
import {
  createHistoryRows,
  createMonthRows,
  createTestMeteredResident,
  getPreviousMonth,
  importTestReadings,
} from '../../../../server/test/factories/consumption.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { chooseOption, fillField, pressButton, setSwitch } from '../../../test/user-actions.ts';
import { getAxisMaximum } from './chart-axis.ts';

setUpServer();

const month = getPreviousMonth();

async function openConsumption(rows: string[]) {
  const resident = await createTestMeteredResident();
  await importTestReadings(resident, rows);
  await renderApp(resident, 'consumption');
}

test("an admin's import reaches the resident's chart", async () => {
  const resident = await createTestMeteredResident();
  const phone = await renderApp(resident.association.admin, 'admin/meter-readings');
  phone.pickers.file = phone.files.createFile(
    'readings.csv',
    createMonthRows(month, [6, 7, 8, 9, 10]).join('\n'),
  );

  await pressButton('Choose file');
  await pressButton('Import');
  await screen.findByText('The file has been imported');
  await screen.unmount();
  await renderApp(resident);
  await pressButton('Consumption');

  expect(await screen.findByRole('radio', { name: /, 6\sm³/, checked: true })).toBeOnTheScreen();
});

test('the latest month is compared with the median', async () => {
  await openConsumption(createMonthRows(month, [6, 7, 8, 9, 10]));

  expect(await screen.findByText('25 % below the median')).toBeOnTheScreen();
});

test("the leaderboard shows points without the neighbours' names", async () => {
  await openConsumption(createMonthRows(month, [6, 7, 8, 9, 10]));

  expect(await screen.findAllByText('10 pts')).toHaveLength(2);
  expect(screen.getAllByText('A neighbour')).toHaveLength(4);
});

test('the preview lists skipped meters and hidden months', async () => {
  const { association } = await createTestMeteredResident(`${month}-15`);
  const phone = await renderApp(association.admin, 'admin/meter-readings');
  phone.pickers.file = phone.files.createFile(
    'readings.csv',
    `1;el;${month};90\nTvättstuga;el;${month};700`,
  );

  await pressButton('Choose file');

  expect(await screen.findByText(/not among your apartments: Tvättstuga/)).toBeOnTheScreen();
  expect(screen.getByText(/months will be hidden for: 1\./)).toBeOnTheScreen();
});

test('tapping a bar shows its value, the median and the same month last year', async () => {
  await openConsumption([
    ...createMonthRows(month, [1]),
    ...createMonthRows(addMonths(month, -1), [5.5, 6, 7, 8, 9]),
    ...createMonthRows(addMonths(month, -13), [4.2]),
  ]);

  await chooseOption(/5,5\sm³/);

  expect(await screen.findByText('5,5 m³')).toBeOnTheScreen();
  expect(screen.getByText('7 m³')).toBeOnTheScreen();
  expect(screen.getByText('4,2 m³')).toBeOnTheScreen();
});

test.each([
  { values: [0, 0], expectedMaximum: 1 },
  { values: [0, 5.8], expectedMaximum: 6 },
  { values: [190, 262], expectedMaximum: 300 },
  { values: [6, 7, 412], expectedMaximum: 16 },
])('the axis for $values ends at $expectedMaximum', ({ values, expectedMaximum }) => {
  expect(getAxisMaximum(values)).toBe(expectedMaximum);
});

test('a missing month shows "No data"', async () => {
  await openConsumption(createMonthRows(month, [1]));

  await pressButton('Previous month');

  expect(await screen.findByRole('heading', { name: 'No data' })).toBeOnTheScreen();
});

test('shows the reason for an omitted median', async () => {
  await openConsumption(createMonthRows(month, [1, 2]));

  expect(await screen.findByText(/fewer than 5 apartments reported/)).toBeOnTheScreen();
});

test("an earlier year's points show their reason", async () => {
  await openConsumption([
    ...createMonthRows(month, [1]),
    ...createMonthRows('2021-03', [1, 2, 3, 4, 5]),
  ]);

  await chooseOption('2021');
  await screen.findByText('Green contest 2021');
  await pressButton(/Your points/);

  expect(await screen.findByText('Below the median')).toBeOnTheScreen();
});

test('a resident chooses to show their name', async () => {
  await openConsumption(createMonthRows(month, [1]));

  await setSwitch('Show my name on the leaderboard', true);

  expect(await screen.findByText('Shown as Alva Sjöberg')).toBeOnTheScreen();
});

test('a price that the admin sets gives an estimated cost', async () => {
  const resident = await createTestMeteredResident();
  await importTestReadings(resident, createMonthRows(month, [2]));
  await renderApp(resident.association.admin, 'admin/tariffs');

  await fillField('Water, kr per m³', '48,50');
  await pressButton('Save');
  await screen.findByText('Saved');
  await screen.unmount();
  await renderApp(resident, 'consumption');

  expect(await screen.findByText('97,00 kr')).toBeOnTheScreen();
});

test('a possible leak has a shortcut to the fault form', async () => {
  await openConsumption(createHistoryRows(month, [4, 4, 4, 20]));

  await pressButton('Report a fault');

  expect(await screen.findByLabelText('Description')).toBeOnTheScreen();
});
