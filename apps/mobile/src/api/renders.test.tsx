import { addDays } from '@brf/contract/values/dates';
import { fireEvent, screen } from '@testing-library/react-native';
import { setServerTime } from '../../../server/test/clients/control-client.ts';
import { importTestBankPayments } from '../../../server/test/factories/accounting.ts';
import { createTestFault } from '../../../server/test/factories/faults.ts';
import {
  createTestFeeInvoice,
  createTestFeePayer,
  setTestFee,
} from '../../../server/test/factories/fees.ts';
import { createTestNews, createTestPost } from '../../../server/test/factories/forum.ts';
import {
  answerTestVisit,
  createTestRound,
  VISIT_PERIOD,
} from '../../../server/test/factories/inspections.ts';
import {
  checkInTestOwner,
  createTestMeetingOwner,
  createTestNotifiedMeeting,
} from '../../../server/test/factories/meetings.ts';
import {
  createTestApartment,
  createTestAssociation,
  createTestResident,
} from '../../../server/test/factories/members.ts';
import {
  createResidentAndThread,
  createTestThreadEntry,
} from '../../../server/test/factories/messages.ts';
import { registerTestOwner } from '../../../server/test/factories/registers.ts';
import { setUpServer } from '../../test/set-up-server.ts';
import { renderApp } from '../../test/test-phone.tsx';
import { fillField, pressButton, waitUntilHidden } from '../../test/user-actions.ts';
import * as textModule from '../ui/content/text.tsx';

setUpServer();

const TODAY = new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Stockholm' });

beforeEach(() => void jest.spyOn(textModule, 'Text'));
afterEach(() => jest.restoreAllMocks());

/** Returns the texts that match `pattern` and are rendered during `action`, without duplicates. */
async function listRenderedTexts(pattern: RegExp, action: () => Promise<unknown>) {
  const Text = jest.mocked(textModule.Text).mockClear();
  await action();
  const texts = Text.mock.calls.map(([{ children }]) => children);
  return [...new Set(texts.filter((text) => typeof text === 'string' && pattern.test(text)))];
}

/** The voting list has the owners Alva Sjöberg and Nils Berg. */
async function openCheckIn() {
  await setServerTime(`${addDays(TODAY, -35)}T12:00:00Z`);
  const { association, entryId } = await createTestMeetingOwner();
  await registerTestOwner(await createTestResident(association, { name: 'Nils Berg' }));
  const meeting = await createTestNotifiedMeeting(association, { date: TODAY });
  await setServerTime(new Date().toISOString());
  await renderApp(association.admin, `admin/meetings/${meeting.meetingId}/check-in`);
  await screen.findByText('Nils Berg');
  return () => checkInTestOwner(association, meeting, entryId);
}

async function openThread() {
  const { resident, admin, threadId } = await createResidentAndThread();
  await createTestThreadEntry(admin, threadId, { body: 'First answer' });
  await renderApp(resident, `messages/${threadId}`);
  await screen.findByText('First answer');
  return { admin, threadId };
}

test('a heart re-renders only its post', async () => {
  const resident = await createTestResident();
  await createTestPost(resident, { body: 'First post' });
  await createTestPost(resident, { body: 'Second post' });
  await renderApp(resident, 'forum');
  await screen.findByText('First post');

  const texts = await listRenderedTexts(/ post$/, async () => {
    await fireEvent.press(screen.getAllByLabelText('Like, 0')[0]);
    await screen.findByLabelText('Remove like, 1');
  });

  expect(texts).toEqual(['Second post']);
});

test('opening a vote re-renders no other row of the voting list', async () => {
  await openCheckIn();

  const texts = await listRenderedTexts(/^Nils Berg$/, async () => {
    await pressButton(/Alva Sjöberg/);
    await screen.findByText('Check in Alva Sjöberg');
  });

  expect(texts).toEqual([]);
});

