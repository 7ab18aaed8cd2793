import { sharedTranslations } from '@brf/contract/translations';

const en = {
  exportReadme: `Your data from Min BRF

data.json lists what is stored about you, grouped by type. Any text editor can open it.
Amounts are in öre. Meter values are in litres and watt-hours.

The directory "files" holds your photos and documents. Each name starts with the file's id in data.json.
`,
  emailChanged: {
    subject: 'Your e-mail address in Min BRF has been changed',
    formatText: (newEmail: string): string =>
      `Your account now uses ${newEmail}, and you can no longer sign in to it with this address.\n\nIf you did not make this change, contact your association’s board at once.`,
  },
  deletionPage: {
    title: 'Delete your Min BRF account',
    erased:
      'Your name, contact details, photos, private documents and messages are erased. Your posts and comments are replaced by a placeholder. This cannot be undone.',
    retained:
      'Invoices and payments stay in the association’s accounts, and fault reports in its maintenance history, without your name. Your apartment and its fees are not affected.',
    emailLabel: 'E-mail address',
    sendCode: 'Send code',
    formatCodeHint: (email: string): string =>
      `We have sent a six-digit code to ${email}. It is valid for 10 minutes.`,
    codeLabel: 'Code',
    deleteAccount: 'Delete my account',
    restart: 'Start over',
    done: 'Your account has been deleted.',
    errors: {
      INVALID_INPUT: 'Check what you have entered.',
      SIGN_IN_CODE_INVALID: 'The code is wrong or has expired. Try again or start over.',
      TOO_MANY_ATTEMPTS: 'Too many attempts. Try again in an hour.',
      MAIL_UNAVAILABLE: 'The e-mail could not be sent. Check the address and try again.',
      NOT_FOUND: 'This address has no account.',
      ACCOUNT_DELETION_BLOCKED: 'The account cannot be deleted yet.',
    },
    blockers: sharedTranslations.en.deletionBlockers,
  },
};

const sv: typeof en = {
  exportReadme: `Dina uppgifter från Min BRF

data.json innehåller det som finns sparat om dig, grupperat efter typ. Filen går att öppna i en vanlig textredigerare.
Belopp anges i öre. Mätvärden anges i liter och wattimmar.

I mappen "files" finns dina foton och dokument. Varje namn börjar med filens id i data.json.
`,
  emailChanged: {
    subject: 'Din e-postadress i Min BRF har ändrats',
    formatText: (newEmail) =>
      `Ditt konto använder nu ${newEmail}, och du kan inte längre logga in på det med den här adressen.\n\nKontakta föreningens styrelse direkt om det inte var du som gjorde ändringen.`,
  },
  deletionPage: {
    title: 'Radera ditt konto i Min BRF',
    erased:
      'Ditt namn, dina kontaktuppgifter, foton, privata dokument och meddelanden raderas. Dina inlägg och kommentarer töms på innehåll. Det går inte att ångra.',
    retained:
      'Fakturor och betalningar finns kvar i föreningens bokföring, och felanmälningar i underhållshistoriken, utan ditt namn. Din lägenhet och dess avgifter påverkas inte.',
    emailLabel: 'E-postadress',
    sendCode: 'Skicka kod',
    formatCodeHint: (email) =>
      `Vi har skickat en sexsiffrig kod till ${email}. Den gäller i 10 minuter.`,
    codeLabel: 'Kod',
    deleteAccount: 'Radera mitt konto',
    restart: 'Börja om',
    done: 'Ditt konto har raderats.',
    errors: {
      INVALID_INPUT: 'Kontrollera det du har fyllt i.',
      SIGN_IN_CODE_INVALID: 'Koden är fel eller har gått ut. Försök igen eller börja om.',
      TOO_MANY_ATTEMPTS: 'För många försök. Försök igen om en timme.',
      MAIL_UNAVAILABLE: 'Det gick inte att skicka e-post. Kontrollera adressen och försök igen.',
      NOT_FOUND: 'Det finns inget konto med den här adressen.',
      ACCOUNT_DELETION_BLOCKED: 'Kontot kan inte raderas än.',
    },
    blockers: sharedTranslations.sv.deletionBlockers,
  },
};

export const personalDataTranslations = { en, sv };
