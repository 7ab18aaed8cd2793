import { privacyTexts } from '@brf/contract/legal/privacy';
import { sharedTranslations } from '@brf/contract/translations';

const en = {
  privacy: privacyTexts.en,
  export: {
    title: 'Export my data',
    hint: 'Get one file with everything that is stored about you, or delete your account.',
    fileName: 'min-brf-my-data.zip',
  },
  deletion: {
    title: 'Delete my account',
    erased: {
      title: 'This is erased',
      text: 'Your name, contact details, photos, private documents and messages. Your posts and comments are replaced by a placeholder.',
    },
    ended: {
      title: 'This ends',
      text: 'Your access to the app and its door control, and your guest codes, listings, subscriptions and service orders.',
    },
    retained: {
      title: 'This remains',
      text: 'Invoices, payments, bookings and fault reports, without your name. Your apartment and its fees are not affected.',
    },
    blocked: 'Your account cannot be deleted yet',
    blockers: sharedTranslations.en.deletionBlockers,
    confirm: 'Delete permanently',
    question: 'Delete your account?',
    warning: 'The account {{email}} is deleted in all your associations. This cannot be undone.',
    done: 'Your account has been deleted',
  },
  email: {
    title: 'Change e-mail address',
    hint: 'Enter your new address. We send a code to it, and tell {{email}} once the change is made.',
    confirm: 'Confirm the new address',
  },
  errors: {
    ACCOUNT_DELETION_BLOCKED: 'Your account cannot be deleted yet. The reason is shown above.',
    EMAIL_UNCHANGED: 'You already use this address.',
    EMAIL_TAKEN:
      'This address belongs to another account. Delete that account first, or use another address.',
  },
};

const sv: typeof en = {
  privacy: privacyTexts.sv,
  export: {
    title: 'Exportera mina uppgifter',
    hint: 'Hämta en fil med allt som finns sparat om dig, eller radera ditt konto.',
    fileName: 'min-brf-mina-uppgifter.zip',
  },
  deletion: {
    title: 'Radera mitt konto',
    erased: {
      title: 'Det här raderas',
      text: 'Ditt namn, dina kontaktuppgifter, foton, privata dokument och meddelanden. Dina inlägg och kommentarer töms på innehåll.',
    },
    ended: {
      title: 'Det här avslutas',
      text: 'Din tillgång till appen och dess dörrstyrning, samt dina gästkoder, annonser, abonnemang och beställda tjänster.',
    },
    retained: {
      title: 'Det här finns kvar',
      text: 'Fakturor, betalningar, bokningar och felanmälningar, utan ditt namn. Din lägenhet och dess avgifter påverkas inte.',
    },
    blocked: 'Ditt konto kan inte raderas än',
    blockers: sharedTranslations.sv.deletionBlockers,
    confirm: 'Radera permanent',
    question: 'Vill du radera ditt konto?',
    warning: 'Kontot {{email}} raderas i alla dina föreningar. Det går inte att ångra.',
    done: 'Ditt konto har raderats',
  },
  email: {
    title: 'Byt e-postadress',
    hint: 'Ange din nya adress. Vi skickar en kod dit och meddelar {{email}} när bytet är klart.',
    confirm: 'Bekräfta den nya adressen',
  },
  errors: {
    ACCOUNT_DELETION_BLOCKED: 'Ditt konto kan inte raderas än. Orsaken visas ovan.',
    EMAIL_UNCHANGED: 'Du använder redan den här adressen.',
    EMAIL_TAKEN:
      'Adressen tillhör ett annat konto. Radera det kontot först eller använd en annan adress.',
  },
};

export const personalDataTranslations = { en, sv };
