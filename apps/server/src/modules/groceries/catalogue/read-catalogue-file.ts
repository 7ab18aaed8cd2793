import { productFieldsSchema, type ProductFields } from '@brf/contract/modules/groceries/store';
import { formatAmount, MAX_AMOUNT_ORE } from '@brf/contract/values/money';
import { z } from 'zod';
import {
  createCellError,
  createValueError,
  parseCell,
  type Cell,
} from '../../../infrastructure/spreadsheets/cells.ts';
import { removeDuplicateRows } from '../../../infrastructure/spreadsheets/duplicate-rows.ts';
import { parseNumberCell } from '../../../infrastructure/spreadsheets/number-cells.ts';
import {
  readSpreadsheet,
  type SpreadsheetFile,
  type SpreadsheetReport,
} from '../../../infrastructure/spreadsheets/read-spreadsheet.ts';

const { shape } = productFieldsSchema;

const availabilitySchema = z.stringbool({
  truthy: ['', 'ja', 'j', 'yes', 'y', 'sant', 'true', '1'],
  falsy: ['nej', 'n', 'no', 'falskt', 'false', '0', 'slut'],
});

function removeCurrency(text: string): string {
  return text.replace(/^(kr|sek) ?| ?(kr|sek|:-)$/i, '');
}

/** Unlike an invoice, a product can cost less than the provider's minimum charge. */
function parseProductPriceCell(cell: Cell): number {
  const value = removeCurrency(cell.value);
  if (/^\d{1,3}[.,]\d{3}$/.test(value)) {
    throw createCellError('CELL_NUMBER_AMBIGUOUS', cell);
  }
  const priceOre = Math.round(parseNumberCell({ ...cell, value }) * 100);
  if (!shape.priceOre.safeParse(priceOre).success) {
    throw createValueError(cell, `${formatAmount(1)} – ${formatAmount(MAX_AMOUNT_ORE)}`);
  }
  return priceOre;
}

/** Store systems export an absent comparison price as an empty cell or as zero. */
function parseUnitPriceCell(cell: Cell): number | null {
  const isAbsent = /^(0+([.,]0+)?)?$/.test(removeCurrency(cell.value));
  return isAbsent ? null : parseProductPriceCell(cell);
}

/** A worker task. */
export async function readCatalogueFile(
  file: SpreadsheetFile,
): Promise<{ products: ProductFields[]; report: SpreadsheetReport }> {
  const { rows, createReport } = await readSpreadsheet(file, [
    { name: 'sku', aliases: ['Artikelnummer', 'Artikelnr', 'Art.nr'], isRequired: true },
    { name: 'name', aliases: ['Namn', 'Benämning', 'Produkt', 'Product'], isRequired: true },
    { name: 'category', aliases: ['Kategori', 'Varugrupp'], isRequired: true },
    { name: 'price', aliases: ['Pris', 'Pris (kr)'], isRequired: true },
    { name: 'unitPrice', aliases: ['Jämförpris', 'Jmf-pris'], isRequired: false },
    { name: 'unit', aliases: ['Enhet', 'Jämförenhet'], isRequired: false },
    { name: 'available', aliases: ['I lager', 'Tillgänglig', 'In stock'], isRequired: false },
  ]);
  const productRows = rows.map(({ rowNumber, getCell }) => ({
    rowNumber,
    product: {
      sku: parseCell(getCell('sku'), shape.sku, 'A–Z a–z 0–9 _ . -'),
      name: parseCell(getCell('name'), shape.name),
      category: parseCell(getCell('category'), shape.category),
      priceOre: parseProductPriceCell(getCell('price')),
      unitPriceOre: parseUnitPriceCell(getCell('unitPrice')),
      unit: parseCell(getCell('unit'), shape.unit),
      isAvailable: parseCell(getCell('available'), availabilitySchema, 'ja, nej, yes, no, 1, 0'),
    },
  }));
  const uniqueRows = removeDuplicateRows(productRows, ({ product }) => product.sku);
  return { products: uniqueRows.map(({ product }) => product), report: createReport(uniqueRows) };
}
