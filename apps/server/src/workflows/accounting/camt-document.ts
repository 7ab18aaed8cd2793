import { once } from 'node:events';
import { MessageChannel, Worker } from 'node:worker_threads';
import { ApiError } from '@brf/contract/errors';
import { dateSchema } from '@brf/contract/values/fields';
import { z } from 'zod';

const MAX_TEXT_LENGTH = 140;

/** The parser returns an empty element as an empty string. */
function createElementSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  return z.preprocess((value) => (value === '' ? {} : value), z.object(shape));
}

const textSchema = z
  .string()
  .transform((text) => text.replace(/\p{Cc}/gu, ' ').slice(0, MAX_TEXT_LENGTH));
const amountSchema = z
  .object({ '#text': z.string().regex(/^(?=\.?\d)\d{0,10}(\.\d{0,2}0*)?$/), '@_Ccy': z.string() })
  .transform((amount) => ({
    ore: Math.round(Number(amount['#text']) * 100),
    currency: amount['@_Ccy'],
  }));
const bookingDateSchema = z
  .object({ Dt: z.string().optional(), DtTm: z.string().optional() })
  .transform(({ Dt, DtTm }) => (Dt ?? DtTm ?? '').slice(0, 10))
  .pipe(dateSchema);
const nameShape = { Nm: textSchema.optional() };

const remittanceSchema = createElementSchema({
  CdtrRefInf: createElementSchema({ Ref: textSchema.optional() }).optional(),
  RfrdDocInf: z.array(createElementSchema({ Nb: textSchema.optional() })).optional(),
  RfrdDocAmt: createElementSchema({
    RmtdAmt: amountSchema.optional(),
    CdtNoteAmt: amountSchema.optional(),
  }).optional(),
});

const transactionSchema = createElementSchema({
  Refs: createElementSchema({ AcctSvcrRef: textSchema.optional() }).optional(),
  Amt: amountSchema.optional(),
  AmtDtls: createElementSchema({ TxAmt: z.object({ Amt: amountSchema }).optional() }).optional(),
  RltdPties: createElementSchema({
    Dbtr: createElementSchema({
      ...nameShape,
      Pty: createElementSchema(nameShape).optional(),
    }).optional(),
  }).optional(),
  RmtInf: createElementSchema({
    Strd: z.array(remittanceSchema).optional(),
    Ustrd: z.array(textSchema).optional(),
  }).optional(),
});
export type CamtTransaction = z.output<typeof transactionSchema>;

const entrySchema = z.object({
  Amt: amountSchema,
  CdtDbtInd: z.enum(['CRDT', 'DBIT']),
  RvslInd: z.stringbool().default(false),
  Sts: z.union([z.string(), z.object({ Cd: z.string().optional() }).transform(({ Cd }) => Cd)]),
  BookgDt: bookingDateSchema.optional(),
  ValDt: bookingDateSchema.optional(),
  AcctSvcrRef: textSchema.optional(),
  NtryRef: textSchema.optional(),
  NtryDtls: z
    .array(createElementSchema({ TxDtls: z.array(transactionSchema).default([]) }))
    .default([]),
});
export type CamtEntry = z.output<typeof entrySchema>;

const reportsSchema = z.array(createElementSchema({ Ntry: z.array(z.unknown()).default([]) }));
const fileSchema = z.object({
  Document: z.union([
    z
      .object({ BkToCstmrDbtCdtNtfctn: z.object({ Ntfctn: reportsSchema }) })
      .transform((document) => document.BkToCstmrDbtCdtNtfctn.Ntfctn),
    z
      .object({ BkToCstmrStmt: z.object({ Stmt: reportsSchema }) })
      .transform((document) => document.BkToCstmrStmt.Stmt),
  ]),
});

async function parseXmlInWorker(text: string): Promise<unknown> {
  // The result has its own channel, because `node --watch` also posts messages on the worker's.
  const { port1, port2 } = new MessageChannel();
  const worker = new Worker(new URL('camt-parser-worker.ts', import.meta.url), {
    workerData: { text, resultPort: port2 },
    transferList: [port2],
  });
  // Waiting for the exit rejects with the worker's error.
  const [[document]] = await Promise.all([once(port1, 'message'), once(worker, 'exit')]);
  return document;
}

async function parseEntryElements(content: Buffer): Promise<unknown[]> {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(content);
    // camt has no DTD, and a DTD is the only way to declare entities that expand.
    if (/<!DOCTYPE/i.test(text)) {
      throw new Error('The document has a DTD');
    }
    const document = await parseXmlInWorker(text.trim());
    return fileSchema.parse(document).Document.flatMap(({ Ntry }) => Ntry);
  } catch (cause) {
    throw new ApiError('BANK_FILE_UNREADABLE', {}, { cause });
  }
}

/** Returns the entries of every notification in a camt.054 file, or of every statement in a camt.053 file. */
export async function parseCamtEntries(content: Buffer): Promise<CamtEntry[]> {
  const elements = await parseEntryElements(content);
  return elements.map((element, index) => {
    const result = entrySchema.safeParse(element);
    if (!result.success) {
      const path = result.error.issues[0]?.path.filter((name) => /^[A-Z]/.test(String(name)));
      throw new ApiError('BANK_FILE_INVALID', { entryNumber: index + 1, element: path?.join('/') });
    }
    return result.data;
  });
}
