import { expect, test } from 'vitest';
import { readPdfPages, readPdfTextItems } from '../../../test/read-pdf.ts';
import type { Block, Letter } from './printed-document.ts';
import { renderPdf } from './render-pdf.ts';

function createDocument(fields: Partial<Letter>) {
  return {
    language: 'sv' as const,
    sender: { name: 'Brf Linden', lines: [] },
    heading: 'Rubrik',
    blocks: [],
    ...fields,
  };
}

async function renderDocument(fields: Partial<Letter>) {
  const { content } = await renderPdf('Title', [createDocument(fields)]);
  return content;
}

function renderParagraph(text: string) {
  return renderDocument({ blocks: [{ type: 'paragraph', text }] });
}

function createTable(rowCount: number): Block {
  return {
    type: 'table',
    columns: [{ header: 'Medlem', width: 1 }],
    rows: Array.from({ length: rowCount }, () => ['Alva Berg']),
  };
}

test.each([
  ['Arabic', 'مرحبا', 'NotoSansArabic'],
  ['Tigrinya', 'ሰላም', 'NotoSansEthiopic'],
  ['Thai', 'สวัสดี', 'NotoSansThai'],
])('embeds a font for %s', async (_language, text, fontName) => {
  const content = await renderParagraph(text);

  expect(content.includes(fontName)).toBe(true);
});

test('an amount after an Arabic name keeps the order of its digits', async () => {
  const [page] = await readPdfPages(await renderParagraph('Betalt av محمد علي 4 250 kronor'));

  expect(page).toContain('4 250 kronor');
});

test('an Arabic paragraph starts at the right margin', async () => {
  const items = await readPdfTextItems(await renderParagraph('مرحبا'));

  expect(items.at(-1)?.leftMm).toBeGreaterThan(170);
});

test('prints Typst markup as text', async () => {
  const text = '#pagebreak() *bold* $x$ <label> "quoted"';

  const pages = await readPdfPages(await renderParagraph(text));

  expect(pages).toEqual([expect.stringContaining(text)]);
});

test('wraps 10,000 unbroken characters without losing any', async () => {
  const pages = await readPdfPages(await renderParagraph('W'.repeat(10_000)));

  expect(pages.join('').match(/W/g)).toHaveLength(10_000);
});

test('prints the recipient in the envelope window', async () => {
  const content = await renderDocument({ recipient: { name: 'Alva Berg', lines: [] } });

  expect(await readPdfTextItems(content)).toContainEqual({
    text: 'Alva Berg',
    leftMm: 118,
    topMm: 45,
  });
});

test('repeats the table header and numbers each page', async () => {
  const pages = await readPdfPages(await renderDocument({ blocks: [createTable(50)] }));

  expect(pages).toEqual([
    expect.stringMatching(/Medlem.*1 \(2\)/s),
    expect.stringMatching(/Medlem.*2 \(2\)/s),
  ]);
});

test('each document numbers its own pages', async () => {
  const document = createDocument({ blocks: [createTable(50)] });

  const { content } = await renderPdf('Title', [document, document]);

  expect((await readPdfPages(content))[2]).toContain('1 (2)');
});

test('keeps the order of documents across batches', async () => {
  const headings = Array.from({ length: 60 }, (_value, index) => `Brev ${index}.`);
  const documents = headings.map((heading) =>
    createDocument({ heading, subtitle: 'text '.repeat(200) }),
  );

  const { content } = await renderPdf('Title', documents);

  expect(await readPdfPages(content)).toEqual(
    headings.map((heading) => expect.stringContaining(heading)),
  );
});

test('refuses a document that would exhaust memory', async () => {
  await expect(renderDocument({ blocks: [createTable(20_000)] })).rejects.toMatchObject({
    code: 'FILE_TOO_COMPLEX',
  });
});
