import { ApiError } from '@brf/contract/errors';
import { dateSchema } from '@brf/contract/values/fields';
import { z } from 'zod';
import { parseXml } from '../../../infrastructure/xml/parse-xml.ts';
import { removeNonDigits, type BankFile } from './bank-file.ts';

const MAX_TEXT_LENGTH = 140;
const REPEATED_ELEMENTS = [
  'Ntfctn',
  'Stmt',
  'Ntry',
  'NtryDtls',
  'TxDtls',
  'Strd',
  'Ustrd',
  'RfrdDocInf',
  'AddtlRmtInf',
];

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
  .object({ '#text': z.string().regex(/^(?=\.?\d)\d{0,10}(\.\d{0,2}0*)?$/), '@Ccy': z.string() })
  .transform((amount) => ({
    ore: Math.round(Number(amount['#text']) * 100),
    currency: amount['@Ccy'],
  }));
const bookingDateSchema = z
  .object({ Dt: z.string().optional(), DtTm: z.string().optional() })
  .transform(({ Dt, DtTm }) => (Dt ?? DtTm ?? '').slice(0, 10))
  .pipe(dateSchema);
const nameShape = { Nm: textSchema.optional() };

const accountSchema = createElementSchema({
  Id: createElementSchema({
    IBAN: textSchema.optional(),
    Othr: createElementSchema({
      Id: textSchema.optional(),
      SchmeNm: createElementSchema({ Prtry: textSchema.optional() }).optional(),
    }).optional(),
  }).optional(),
}).transform(({ Id }) => ({
  digits: removeNonDigits(Id?.IBAN ?? Id?.Othr?.Id ?? ''),
  isBankgiro: Id?.Othr?.SchmeNm?.Prtry === 'BGNR',
}));

const remittanceSchema = createElementSchema({
  AddtlRmtInf: z.array(textSchema).optional(),
  CdtrRefInf: createElementSchema({ Ref: textSchema.optional() }).optional(),
  RfrdDocInf: z.array(createElementSchema({ Nb: textSchema.optional() })).optional(),
  RfrdDocAmt: createElementSchema({
    RmtdAmt: amountSchema.optional(),
    CdtNoteAmt: amountSchema.optional(),
  }).optional(),
});

const transactionSchema = createElementSchema({
  Refs: createElementSchema({
    AcctSvcrRef: textSchema.optional(),
    EndToEndId: textSchema.optional(),
  }).optional(),
  Amt: amountSchema.optional(),
  AmtDtls: createElementSchema({ TxAmt: z.object({ Amt: amountSchema }).optional() }).optional(),
  AddtlTxInf: textSchema.optional(),
  RltdPties: createElementSchema({
    CdtrAcct: accountSchema.optional(),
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
  AddtlNtryInf: textSchema.optional(),
  NtryDtls: z
    .array(createElementSchema({ TxDtls: z.array(transactionSchema).default([]) }))
    .default([]),
});
export type CamtEntry = z.output<typeof entrySchema>;

const reportsSchema = z.array(
  createElementSchema({ Acct: accountSchema.optional(), Ntry: z.array(z.unknown()).default([]) }),
);
const fileSchema = z.object({
  Document: z.union([
    z
      .object({ BkToCstmrDbtCdtNtfctn: z.object({ Ntfctn: reportsSchema }) })
      .transform((document) => ({
        format: 'camt054' as const,
        reports: document.BkToCstmrDbtCdtNtfctn.Ntfctn,
      })),
    z.object({ BkToCstmrStmt: z.object({ Stmt: reportsSchema }) }).transform((document) => ({
      format: 'camt053' as const,
      reports: document.BkToCstmrStmt.Stmt,
    })),
  ]),
});

function parseReports(content: Uint8Array): z.output<typeof fileSchema>['Document'] {
  try {
    const document = parseXml(content, REPEATED_ELEMENTS);
    return fileSchema.parse(document).Document;
  } catch (cause) {
    throw new ApiError('BANK_FILE_UNREADABLE', {}, { cause });
  }
}

/** Returns the entries of every notification in a camt.054 file, or of every statement in a camt.053 file. */
export function parseCamtDocument(
  content: Uint8Array,
): Pick<BankFile, 'format' | 'account'> & { entries: CamtEntry[] } {
  const { format, reports } = parseReports(content);
  const entries = reports
    .flatMap(({ Ntry }) => Ntry)
    .map((element, index) => {
      const result = entrySchema.safeParse(element);
      if (!result.success) {
        const path = result.error.issues[0]?.path.filter((name) => /^[A-Z]/.test(String(name)));
        throw new ApiError('BANK_FILE_INVALID', {
          entryNumber: index + 1,
          element: path?.join('/'),
        });
      }
      return result.data;
    });
  return { format, entries, account: reports[0]?.Acct?.digits ?? '' };
}
