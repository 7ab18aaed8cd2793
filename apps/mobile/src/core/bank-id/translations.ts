const en = {
  title: 'BankID',
  signIn: 'Sign in with BankID',
  link: 'Link BankID',
  identify: 'Identify with BankID',
  notLinked: 'BankID is not linked',
  linkedOn: 'BankID was linked on {{date}}',
  hint: 'With BankID linked, you can sign in with it. If you are on the board, an e-mail code is then no longer enough for the board’s work.',
  unlink: 'Remove the link',
  unlinkQuestion: 'Remove the link to BankID?',
  unlinkHint: 'Other devices that used BankID are signed out.',
  resetHint:
    'Identify yourself to remove the link. If you cannot, the association’s operator can remove it.',
  neededForOffice: 'Identify with BankID on this device to use the board’s functions.',
  errors: {
    BANK_ID_UNAVAILABLE: 'BankID is not available right now.',
    BANK_ID_FAILED: 'The identification was not completed. Try again.',
    BANK_ID_NOT_LINKED:
      'This BankID is not linked to an account. Sign in with your e-mail address, and link it under Me.',
    BANK_ID_TAKEN: 'This BankID is linked to another account.',
    BANK_ID_MISMATCH: 'The account is linked to someone else’s BankID.',
    BANK_ID_REQUIRED: 'Identify with BankID first.',
  },
};

const sv: typeof en = {
  title: 'BankID',
  signIn: 'Logga in med BankID',
  link: 'Koppla BankID',
  identify: 'Legitimera dig med BankID',
  notLinked: 'BankID är inte kopplat',
  linkedOn: 'BankID kopplades {{date}}',
  hint: 'När BankID är kopplat kan du logga in med det. Sitter du i styrelsen räcker då inte längre en e-postkod för styrelsens arbete.',
  unlink: 'Ta bort kopplingen',
  unlinkQuestion: 'Ta bort kopplingen till BankID?',
  unlinkHint: 'Andra enheter som har använt BankID loggas ut.',
  resetHint:
    'Legitimera dig för att ta bort kopplingen. Om det inte går kan föreningens leverantör ta bort den.',
  neededForOffice:
    'Legitimera dig med BankID på den här enheten för att använda styrelsens funktioner.',
  errors: {
    BANK_ID_UNAVAILABLE: 'BankID är inte tillgängligt just nu.',
    BANK_ID_FAILED: 'Legitimeringen slutfördes inte. Försök igen.',
    BANK_ID_NOT_LINKED:
      'Det här BankID:t är inte kopplat till något konto. Logga in med din e-postadress och koppla det under Jag.',
    BANK_ID_TAKEN: 'Det här BankID:t är kopplat till ett annat konto.',
    BANK_ID_MISMATCH: 'Kontot är kopplat till någon annans BankID.',
    BANK_ID_REQUIRED: 'Legitimera dig med BankID först.',
  },
};

export const bankIdTranslations = { en, sv };
