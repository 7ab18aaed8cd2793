const en = {
  title: 'Audit log',
  operator: 'The operator',
  empty: 'Nothing has been logged',
  emptyHint: 'What the board changes in the app is listed here.',
};

const sv: typeof en = {
  title: 'Händelselogg',
  operator: 'Driftansvarig',
  empty: 'Inget har loggats',
  emptyHint: 'Här visas det som styrelsen ändrar i appen.',
};

export const auditLogTranslations = { en, sv };
