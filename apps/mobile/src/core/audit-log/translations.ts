const en = {
  title: 'Audit log',
  operator: 'The operator',
  invoice: 'Invoice {{subject}}',
  count: '{{subject}} in all',
  empty: 'Nothing has been logged',
  emptyHint: 'What the board changes in the app is listed here.',
};

const sv: typeof en = {
  title: 'Händelselogg',
  operator: 'Driftansvarig',
  invoice: 'Faktura {{subject}}',
  count: '{{subject}} st',
  empty: 'Inget har loggats',
  emptyHint: 'Här visas det som styrelsen ändrar i appen.',
};

export const auditLogTranslations = { en, sv };
