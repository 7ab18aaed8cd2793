import { sharedTranslations } from '@brf/contract/translations';

const en = {
  privacy: {
    title: 'Privacy and my data',
    controller: {
      title: 'Who is responsible',
      text: 'Your housing association is responsible for your personal data. Ask the board if you have questions.',
    },
    data: {
      title: 'What is stored, and why',
      text: 'Your name, contact details and apartment, what you write, book and pay, and your meter readings and door events. They are needed for the association’s services and accounts, and are never sold or used for advertising.',
    },
    recipients: {
      title: 'Who sees it',
      text: 'Neighbours see your name and what you post. You choose whether they see your e-mail and phone. The board sees what it administers. A supplier gets what your order needs. The providers of hosting, payments, locks, e-mail, notifications and crash reports get what their service needs.',
    },
    retention: {
      title: 'How long it is kept',
      text: 'Door events for 30 days, notifications for a year and accounting records for at least seven years. What you write stays until you delete it or your account. By law, your entry in the member and apartment registers stays for seven years after you leave, even if you delete your account.',
    },
    rights: {
      title: 'Your rights',
      text: 'You can export, correct and delete your data in the app, and ask the board to stop or limit its use. You can complain to the Swedish Authority for Privacy Protection (IMY).',
    },
  },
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
  privacy: {
    title: 'Integritet och mina data',
    controller: {
      title: 'Vem som ansvarar',
      text: 'Din bostadsrättsförening ansvarar för dina personuppgifter. Vänd dig till styrelsen om du har frågor.',
    },
    data: {
      title: 'Vad som sparas och varför',
      text: 'Ditt namn, dina kontaktuppgifter och din lägenhet, det du skriver, bokar och betalar samt mätvärden och dörrhändelser. Uppgifterna behövs för föreningens tjänster och bokföring. De säljs aldrig och används inte för reklam.',
    },
    recipients: {
      title: 'Vem som ser uppgifterna',
      text: 'Grannarna ser ditt namn och det du publicerar. Du väljer om de ser din e-post och ditt telefonnummer. Styrelsen ser det den administrerar. En leverantör får det som din beställning kräver. De som sköter drift, betalningar, lås, e-post, notiser och kraschrapporter får det som tjänsten kräver.',
    },
    retention: {
      title: 'Hur länge de sparas',
      text: 'Dörrhändelser i 30 dagar, notiser i ett år och bokföring i minst sju år. Det du skriver finns kvar tills du raderar det eller ditt konto. Enligt lag står du kvar i medlems- och lägenhetsförteckningen i sju år efter utträdet, även om du raderar ditt konto.',
    },
    rights: {
      title: 'Dina rättigheter',
      text: 'Du kan exportera, rätta och radera dina uppgifter i appen, och be styrelsen att stoppa eller begränsa användningen. Du kan klaga hos Integritetsskyddsmyndigheten (IMY).',
    },
  },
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
