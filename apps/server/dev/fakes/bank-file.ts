export interface BankFileTransaction {
  amountOre: number;
  /** An OCR reference, or the amount for each of several. */
  references?: string | Record<string, number>;
  message?: string;
  payerName?: string;
  bankReference?: string;
}

export interface BankFileEntry {
  transactions: BankFileTransaction[];
  bookedOn?: string;
  direction?: 'CRDT' | 'DBIT';
  status?: 'BOOK' | 'PDNG';
  currency?: string;
  isReversal?: boolean;
}

function renderAmount(element: string, amountOre: number, currency = 'SEK'): string {
  return `<${element} Ccy="${currency}">${(amountOre / 100).toFixed(2)}</${element}>`;
}

function renderTransaction({
  amountOre,
  references = {},
  message = '',
  payerName = '',
  bankReference = '',
}: BankFileTransaction): string {
  const shares = typeof references === 'string' ? { [references]: amountOre } : references;
  const remittances = Object.entries(shares).map(
    ([reference, shareOre]) => `
      <Strd>
        <RfrdDocAmt>${renderAmount('RmtdAmt', shareOre)}</RfrdDocAmt>
        <CdtrRefInf><Ref>${reference}</Ref></CdtrRefInf>
      </Strd>`,
  );
  return `
    <TxDtls>
      <Refs><AcctSvcrRef>${bankReference}</AcctSvcrRef></Refs>
      <AmtDtls><TxAmt>${renderAmount('Amt', amountOre)}</TxAmt></AmtDtls>
      <RltdPties><Dbtr><Nm>${payerName}</Nm></Dbtr></RltdPties>
      <RmtInf><Ustrd>${message}</Ustrd>${remittances.join('')}</RmtInf>
    </TxDtls>`;
}

function renderEntry({
  transactions,
  bookedOn = '2027-02-01',
  direction = 'CRDT',
  status = 'BOOK',
  currency,
  isReversal = false,
}: BankFileEntry): string {
  const totalOre = transactions.reduce((sum, { amountOre }) => sum + amountOre, 0);
  return `
  <Ntry>
    ${renderAmount('Amt', totalOre, currency)}
    <CdtDbtInd>${direction}</CdtDbtInd>
    <RvslInd>${isReversal}</RvslInd>
    <Sts>${status}</Sts>
    <BookgDt><Dt>${bookedOn}</Dt></BookgDt>
    <NtryDtls>${transactions.map(renderTransaction).join('')}</NtryDtls>
  </Ntry>`;
}

/** Returns a camt.054 notification. Values are inserted as XML, without escaping. */
export function createBankFile(entries: BankFileEntry[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.054.001.02">
<BkToCstmrDbtCdtNtfctn><Ntfctn>${entries.map(renderEntry).join('')}</Ntfctn></BkToCstmrDbtCdtNtfctn>
</Document>`;
}
