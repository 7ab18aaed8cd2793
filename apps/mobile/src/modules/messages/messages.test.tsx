import { screen } from '@testing-library/react-native';
import { listTestLetters } from '../../../../server/test/factories/delivery.ts';
import { TEST_PDF } from '../../../../server/test/factories/files.ts';
import {
  createTestApartment,
  createTestAssociation,
} from '../../../../server/test/factories/members.ts';
import {
  createMessagesResident,
  createResidentAndThread,
  createTestThreadEntry,
  listTestThreadEntries,
} from '../../../../server/test/factories/messages.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { chooseOption, fillField, pressButton } from '../../../test/user-actions.ts';

setUpServer();

test('a resident writes to the board', async () => {
  await renderApp(await createMessagesResident(), 'messages');

  await pressButton('Write to the board');
  await fillField('Subject', 'Bicycle room');
  await fillField('Message', 'Can we have another key?');
  await pressButton('Send');

  expect(await screen.findByText('Your household and the board')).toBeOnTheScreen();
  expect(await screen.findByText('Can we have another key?')).toBeOnTheScreen();
});

test("the board's answer appears in an open thread", async () => {
  const { resident, admin, threadId } = await createResidentAndThread();
  await renderApp(resident, `messages/${threadId}`);
  await screen.findByText('May we glaze our balcony?');

  await createTestThreadEntry(admin, threadId);

  expect(await screen.findByText(/The board\s·\sKarin Lindqvist/)).toBeOnTheScreen();
});

test('a board member writes a note with a PDF', async () => {
  const { admin, threadId } = await createResidentAndThread();
  const phone = await renderApp(admin, `messages/${threadId}`);
  phone.pickers.file = phone.files.createFile('Advice.pdf', TEST_PDF);

  await chooseOption('Internal note');
  await pressButton('Attach');
  await pressButton('Attach a PDF');
  await screen.findByText('Advice.pdf');
  await fillField('Only the board sees this', 'Ask the solicitor');
  await pressButton('Send');
  await screen.findByRole('button', { name: 'Advice.pdf' });

  const [note] = await listTestThreadEntries(admin, threadId);
  expect(note).toMatchObject({
    kind: 'note',
    body: 'Ask the solicitor',
    attachments: [{ name: 'Advice.pdf' }],
  });
});

test('the board writes to a household without the app', async () => {
  const association = await createTestAssociation({ modules: ['messages'] });
  await createTestApartment(association);
  await renderApp(association.admin, 'admin/messages/new');

  await pressButton(/^To/);
  await pressButton(/Without the app/);
  await fillField('Subject', 'Pram in the stairwell');
  await fillField('Message', 'Please move it by Friday.');
  await pressButton('Send');
  await screen.findByText('Handled by');

  expect(await listTestLetters(association)).toHaveLength(1);
});
