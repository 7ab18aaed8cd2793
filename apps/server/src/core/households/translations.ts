const en = {
  letterTitle: 'Invite letters',
  formatWelcome: (associationName: string): string => `Welcome to the ${associationName} app`,
  formatApartment: (apartmentNumber: string): string => `Apartment ${apartmentNumber}`,
  introduction: 'News from the board and everything else about your home, in one place.',
  steps: [
    'Install the app Min BRF on your phone.',
    'Sign in with your e-mail address.',
    'Enter the invite code and your apartment number.',
  ],
  formatJoinBy: (date: string): string => `Join by ${date}`,
  formatBoardContact: (associationName: string): string =>
    `Questions? Contact the board of ${associationName}.`,
  codeLabel: 'Invite code',
  scanHint: 'Or scan the QR code with your phone’s camera.',
  formatValidity: (date: string): string =>
    `The code works once and is valid until ${date}. You can then invite the rest of your household in the app. Do not give the code to anyone else.`,
  newMemberTitle: 'Your household has a new member',
  formatNewMember: (name: string, email: string): string =>
    `${name} (${email}) has joined. Contact the board if you do not know who this is.`,
  formatGreeting: (name: string): string => `${`Hello ${name}`.trim()}!`,
  joinRequestTitle: 'Someone wants to join your household',
  joinRequestBody:
    'The board has invited them. See who it is under My household, and approve only someone you know.',
  joinApproved: {
    title: 'You have joined the household',
    body: 'Your home is now open in the app.',
  },
  formatAbandonedTask: (apartmentNumber: string): string =>
    `Has apt ${apartmentNumber} moved out? Everyone has left the app`,
  formatTakeoverTask: (apartmentNumber: string): string => `Takeover of apt ${apartmentNumber}`,
  formatSubletEndTask: (apartmentNumber: string): string =>
    `The sublet of apt ${apartmentNumber} ends`,
  pageTitle: 'Join your association',
  openApp: 'Open in the app',
};

const sv: typeof en = {
  letterTitle: 'Inbjudningsbrev',
  formatWelcome: (associationName) => `Välkommen till appen för ${associationName}`,
  formatApartment: (apartmentNumber) => `Lägenhet ${apartmentNumber}`,
  introduction: 'Nyheter från styrelsen och allt annat som rör ditt boende, på ett ställe.',
  steps: [
    'Installera appen Min BRF i din telefon.',
    'Logga in med din e-postadress.',
    'Ange inbjudningskoden och ditt lägenhetsnummer.',
  ],
  formatJoinBy: (date) => `Gå med senast ${date}`,
  formatBoardContact: (associationName) =>
    `Har du frågor? Kontakta styrelsen i ${associationName}.`,
  codeLabel: 'Inbjudningskod',
  scanHint: 'Eller skanna QR-koden med telefonens kamera.',
  formatValidity: (date) =>
    `Koden kan användas en gång och gäller till ${date}. Sedan kan du bjuda in resten av hushållet i appen. Lämna inte ut koden till någon annan.`,
  newMemberTitle: 'Ert hushåll har en ny medlem',
  formatNewMember: (name, email) =>
    `${name} (${email}) har gått med. Kontakta styrelsen om du inte vet vem det är.`,
  formatGreeting: (name) => `${`Hej ${name}`.trim()}!`,
  joinRequestTitle: 'Någon vill gå med i ditt hushåll',
  joinRequestBody:
    'Styrelsen har bjudit in personen. Se vem det är under Mitt hushåll, och godkänn bara någon du känner.',
  joinApproved: { title: 'Du har gått med i hushållet', body: 'Ditt hem är nu öppet i appen.' },
  formatAbandonedTask: (apartmentNumber) =>
    `Har lgh ${apartmentNumber} flyttat? Alla har lämnat appen`,
  formatTakeoverTask: (apartmentNumber) => `Tillträde till lgh ${apartmentNumber}`,
  formatSubletEndTask: (apartmentNumber) => `Uthyrningen av lgh ${apartmentNumber} upphör`,
  pageTitle: 'Gå med i din förening',
  openApp: 'Öppna i appen',
};

export const householdsTranslations = { en, sv };
