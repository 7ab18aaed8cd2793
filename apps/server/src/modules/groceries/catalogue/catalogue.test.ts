import {
  getStoreEndpoint,
  importCatalogueEndpoint,
  listProductsEndpoint,
} from '@brf/contract/modules/groceries/store';
import { expect, test } from 'vitest';
import { attachTestWebhook } from '../../../../test/external-services/supplier-webhooks.ts';
import {
  createGroceryCustomer,
  importTestCatalogue,
  TEST_CATALOGUE,
} from '../../../../test/factories/groceries.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { readCatalogueFile } from './read-catalogue-file.ts';

const server = await setUpTestServer();

const HEADER = 'Artikelnummer;Namn;Kategori;Pris';

async function listProductNames(
  { resident }: Awaited<ReturnType<typeof createGroceryCustomer>>,
  filter = {},
) {
  const { items } = await resident.apiClient.callEndpoint(listProductsEndpoint, filter);
  return items.map(({ name }) => name);
}

test.each([
  [{}, ['Milk 1.5 l', 'Rye bread', 'Saffron']],
  [{ category: 'Dairy' }, ['Milk 1.5 l']],
  [{ search: 'BREAD' }, ['Rye bread']],
  [{ search: '%' }, []],
])('the filter %o lists %j', async (filter, expectedNames) => {
  expect(await listProductNames(await createGroceryCustomer(), filter)).toEqual(expectedNames);
});

test('an import replaces the catalogue', async () => {
  const customer = await createGroceryCustomer();

  const counts = await importTestCatalogue(
    customer.association,
    `${HEADER}\nmilk;Mjölk;Mejeri;22\nyeast;Jäst;Mejeri;2,50 kr`,
  );

  expect(counts).toEqual({
    createdCount: 1,
    updatedCount: 1,
    unchangedCount: 0,
    removedCount: 2,
    changeCount: 4,
    ignoredColumns: [],
    missingColumns: ['unitPrice', 'unit', 'available'],
    ignoredRows: [],
    ignoredRowCount: 0,
  });
  expect(await listProductNames(customer)).toEqual(['Jäst', 'Mjölk']);
});

test('importing the same file again changes nothing', async () => {
  const { association } = await createGroceryCustomer();

  expect(await importTestCatalogue(association, TEST_CATALOGUE)).toMatchObject({
    unchangedCount: 3,
  });
});

test('a preview saves nothing', async () => {
  const customer = await createGroceryCustomer();

  await customer.association.admin.apiClient.uploadFile(
    importCatalogueEndpoint,
    { mode: 'preview' },
    `${HEADER}\n1;Te;Dryck;30`,
  );

  expect(await listProductNames(customer)).toHaveLength(3);
});

test.each([
  ['2;Kaffe;Dryck;gratis', 'CELL_NOT_ACCEPTED'],
  ['2;Kaffe;Dryck;0', 'CELL_NOT_ACCEPTED'],
  ['2;Kaffe;Dryck;1.200', 'CELL_NUMBER_AMBIGUOUS'],
  ['2;;Dryck;60', 'CELL_REQUIRED'],
  ['1;Te;Dryck;31', 'ROW_CONFLICT'],
])('the row "%s" is refused with its number', async (row, code) => {
  const content = Buffer.from(`${HEADER}\n1;Te;Dryck;30\n${row}`);

  await expect(readCatalogueFile({ content })).rejects.toMatchObject({
    code,
    details: { rowNumber: 3 },
  });
});

test('the store posts a catalogue of 10,000 products', async () => {
  const { resident, store } = await createGroceryCustomer();
  const webhook = await attachTestWebhook(server, store.id);
  const products = Array.from({ length: 10_000 }, (_value, index) => ({
    sku: String(index),
    name: `Product ${index}`,
    category: `Category ${index % 2}`,
    priceOre: 1000,
  }));

  await webhook.postUpdate({ type: 'catalogue', products });

  expect(await resident.apiClient.callEndpoint(getStoreEndpoint, {})).toMatchObject({
    store: { productCount: 10_000, categories: ['Category 0', 'Category 1'] },
  });
});

test.each(['0,00', '0', '0 kr'])('the comparison price "%s" means none', async (unitPrice) => {
  const customer = await createGroceryCustomer();

  await importTestCatalogue(
    customer.association,
    `${HEADER};Jämförpris\nbag;Kasse;Övrigt;7;${unitPrice}`,
  );

  const { items } = await customer.resident.apiClient.callEndpoint(listProductsEndpoint, {});
  expect(items).toMatchObject([{ sku: 'bag', unitPriceOre: null }]);
});
