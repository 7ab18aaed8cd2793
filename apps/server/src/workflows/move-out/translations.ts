const en = {
  formatScheduled: (date: string): { title: string; body: string } => ({
    title: 'The board has registered a move-out',
    body: `Your access ends at the start of ${date}. Later bookings are cancelled and refunded. You keep your invoices and receipts in the app, but not the binder. Contact the board if this is a mistake.`,
  }),
  formatDateChanged: (date: string) => ({
    title: 'The takeover date has changed',
    body: `The new household takes over the apartment on ${date}.`,
  }),
  moveInCancelled: {
    title: 'Your move-in has been cancelled',
    body: 'The board has cancelled the takeover of the apartment. Contact the board if this is unexpected.',
  },
  undone: { title: 'The move-out has been cancelled', body: 'Your household keeps its access.' },
  formatMemberLeft: (name: string): { title: string; body: string } => ({
    title: 'Someone has left your household',
    body: `${name} no longer has access. If you have a connected door, replace its activation code under Door.`,
  }),
};

const sv: typeof en = {
  formatScheduled: (date) => ({
    title: 'Styrelsen har registrerat en utflytt',
    body: `Från och med ${date} har ni inte längre åtkomst. Senare bokningar avbokas och betalas tillbaka. Fakturor och kvitton finns kvar i appen, men inte pärmen. Kontakta styrelsen om något har blivit fel.`,
  }),
  formatDateChanged: (date) => ({
    title: 'Tillträdesdagen har ändrats',
    body: `Det nya hushållet tar över lägenheten den ${date}.`,
  }),
  moveInCancelled: {
    title: 'Din inflyttning har ställts in',
    body: 'Styrelsen har tagit bort tillträdet till lägenheten. Kontakta styrelsen om det är oväntat.',
  },
  undone: { title: 'Utflytten har ångrats', body: 'Ert hushåll behåller sin åtkomst.' },
  formatMemberLeft: (name) => ({
    title: 'Någon har lämnat ert hushåll',
    body: `${name} har inte längre åtkomst. Om ni har en uppkopplad dörr bör ni byta aktiveringskod under Dörr.`,
  }),
};

export const moveOutTranslations = { en, sv };
