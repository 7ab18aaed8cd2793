import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestNews } from '../../../../../server/test/factories/forum.ts';
import {
  createTestApartment,
  createTestAssociation,
  createTestResident,
} from '../../../../../server/test/factories/members.ts';
import { listTestNotifications } from '../../../../../server/test/factories/notifications.ts';
import { setUpServer } from '../../../../test/set-up-server.ts';
import { renderApp } from '../../../../test/test-phone.tsx';
import {
  chooseOption,
  fillField,
  pressBackButton,
  pressButton,
  setSwitch,
  waitUntilHidden,
} from '../../../../test/user-actions.ts';

setUpServer();

async function fillNewsForm() {
  await fillField('Headline', 'No water on Tuesday');
  await fillField('Text', 'From 9 to 12.');
}

async function toggleCheckbox(name: string) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

test('important news to an entrance opens its delivery report', async () => {
  const streetAddress = 'Lindvägen 2';
  const { association } = await createTestResident(undefined, { streetAddress });
  await createTestApartment(association, { apartmentNumber: '1203', streetAddress });
  await createTestApartment(association, { streetAddress: 'Lindvägen 4' });
  await renderApp(association.admin, 'admin/news/new');

  await fillNewsForm();
  await chooseOption('Chosen entrances');
  await toggleCheckbox(streetAddress);
  await setSwitch('Mark as important', true);
  await screen.findByText('Need a letter');
  await pressButton('Publish');

  expect(await screen.findByText('1 of 2 reached')).toBeOnTheScreen();
  expect(await screen.findByText('Apt 1203')).toBeOnTheScreen();
});

test('news to chosen apartments is published once one is chosen', async () => {
  const resident = await createTestResident(undefined, { apartmentNumber: '1203' });
  await renderApp(resident.association.admin, 'admin/news/new');
  await fillNewsForm();
  await chooseOption('Chosen apartments');
  await pressButton('Publish');
  await screen.findByText(/Choose at least one/);

  await pressButton(/Choose apartments/);
  await toggleCheckbox('1203');
  await pressButton('Close');
  await waitUntilHidden(/Choose at least one/);
  await pressButton('Publish');

  await waitFor(async () => expect(await listTestNotifications(resident)).toHaveLength(1));
});

test('news to owners warns of an apartment without an owner', async () => {
  const { association } = await createTestResident(undefined, { apartmentNumber: '1203' });
  await renderApp(association.admin, 'admin/news/new');

  await chooseOption('Owners only');

  expect(await screen.findByText(/Apartment 1203 has no owner on record/)).toBeOnTheScreen();
});

test('scheduled news shows its publication time and its period to the board', async () => {
  const association = await createTestAssociation();
  await renderApp(association.admin, 'news');
  await pressButton('Write news');

  await fillNewsForm();
  await setSwitch('Applies to a period', true);
  await setSwitch('Publish later', true);
  await pressButton('Schedule');

  expect(await screen.findByText('Scheduled: Tomorrow 08:00')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow 09:00–12:00')).toBeOnTheScreen();
});

test('the board sends a correction', async () => {
  const resident = await createTestResident();
  const news = await createTestNews(resident.association, { isImportant: true });
  await renderApp(resident.association.admin, `admin/news/${news.id}`);

  await fillField('Headline', 'New date');
  await setSwitch('Send as a correction', true);
  await pressButton('Send the correction');

  await screen.findByText('1 of 1 reached');
  expect(await listTestNotifications(resident)).toMatchObject([
    { title: 'Correction from the board' },
  ]);
});

test('the board prints a letter and marks it as delivered', async () => {
  const association = await createTestAssociation();
  await createTestApartment(association);
  await createTestNews(association, { isImportant: true });
  await renderApp(association.admin, 'admin/letters');

  await pressButton('Print 1 letter');
  await screen.findByRole('button', { name: /Share/ });
  await pressBackButton();
  await pressButton('Mark as delivered');

  expect(await screen.findByText('No letters are waiting')).toBeOnTheScreen();
});

test('reading news from Home marks its notification as read', async () => {
  const resident = await createTestResident();
  await createTestNews(resident.association);
  await renderApp(resident);

  await pressButton(/Annual meeting/);

  await waitFor(async () =>
    expect(await listTestNotifications(resident)).toMatchObject([{ isRead: true }]),
  );
});

test('the end date follows a later start date', async () => {
  const association = await createTestAssociation();
  await renderApp(association.admin, 'admin/news/new');
  await setSwitch('Applies to a period', true);

  await pressButton(/^Start date/);
  await fireEvent.changeText(screen.getByLabelText('Start date'), '2099-03-10');

  expect(await screen.findByRole('button', { name: /^End date, 10.Mar.2099/ })).toBeOnTheScreen();
});

test('a period that ends before it starts shows its error', async () => {
  const association = await createTestAssociation();
  await renderApp(association.admin, 'admin/news/new');
  await fillNewsForm();
  await setSwitch('Applies to a period', true);

  await pressButton(/^End time/);
  await fireEvent.changeText(screen.getByLabelText('End time'), '08:00');
  await pressButton('Publish');

  expect(await screen.findByText('The period must end after it starts')).toBeOnTheScreen();
});
