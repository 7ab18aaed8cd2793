import { createListingEndpoint } from '@brf/contract/modules/marketplace';
import { screen } from '@testing-library/react-native';
import {
  completeTestOnboarding,
  submitTestCard,
} from '../../../../server/test/factories/billing.ts';
import {
  createTestDispute,
  createTestListingMessage,
  createTestPaidSale,
  createTestReservation,
  createTestThread,
  createTestTraders,
  createTradersAndListing,
  executeTestTransfers,
  setTestListingPrice,
} from '../../../../server/test/factories/marketplace.ts';
import {
  createTestResident,
  setTestModuleEnabled,
  type TestResident,
} from '../../../../server/test/factories/members.ts';
import { submitAndLoseResponse } from '../../../test/lost-responses.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp, restartApp } from '../../../test/test-phone.tsx';
import {
  chooseOption,
  fillField,
  pressBackButton,
  pressButton,
  waitUntilHidden,
} from '../../../test/user-actions.ts';

setUpServer();

async function switchPhone(resident: TestResident, path: string) {
  await screen.unmount();
  return renderApp(resident, path);
}

test('two residents complete a sale, from onboarding to payout', async () => {
  const { owner, neighbour } = await createTestTraders();
  const sellerPhone = await renderApp(owner, 'marketplace');
  sellerPhone.links.openBrowser = completeTestOnboarding;
  await pressButton('New listing');
  await pressButton(/Furniture for sale/);
  await pressButton('Activate payouts');
  await waitUntilHidden('Activate payouts');
  await fillField('Title', 'Armchair');
  await fillField('Price', '450');
  await screen.findByText(/^441,45\skr$/);
  await pressButton('Publish');
  await screen.findByText('Your listing is published');

  const buyerPhone = await switchPhone(neighbour, 'marketplace');
  let paymentUrl = '';
  buyerPhone.links.openBrowser = (url) => {
    paymentUrl = url;
    return submitTestCard(url);
  };
  await pressButton(/Armchair/);
  await pressButton('Buy');
  await pressButton(/^Pay 450,00\skr$/);
  await screen.findByText('Show receipt');
  await restartApp(buyerPhone, 'marketplace/own');
  await chooseOption('Purchases');
  await pressButton(/Armchair/);
  await pressButton('Confirm delivery');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
  expect(await executeTestTransfers(paymentUrl)).toEqual(['charge', 'payout']);
});

test('two residents complete a loan, from request to return', async () => {
  const { owner, neighbour, listingId } = await createTradersAndListing('lend');
  await renderApp(neighbour, `listings/${listingId}`);
  await pressButton('Request to borrow');
  await pressButton('Send request');
  await screen.findByText('Waiting');

  await switchPhone(owner, `listings/${listingId}`);
  await pressButton('Approve');
  await screen.findByText('Lent out');
  await pressButton('Mark as returned');
  await waitUntilHidden('Lent out');

  await switchPhone(neighbour, 'marketplace/own');
  await chooseOption('Loans and gifts');
  expect(await screen.findByText('Returned')).toBeOnTheScreen();
});

test('shows an error if the price changes while the listing is open', async () => {
  const { owner, neighbour, listingId } = await createTradersAndListing('sell');
  await renderApp(neighbour, `listings/${listingId}`);
  await screen.findByText('Buy');

  await setTestListingPrice(owner, listingId, 60_000);

  expect(await screen.findByText(/changed from 500,00\skr to 600,00\skr/)).toBeOnTheScreen();
});

test('shows a second buyer that the listing is reserved', async () => {
  const { owner, listingId } = await createTestReservation();

  await renderApp(await createTestResident(owner.association), `listings/${listingId}`);

  expect(await screen.findByText(/A neighbour is paying for this/)).toBeOnTheScreen();
  expect(screen.queryByText('Buy')).toBeNull();
});

test('an owner edits the price', async () => {
  const { owner, listingId } = await createTradersAndListing('sell');
  await renderApp(owner, `listings/${listingId}`);

  await pressButton('Listing options');
  await pressButton('Edit');
  await fillField('Price', '399,50');
  await pressButton('Save');

  expect(await screen.findByText(/399,50\skr/)).toBeOnTheScreen();
});