test('a check-in on another phone re-renders only its row', async () => {
  const checkIn = await openCheckIn();

  const texts = await listRenderedTexts(/^(Alva Sjöberg|Nils Berg)$/, async () => {
    await checkIn();
    await screen.findByText('1 vote present');
  });

  expect(texts).toEqual(['Alva Sjöberg']);
});

test("a resident's answer re-renders only its row of the inspection round", async () => {
  const association = await createTestAssociation({ modules: ['inspections'] });
  const resident = await createTestResident(association, { apartmentNumber: '1' });
  await createTestApartment(association, { apartmentNumber: '2' });
  const { roundId } = await createTestRound(
    association,
    {},
    { ...VISIT_PERIOD, date: addDays(TODAY, 60) },
  );
  await renderApp(association.admin, `admin/inspections/${roundId}`);
  await screen.findByText(/^Apt\s2/);

  const texts = await listRenderedTexts(/^Apt\s/, async () => {
    await answerTestVisit(resident, 'service_key');
    await screen.findByRole('button', { name: /^Apt\s1.*key/ });
  });

  expect(texts).toEqual([expect.stringMatching(/^Apt\s1/)]);
});

test('typing a message re-renders no timeline entry', async () => {
  await openThread();

  expect(await listRenderedTexts(/ answer$/, () => fillField('Write a message', 'Thanks'))).toEqual(
    [],
  );
});

test('a new timeline entry re-renders no earlier one', async () => {
  const { admin, threadId } = await openThread();

  const texts = await listRenderedTexts(/ answer$/, async () => {
    await createTestThreadEntry(admin, threadId, { body: 'Second answer' });
    await screen.findByText('Second answer');
  });

  expect(texts).toEqual(['Second answer']);
});

test('a new board task re-renders no other task', async () => {
  const { resident, admin } = await createResidentAndThread();
  await renderApp(admin, 'admin');
  await screen.findByText(/messages/i);

  const texts = await listRenderedTexts(/messages|fault reports/i, async () => {
    await createTestFault(resident);
    await screen.findByText('New fault reports');
  });

  expect(texts).toEqual(['New fault reports']);
});

test('a new letter re-renders no other row of the print queue', async () => {
  const association = await createTestAssociation();
  await createTestApartment(association, { apartmentNumber: '1' });
  await createTestNews(association, { isImportant: true });
  const { id } = await createTestApartment(association, { apartmentNumber: '2' });
  await renderApp(association.admin, 'admin/letters');
  await screen.findByText(/^Apt\s1/);

  const texts = await listRenderedTexts(/^Apt\s/, async () => {
    await createTestNews(association, {
      isImportant: true,
      audience: { type: 'apartments', ids: [id] },
    });
    await screen.findByText(/^Apt\s2/);
  });

  expect(texts).toEqual([expect.stringMatching(/^Apt\s2/)]);
});

/** The list has the invoices of apartments 1 and 2. */
async function openInvoices() {
  const resident = await createTestFeePayer({ apartmentNumber: '1' });
  await setTestFee(await createTestResident(resident.association, { apartmentNumber: '2' }));
  const invoice = await createTestFeeInvoice(resident);
  await renderApp(invoice.admin, 'admin/accounting');
  await pressButton('Show the month’s invoices');
  await screen.findByText(/^Apt\s2/);
  return invoice;
}

test('a search renders only the matching invoice', async () => {
  const { ocr } = await openInvoices();

  const texts = await listRenderedTexts(/^Apt\s/, async () => {
    await fillField('Search', ocr);
    await waitUntilHidden(/^Apt\s2/);
    await screen.findByText(/^Apt\s1/);
  });

  expect(texts).toEqual([expect.stringMatching(/^Apt\s1/)]);
});

test('a payment re-renders only its invoice', async () => {
  const { admin, ocr } = await openInvoices();

  const texts = await listRenderedTexts(/^Apt\s/, async () => {
    await importTestBankPayments(admin, [{ amountOre: 100_000, references: ocr }]);
    await screen.findByText('Partly paid');
  });

  expect(texts).toEqual([expect.stringMatching(/^Apt\s1/)]);
});
