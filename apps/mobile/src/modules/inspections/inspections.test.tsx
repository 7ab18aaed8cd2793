import { addDays } from '@brf/contract/values/dates';
import { screen } from '@testing-library/react-native';
import { createTestCaretaker } from '../../../../server/test/factories/faults.ts';
import {
  answerTestVisit,
  createTestVisit,
  getTestVisit,
  listOwnTestVisits,
  VISIT_PERIOD,
} from '../../../../server/test/factories/inspections.ts';
import {
  createTestApartment,
  createTestAssociation,
} from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { chooseOption, fillField, openTab, pressButton } from '../../../test/user-actions.ts';

setUpServer();

const PERIOD = { ...VISIT_PERIOD, date: addDays(new Date().toISOString().slice(0, 10), 60) };

async function openRounds() {
  await openTab(/Board/);
  await pressButton('Property');
  await pressButton('Inspection rounds');
}

test('a resident answers from Home in three taps', async () => {
  const { resident, round } = await createTestVisit(PERIOD);
  await renderApp(resident);

  await pressButton(/How do we get in/);
  await chooseOption(/Use the service key/);
  await pressButton('Send answer');

  expect(await screen.findByText(/You can change your answer/)).toBeOnTheScreen();
  expect(await getTestVisit(round, resident)).toMatchObject({ answer: 'service_key' });
});

test('a caretaker opens a round from Home', async () => {
  const { resident } = await createTestVisit(PERIOD);
  await renderApp(await createTestCaretaker(resident.association));

  await pressButton(/Answers and results/);

  expect(await screen.findByRole('radio', { name: 'Remarks' })).toBeOnTheScreen();
});

test('the board creates a round and records a paper answer', async () => {
  const association = await createTestAssociation({ modules: ['inspections'] });
  await createTestApartment(association);
  await renderApp(association.admin);
  await openRounds();

  await pressButton('New round');
  await fillField('What is inspected', 'Radon');
  await pressButton('Create and notify');
  await pressButton(/^Radon/);
  await pressButton(/^Apt/);
  await pressButton('Record an answer');
  await chooseOption('Someone is at home');
  await pressButton('Save');

  expect(await screen.findByText('Recorded by the board')).toBeOnTheScreen();
});

test('one tap puts the missed apartments into a revisit', async () => {
  const { association, resident } = await createTestVisit(PERIOD);
  await answerTestVisit(resident, 'unavailable');
  await renderApp(association.admin);
  await openRounds();
  await pressButton(/^Ventilation inspection/);

  await pressButton('Book the revisit');

  expect(await screen.findByText(/Revisit booked/)).toBeOnTheScreen();
  expect(await listOwnTestVisits(resident)).toMatchObject([
    { date: addDays(PERIOD.date, 7), answer: null },
    { date: PERIOD.date, answer: 'unavailable' },
  ]);
});