test('a message appears in an open thread', async () => {
  const { owner, neighbour, threadId } = await createTestThread();
  await renderApp(neighbour, `marketplace/messages/${threadId}`);
  await screen.findByText(/Only you and Nils Berg/);

  await createTestListingMessage(owner, threadId, 'Come by at six');

  expect(await screen.findByText('Come by at six')).toBeOnTheScreen();
});

test('a thread is marked as new until it has been opened', async () => {
  const { owner, neighbour, threadId } = await createTestThread();
  await createTestListingMessage(owner, threadId, 'Come by at six');
  await renderApp(neighbour, 'marketplace');
  await pressButton('Messages, 1');
  await screen.findByText('New');

  await pressButton(/Come by at six/);
  await screen.findByText('Come by at six');
  await pressBackButton();

  await screen.findByRole('button', { name: /Come by at six/ });
  await waitUntilHidden('New');
});

test('a buyer reports a problem', async () => {
  const { neighbour, saleId } = await createTestPaidSale();
  await renderApp(neighbour, `sales/${saleId}`);

  await pressButton('Report a problem');
  await fillField('What is wrong?', 'A shelf is missing');
  await pressButton('Send');

  expect(await screen.findByText(/paused until the seller refunds/)).toBeOnTheScreen();
});

test('an admin decides a dispute from its notification while the module is disabled', async () => {
  const { admin } = await createTestDispute();
  await setTestModuleEnabled(admin, 'marketplace', false);
  await renderApp(admin, 'notifications');

  await pressButton(/A buyer has reported a problem/);
  await pressButton('Refund the buyer');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('a later start date of a loan shifts the return date', async () => {
  const { neighbour, listingId } = await createTradersAndListing('lend');
  await renderApp(neighbour, `listings/${listingId}`);
  await pressButton('Request to borrow');

  await pressButton(/^From,/);
  await fillField('From', '2099-06-01');

  expect(await screen.findByLabelText('Return on, 1 Jun 2099')).toBeOnTheScreen();
});

test('the template "Looking to buy" publishes a purchase request', async () => {
  const { owner } = await createTestTraders();
  await renderApp(owner, 'marketplace');

  await pressButton('New listing');
  await pressButton(/Looking to buy/);
  await fillField('Title', 'High chair');
  await pressButton('Publish');

  expect(await screen.findByRole('button', { name: /High chair.*Wanted/ })).toBeOnTheScreen();
});

test('a template prompt that has no answer is not published', async () => {
  const { owner } = await createTestTraders();
  await renderApp(owner, 'marketplace');
  await pressButton('New listing');
  await pressButton(/Tool to lend/);
  await fillField('Title', 'Drill');
  await fillField('Description', 'Make and model: \nIncluded: Two batteries\nGood to know: ');

  await pressButton('Publish');
  await pressButton(/Drill/);

  expect(await screen.findByText('Included: Two batteries')).toBeOnTheScreen();
});

async function fillNewListing() {
  const { owner } = await createTradersAndListing('sell');
  const phone = await renderApp(owner, 'marketplace');
  await pressButton('New listing');
  await pressButton(/Furniture for sale/);
  await fillField('Title', 'Sofa');
  await fillField('Price', '200');
  return phone;
}

test('a listing that is resent with another price gets that price', async () => {
  await fillNewListing();
  await submitAndLoseResponse('Publish', createListingEndpoint);
  await fillField('Price', '2000');
  await pressButton('Publish');
  await screen.findByText(/Already saved: Sofa · 200,00\skr/);

  await pressButton('Save my changes to it');

  expect(await screen.findByText(/2\s000,00\skr/)).toBeOnTheScreen();
});

test('an unfinished listing survives a restart', async () => {
  const phone = await fillNewListing();

  await restartApp(phone, 'marketplace');
  await pressButton('New listing');
  await pressButton(/Furniture for sale/);

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('200');
});
