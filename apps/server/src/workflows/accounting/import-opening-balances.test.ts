import { importOpeningBalancesEndpoint } from '@brf/contract/workflows/accounting/household-accounts';
import { expect, test } from 'vitest';
import { getTestAccount, sumTestAccounts } from '../../../test/factories/ledger.ts';
import { createTestResident, type TestResident } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

function importBalance({ association, apartment }: TestResident, balance: string) {
  return association.admin.apiClient.uploadFile(
    importOpeningBalancesEndpoint,
    { mode: 'save' },
    `Lägenhetsnummer;Saldo\n${apartment.apartmentNumber};${balance}`,
  );
}

test.each([
  { cell: '4 200,50', balanceOre: 420_050 },
  { cell: '−800 kr', balanceOre: -80_000 },
])('$cell becomes the balance once, even if it is imported twice', async ({ cell, balanceOre }) => {
  const resident = await createTestResident();

  await importBalance(resident, cell);
  await importBalance(resident, cell);

  expect(await getTestAccount(resident)).toMatchObject({ balanceOre });
});

test('refuses a second, different opening balance', async () => {
  const resident = await createTestResident();
  await importBalance(resident, '4200');

  await expect(importBalance(resident, '4300')).rejects.toMatchObject({
    code: 'ROW_OPENING_BALANCE_EXISTS',
  });
});

test('an opening debt adds no revenue and no receivables to the books', async () => {
  const resident = await createTestResident();

  await importBalance(resident, '4200');

  expect(await sumTestAccounts(resident.association.admin)).toEqual({ 1510: 0 });
});
