const en = {
  export: 'Export everything',
  title: 'The association’s data in one file',
  hint: 'Registers, accounts, news, cases and documents, as spreadsheets and files. Households’ private documents, purchases and door data are left out. It has personal data, so store it safely.',
  fileName: 'association.zip',
  auditActions: {
    association_exported: 'Exported the association’s data',
  },
};

const sv: typeof en = {
  export: 'Exportera allt',
  title: 'Föreningens uppgifter i en fil',
  hint: 'Förteckningar, bokföring, nyheter, ärenden och dokument, som kalkylblad och filer. Hushållens privata dokument, köp och dörruppgifter är inte med. Den innehåller personuppgifter, så förvara den säkert.',
  fileName: 'foreningen.zip',
  auditActions: {
    association_exported: 'Exporterade föreningens uppgifter',
  },
};

export const associationDataTranslations = { en, sv };
