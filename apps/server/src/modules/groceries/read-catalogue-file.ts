import { productFieldsSchema, type ProductFields } from '@brf/contract/modules/groceries/store';
import { z } from 'zod';
import { iterateWithoutBlocking } from '../../infrastructure/iterate-without-blocking.ts';
import { createCellError, parseCell, type Cell } from '../../infrastructure/spreadsheets/cells.ts';
import { removeDuplicateRows } from '../../infrastructure/spreadsheets/duplicate-rows.ts';
import { parseNumberCell } from '../../infrastructure/spreadsheets/number-cells.ts';
import { readSpreadsheet } from '../../infrastructure/spreadsheets/read-spreadsheet.ts';

const { shape } = productFieldsSchema;

const availabilitySchema = z.stringbool({
  truthy: ['', 'ja', 'j', 'yes', 'y', 'sant', 'true', '1'],
  falsy: ['nej', 'n', 'no', 'falskt', 'false', '0', 'slut'],
});

/** Unlike an invoice, a product can cost less than the provider's minimum charge. */
function parseProductPriceCell(cell: Cell): number {
  const value = cell.value.replace(/^(kr|sek) ?| ?(kr|sek|:-)$/i, '');
  if (/^\d{1,3}[.,]\d{3}$/.test(value)) {
    throw createCellError('CELL_NUMBER_AMBIGUOUS', cell);
  }
  const priceOre = Math.round(parseNumberCell({ ...cell, value }) * 100);
  if (!shape.priceOre.safeParse(priceOre).success) {
    throw createCellError('CELL_INVALID', cell);
  }
  return priceOre;
}

export async function readCatalogueFile(content: Buffer): Promise<ProductFields[]> {
  const rows = await readSpreadsheet(content, [
    { name: 'sku', aliases: ['Artikelnummer', 'Artikelnr', 'Art.nr'], isRequired: true },
    { name: 'name', aliases: ['Namn', 'Benämning', 'Produkt', 'Product'], isRequired: true },
    { name: 'category', aliases: ['Kategori', 'Varugrupp'], isRequired: true },
    { name: 'price', aliases: ['Pris', 'Pris (kr)'], isRequired: true },
    { name: 'unitPrice', aliases: ['Jämförpris', 'Jmf-pris'], isRequired: false },
    { name: 'unit', aliases: ['Enhet', 'Jämförenhet'], isRequired: false },
    { name: 'available', aliases: ['I lager', 'Tillgänglig', 'In stock'], isRequired: false },
  ]);
  const productRows = await Array.fromAsync(
    iterateWithoutBlocking(rows),
    ({ rowNumber, getCell }) => ({
      rowNumber,
      product: {
        sku: parseCell(getCell('sku'), shape.sku),
        name: parseCell(getCell('name'), shape.name),
        category: parseCell(getCell('category'), shape.category),
        priceOre: parseProductPriceCell(getCell('price')),
        unitPriceOre:
          getCell('unitPrice').value === '' ? null : parseProductPriceCell(getCell('unitPrice')),
        unit: parseCell(getCell('unit'), shape.unit),
        isAvailable: parseCell(getCell('available'), availabilitySchema),
      },
    }),
  );
  return removeDuplicateRows(productRows, ({ product }) => product.sku).map(
    ({ product }) => product,
  );
}
