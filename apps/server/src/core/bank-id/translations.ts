const en = {
  linked: {
    title: 'BankID was linked to your account',
    body: 'If this was not you, undo it within a week under Me → BankID, on a device that was signed in before.',
  },
  unlinked: {
    title: 'BankID was removed from your account',
    body: 'If this was not you, check your signed-in devices.',
  },
};

const sv: typeof en = {
  linked: {
    title: 'BankID har kopplats till ditt konto',
    body: 'Om det inte var du, ångra det inom en vecka under Jag → BankID, på en enhet som var inloggad sedan tidigare.',
  },
  unlinked: {
    title: 'BankID har tagits bort från ditt konto',
    body: 'Kontrollera dina inloggade enheter om det inte var du.',
  },
};

export const bankIdTranslations = { en, sv };
