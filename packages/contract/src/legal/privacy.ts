export const PRIVACY_SECTIONS = [
  'controller',
  'data',
  'recipients',
  'retention',
  'rights',
] as const;

const en = {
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
    text: 'Neighbours see your name and what you post. You choose whether they see your e-mail and phone. The board sees what it administers. A supplier gets what your order needs. The providers of hosting, payments, BankID, locks, e-mail, notifications and crash reports get what their service needs.',
  },
  retention: {
    title: 'How long it is kept',
    text: 'Door events for 30 days, notifications for a year and accounting records for at least seven years. What you write stays until you delete it or your account. By law, your entry in the member and apartment registers stays for seven years after you leave, even if you delete your account.',
  },
  rights: {
    title: 'Your rights',
    text: 'You can export, correct and delete your data in the app, and ask the board to stop or limit its use. You can complain to the Swedish Authority for Privacy Protection (IMY).',
  },
};

const sv: typeof en = {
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
    text: 'Grannarna ser ditt namn och det du publicerar. Du väljer om de ser din e-post och ditt telefonnummer. Styrelsen ser det den administrerar. En leverantör får det som din beställning kräver. De som sköter drift, betalningar, BankID, lås, e-post, notiser och kraschrapporter får det som tjänsten kräver.',
  },
  retention: {
    title: 'Hur länge de sparas',
    text: 'Dörrhändelser i 30 dagar, notiser i ett år och bokföring i minst sju år. Det du skriver finns kvar tills du raderar det eller ditt konto. Enligt lag står du kvar i medlems- och lägenhetsförteckningen i sju år efter utträdet, även om du raderar ditt konto.',
  },
  rights: {
    title: 'Dina rättigheter',
    text: 'Du kan exportera, rätta och radera dina uppgifter i appen, och be styrelsen att stoppa eller begränsa användningen. Du kan klaga hos Integritetsskyddsmyndigheten (IMY).',
  },
};

export const privacyTexts = { en, sv };
