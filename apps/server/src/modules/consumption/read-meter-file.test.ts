import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readMeterFile } from './read-meter-file.ts';

const apartments = [{ id: 'apartment-id', apartmentNumber: '0901', normalisedNumber: '901' }];
const expectedReading = {
  apartmentNumber: '0901',
  kind: 'electricity',
  month: '2026-12',
  valueThousandths: 1_234_500,
};

function readFile(content: string | Buffer) {
  return readMeterFile({ content: Buffer.from(content) }, apartments, '2027-02-01');
}

test.each([
  ['the specified header', 'apartmentNumber,kind,month,value\n0901,electricity,2026-12,1234.5'],
  ['no header', '0901,electricity,2026-12,1234.5'],
  ['a title and no header', 'Mätvärden\n\n901;El;2026-12;1234,5'],
  ['Swedish headers', 'Värde;Lägenhetsnummer;Typ;Månad\n1 234,5;0901;el;2026-12'],
  [
    "Infometric's layout",
    '0901;2026-12-01;2026-12-31;EL;100;1334,5;1234,5;2469,00;;2,00;kWh;;;1;\r\n',
  ],
])('reads a file with %s', async (_variant, content) => {
  expect(await readFile(content)).toMatchObject({
    readings: [expectedReading],
    skippedApartments: [],
  });
});

test('reads .xlsx without a header, with numbers and dates', async () => {
  const month = { value: new Date('2026-12-01'), format: 'mmm-yy' };
  const content = await writeXlsxFile([[901, 'el', month, 1234.5]]).toBuffer();

  expect(await readFile(content)).toMatchObject({ readings: [expectedReading] });
});

test.each(['202612', '2026/12', '12/2026', 'dec-26', 'December 2026', '2026-12-01', '31.12.2026'])(
  'reads the month %s',
  async (month) => {
    expect(await readFile(`901;el;${month};1234,5`)).toMatchObject({ readings: [expectedReading] });
  },
);

test.each([
  ['', null],
  ['0', 0],
  ['4.235', 4235],
])('reads the water value "%s"', async (value, valueThousandths) => {
  expect(await readFile(`901;vatten;2026-12;${value}`)).toMatchObject({
    readings: [{ kind: 'water', valueThousandths }],
  });
});

test.each([
  { otherValue: '210,5', valueThousandths: 1234 },
  { otherValue: '210.5', valueThousandths: 1_234_000 },
])(
  'beside $otherValue, 1,234 kWh is $valueThousandths Wh',
  async ({ otherValue, valueThousandths }) => {
    const { readings } = await readFile(`901;el;2026-11;1,234\n901;el;2026-12;${otherValue}`);

    expect(readings[0]).toMatchObject({ valueThousandths });
  },
);

test('skips and lists other meters, whatever their rows hold', async () => {
  const file = await readFile(
    '901;el;2026-12;1234,5\nTvättstuga;el;2026-12;80\nTvättstuga;värme;2026-12;-2',
  );

  expect(file).toMatchObject({ readings: [expectedReading], skippedApartments: ['Tvättstuga'] });
});

test.each([
  ['901;el;2026-11;-1', 'CELL_READING_NEGATIVE'],
  ['901;el;2027-03;1', 'CELL_MONTH_IN_FUTURE'],
  ['901;el;01/02/2026;1', 'CELL_DATE_AMBIGUOUS'],
  ['901;el;2026-11;1,234', 'CELL_NUMBER_AMBIGUOUS'],
  ['901;el;2026-11;9999999999', 'CELL_NOT_ACCEPTED'],
  ['901;gas;2026-11;1', 'CELL_NOT_ACCEPTED'],
  ['901;el;2026-11;1;5', 'ROW_TOO_LONG'],
])('the first row %s gives %s', async (row, code) => {
  await expect(readFile(`${row}\n901;el;2026-12;5`)).rejects.toMatchObject({
    code,
    details: { rowNumber: 1 },
  });
});

test('two values for one key give both row numbers', async () => {
  await expect(readFile('901;el;2026-12;5\n0901;electricity;dec-26;6')).rejects.toMatchObject({
    code: 'ROW_CONFLICT',
    details: { otherRowNumber: 1, rowNumber: 2 },
  });
});

test.each([
  [
    'a quarter',
    '901;2026-10-01;2026-12-31;EL;0;900;900;900,00;;1,00;kWh;;;1;',
    'CELL_PERIOD_INVALID',
  ],
  [
    'another unit',
    '901;2026-12-01;2026-12-31;EL;0;1;1;900,00;;900,00;MWh;;;1;',
    'CELL_NOT_ACCEPTED',
  ],
])('refuses an Infometric row for %s', async (_variant, row, code) => {
  await expect(readFile(row)).rejects.toMatchObject({ code });
});

test('an incomplete header is not read by position', async () => {
  await expect(
    readFile('Lägenhet;Typ;Månad;Mätarställning\n901;el;2026-12;50927'),
  ).rejects.toMatchObject({ code: 'COLUMN_MISSING' });
});

test('an unknown kind is refused with the accepted kinds', async () => {
  await expect(readFile('Lgh;Typ;Månad;Värde\n901;gas;2026-11;1')).rejects.toMatchObject({
    details: {
      value: 'gas',
      acceptedValues:
        'water, vatten, cold water, kallvatten, hot water, varmvatten, electricity, el',
    },
  });
});
