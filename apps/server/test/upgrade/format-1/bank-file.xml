<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.054.001.02">
<BkToCstmrDbtCdtNtfctn><Ntfctn>
  <Ntry>
    <Amt Ccy="SEK">11000.00</Amt>
    <CdtDbtInd>CRDT</CdtDbtInd>
    <RvslInd>false</RvslInd>
    <Sts>BOOK</Sts>
    <BookgDt><Dt>2027-02-01</Dt></BookgDt>
    <NtryDtls>
    <TxDtls>
      <Refs><AcctSvcrRef></AcctSvcrRef></Refs>
      <AmtDtls><TxAmt><Amt Ccy="SEK">500.00</Amt></TxAmt></AmtDtls>
      <RltdPties><Dbtr><Nm></Nm></Dbtr></RltdPties>
      <RmtInf><Ustrd></Ustrd>
      <Strd>
        <RfrdDocAmt><RmtdAmt Ccy="SEK">500.00</RmtdAmt></RfrdDocAmt>
        <CdtrRefInf><Ref>10800000118</Ref></CdtrRefInf>
      </Strd></RmtInf>
    </TxDtls>
    <TxDtls>
      <Refs><AcctSvcrRef></AcctSvcrRef></Refs>
      <AmtDtls><TxAmt><Amt Ccy="SEK">5000.00</Amt></TxAmt></AmtDtls>
      <RltdPties><Dbtr><Nm></Nm></Dbtr></RltdPties>
      <RmtInf><Ustrd></Ustrd>
      <Strd>
        <RfrdDocAmt><RmtdAmt Ccy="SEK">5000.00</RmtdAmt></RfrdDocAmt>
        <CdtrRefInf><Ref>10800000217</Ref></CdtrRefInf>
      </Strd></RmtInf>
    </TxDtls>
    <TxDtls>
      <Refs><AcctSvcrRef></AcctSvcrRef></Refs>
      <AmtDtls><TxAmt><Amt Ccy="SEK">4200.00</Amt></TxAmt></AmtDtls>
      <RltdPties><Dbtr><Nm></Nm></Dbtr></RltdPties>
      <RmtInf><Ustrd></Ustrd>
      <Strd>
        <RfrdDocAmt><RmtdAmt Ccy="SEK">4200.00</RmtdAmt></RfrdDocAmt>
        <CdtrRefInf><Ref>10800000316</Ref></CdtrRefInf>
      </Strd></RmtInf>
    </TxDtls>
    <TxDtls>
      <Refs><AcctSvcrRef></AcctSvcrRef></Refs>
      <AmtDtls><TxAmt><Amt Ccy="SEK">1000.00</Amt></TxAmt></AmtDtls>
      <RltdPties><Dbtr><Nm>EK, SVEN</Nm></Dbtr></RltdPties>
      <RmtInf><Ustrd>Avgift</Ustrd></RmtInf>
    </TxDtls>
    <TxDtls>
      <Refs><AcctSvcrRef></AcctSvcrRef></Refs>
      <AmtDtls><TxAmt><Amt Ccy="SEK">300.00</Amt></TxAmt></AmtDtls>
      <RltdPties><Dbtr><Nm>LIND, MAJA</Nm></Dbtr></RltdPties>
      <RmtInf><Ustrd>Nyckel</Ustrd></RmtInf>
    </TxDtls></NtryDtls>
  </Ntry>
  <Ntry>
    <Amt Ccy="SEK">4200.00</Amt>
    <CdtDbtInd>CRDT</CdtDbtInd>
    <RvslInd>false</RvslInd>
    <Sts>BOOK</Sts>
    <BookgDt><Dt>2027-02-01</Dt></BookgDt>
    <NtryDtls>
    <TxDtls>
      <Refs><AcctSvcrRef></AcctSvcrRef></Refs>
      <AmtDtls><TxAmt><Amt Ccy="SEK">4200.00</Amt></TxAmt></AmtDtls>
      <RltdPties><Dbtr><Nm></Nm></Dbtr></RltdPties>
      <RmtInf><Ustrd></Ustrd>
      <Strd>
        <RfrdDocAmt><RmtdAmt Ccy="SEK">4200.00</RmtdAmt></RfrdDocAmt>
        <CdtrRefInf><Ref>10800000217</Ref></CdtrRefInf>
      </Strd></RmtInf>
    </TxDtls></NtryDtls>
  </Ntry>
  <Ntry>
    <Amt Ccy="SEK">4200.00</Amt>
    <CdtDbtInd>CRDT</CdtDbtInd>
    <RvslInd>true</RvslInd>
    <Sts>BOOK</Sts>
    <BookgDt><Dt>2027-02-01</Dt></BookgDt>
    <NtryDtls>
    <TxDtls>
      <Refs><AcctSvcrRef></AcctSvcrRef></Refs>
      <AmtDtls><TxAmt><Amt Ccy="SEK">4200.00</Amt></TxAmt></AmtDtls>
      <RltdPties><Dbtr><Nm></Nm></Dbtr></RltdPties>
      <RmtInf><Ustrd></Ustrd>
      <Strd>
        <RfrdDocAmt><RmtdAmt Ccy="SEK">4200.00</RmtdAmt></RfrdDocAmt>
        <CdtrRefInf><Ref>10800000316</Ref></CdtrRefInf>
      </Strd></RmtInf>
    </TxDtls></NtryDtls>
  </Ntry></Ntfctn></BkToCstmrDbtCdtNtfctn>
</Document>