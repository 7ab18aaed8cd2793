import { paymentSettingsLink } from '@brf/contract/core/billing';
import { APP_URL_PREFIX } from '@brf/contract/protocol/links';
import { screen, waitFor } from '@testing-library/react-native';
import { setFakeBehaviour } from '../../../../server/test/clients/control-client.ts';
import {
  completeTestOnboarding,
  onboardTestAssociation,
  payTestInvoice,
  startTestPayment,
  submitTestCard,
} from '../../../../server/test/factories/billing.ts';
import {
  createTestFeeInvoice,
  createTestFeePayer,
  setTestBankgiro,
} from '../../../../server/test/factories/fees.ts';
import {
  createTestGymResident,
  startTestGymSubscription,
} from '../../../../server/test/factories/gym.ts';
import { createTestAssociation } from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp, restartApp, waitUntilStored } from '../../../test/test-phone.tsx';
import { fillField, pressButton } from '../../../test/user-actions.ts';

setUpServer();

async function openFeeInvoice() {
  const fee = await createTestFeeInvoice();
  await setTestBankgiro(fee.admin, '999-9996');
  return { ...fee, phone: await renderApp(fee.resident, `payments/${fee.invoiceId}`) };
}

test('a declined card shows "Payment not completed" and leaves the invoice open', async () => {
  const { phone } = await openFeeInvoice();
  phone.links.openBrowser = (url) => submitTestCard(url, 'declined');

  await pressButton(/^Pay /);

  expect(await screen.findByText('Payment not completed')).toBeOnTheScreen();
  expect(screen.getByText('Unpaid')).toBeOnTheScreen();
});

test('an unreachable provider shows "Payment not completed"', async () => {
  await openFeeInvoice();
  await setFakeBehaviour('paymentProvider', { isFailing: true });

  await pressButton(/^Pay /);

  expect(await screen.findByText('Payment not completed')).toBeOnTheScreen();
});

test('a delayed payment shows the invoice as paid without user input', async () => {
  const { resident, invoiceId, phone } = await openFeeInvoice();
  const url = await startTestPayment(resident, invoiceId);
  phone.links.openBrowser = () => submitTestCard(url, 'delayed');
  await pressButton(/^Pay /);
  await screen.findByText('Payment not completed');

  await submitTestCard(url, 'succeeds');

  expect(await screen.findByText('Paid')).toBeOnTheScreen();
  expect(screen.queryByText('Payment not completed')).not.toBeOnTheScreen();
});

test('a receipt can be shared as a PDF', async () => {
  const { resident, invoiceId, phone } = await openFeeInvoice();
  await payTestInvoice(resident, invoiceId);

  await pressButton('Show receipt');
  await pressButton('Share');

  await waitFor(() =>
    expect(phone.files.sharedFiles).toMatchObject([
      { name: 'Receipt 1.pdf', contentType: 'application/pdf' },
    ]),
  );
});

test('the OCR reference can be copied', async () => {
  const { ocr, phone } = await openFeeInvoice();

  await pressButton('Copy OCR reference');

  expect(phone.system.copiedTexts).toEqual([ocr]);
});

test('cached invoices show offline after a restart', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  const phone = await renderApp(resident, 'payments');
  await waitUntilStored(phone, `"items":[{"id":"${invoiceId}"`);
  phone.network.goOffline();

  await restartApp(phone, 'payments');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await screen.findByText(/^4\s200,00\skr$/)).toBeOnTheScreen();
});

test('an admin activates payments through the provider’s onboarding', async () => {
  const { admin } = await createTestAssociation();
  const phone = await renderApp(admin, 'admin/payment-settings');
  phone.links.openBrowser = completeTestOnboarding;

  await pressButton('Activate payments');

  expect(await screen.findByText('Activated')).toBeOnTheScreen();
});

test('an admin requests a new payout account', async () => {
  const association = await createTestAssociation();
  await onboardTestAssociation(association);
  await renderApp(association.admin, 'admin/payment-settings');

  await pressButton('Replace the payout account');

  expect(await screen.findByText('New payout account')).toBeOnTheScreen();
});

test('joining the gym requires confirmation and leads to the invoice', async () => {
  const phone = await renderApp(await createTestGymResident(), 'gym');

  await pressButton('Start membership');

  expect(await screen.findByRole('button', { name: 'Pay' })).toBeOnTheScreen();
  expect(phone.system.confirmations).toHaveLength(1);
});

test('a cancelled gym membership shows its last day', async () => {
  const resident = await createTestGymResident();
  await startTestGymSubscription(resident);
  await renderApp(resident, 'gym');

  await pressButton('Cancel membership');

  expect(await screen.findByText('Valid until')).toBeOnTheScreen();
});

test('the return link, which Android also delivers to the app, leaves the invoice on screen', async () => {
  const { phone } = await openFeeInvoice();
  phone.links.openBrowser = async (url) => {
    await submitTestCard(url);
    phone.links.receiveUrl(APP_URL_PREFIX);
  };

  await pressButton(/^Pay /);
  await screen.findByText('Thank you, the invoice is paid');

  expect(await screen.findByRole('button', { name: 'Show receipt' })).toBeOnTheScreen();
});

test('a new bankgiro number waits, and can be cancelled', async () => {
  const { association } = await createTestFeePayer();
  await renderApp(association.admin, paymentSettingsLink.buildPath({}));
  await fillField('Bankgiro', '999-9996');
  await pressButton('Save');
  await screen.findByText('New bankgiro number: 999-9996');

  await pressButton('Cancel the change');

  expect(await screen.findByText('No change is waiting')).toBeOnTheScreen();
});
