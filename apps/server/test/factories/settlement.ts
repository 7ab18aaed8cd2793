import { completeTestPayment, getTestInvoice, listTestLedgerEntries } from './billing.ts';
import { createTestFeeInvoice } from './fees.ts';

/** Creates a fee of 4,200 kr that is paid in the app. */
export async function createTestPaidFee() {
  const fee = await createTestFeeInvoice();
  const url = await completeTestPayment(fee.resident, fee.invoiceId);
  return {
    ...fee,
    url,
    getInvoice: () => getTestInvoice(fee.resident, fee.invoiceId),
    listLedgerAmounts: async (type: string) =>
      (await listTestLedgerEntries(url))
        .filter((entry) => entry.type === type)
        .map(({ amountOre }) => amountOre),
  };
}
