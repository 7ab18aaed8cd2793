interface NotificationText {
  title: string;
  formatBody: (listingTitle: string) => string;
}

const en = {
  messageReceived: {
    title: 'New message from a neighbour',
    formatBody: (item) => `You have a new message about “${item}”.`,
  },
  listingRemoved: {
    title: 'Your listing was removed',
    formatBody: (item) => `The board has removed “${item}”.`,
  },
  reservationReleased: {
    title: 'Your reservation has ended',
    formatBody: (item) => `“${item}” is no longer reserved for you.`,
  },
  itemSold: {
    title: 'You have sold an item',
    formatBody: (item) => `“${item}” is paid for. Agree on the handover with the buyer.`,
  },
  itemBought: {
    title: 'Your purchase is paid',
    formatBody: (item) =>
      `Confirm when you have received “${item}”, or report a problem within 14 days.`,
  },
  salePaidOut: {
    title: 'The sale is complete',
    formatBody: (item) => `The payment for “${item}” will be paid out to the seller.`,
  },
  saleRefunded: {
    title: 'The sale is cancelled',
    formatBody: (item) => `The buyer gets the whole payment for “${item}” back.`,
  },
  problemReported: {
    title: 'A buyer has reported a problem',
    formatBody: (item) =>
      `The payout for “${item}” is paused. If the problem is not resolved within 30 days, the buyer is refunded.`,
  },
  loanRequested: {
    title: 'A neighbour wants to borrow from you',
    formatBody: (item) => `Approve or decline the request for “${item}”.`,
  },
  giftRequested: {
    title: 'A neighbour is interested',
    formatBody: (item) => `Choose who gets “${item}”.`,
  },
  requestApproved: {
    title: 'Your neighbour said yes',
    formatBody: (item) => `Agree on when to pick up “${item}”.`,
  },
  requestDeclined: {
    title: 'Your request was declined',
    formatBody: (item) => `“${item}” is not available this time.`,
  },
  givenToAnother: {
    title: 'The item has been given away',
    formatBody: (item) => `“${item}” went to another neighbour.`,
  },
  requestWithdrawn: {
    title: 'A request was withdrawn',
    formatBody: (item) => `A neighbour no longer needs “${item}”.`,
  },
  requestExpired: {
    title: 'Your request was not answered',
    formatBody: (item) => `Your request for “${item}” has expired.`,
  },
  loanCancelled: {
    title: 'Your loan is cancelled',
    formatBody: (item) => `The owner can no longer lend you “${item}”.`,
  },
  loanUnreturned: {
    title: 'A loan has been closed',
    formatBody: (item) =>
      `“${item}” was not marked as returned within 30 days. The listing is closed until the owner publishes it again.`,
  },
  loanDue: {
    title: 'Time to return what you borrowed',
    formatBody: (item) => `“${item}” is due back.`,
  },
  loanReturned: {
    title: 'Your loan has ended',
    formatBody: (item) => `The owner has marked “${item}” as returned.`,
  },
} satisfies Record<string, NotificationText>;

export type MarketplaceEvent = keyof typeof en;

const sv: typeof en = {
  messageReceived: {
    title: 'Nytt meddelande från en granne',
    formatBody: (item) => `Du har ett nytt meddelande om ”${item}”.`,
  },
  listingRemoved: {
    title: 'Din annons har tagits bort',
    formatBody: (item) => `Styrelsen har tagit bort ”${item}”.`,
  },
  reservationReleased: {
    title: 'Din reservation har upphört',
    formatBody: (item) => `Du har inte längre någon reservation på ”${item}”.`,
  },
  itemSold: {
    title: 'Du har sålt en vara',
    formatBody: (item) => `Köparen har betalat för ”${item}”. Kom överens om överlämningen.`,
  },
  itemBought: {
    title: 'Ditt köp är betalt',
    formatBody: (item) =>
      `Bekräfta när du har fått ”${item}”, eller anmäl ett problem inom 14 dagar.`,
  },
  salePaidOut: {
    title: 'Affären är klar',
    formatBody: (item) => `Betalningen för ”${item}” kommer att betalas ut till säljaren.`,
  },
  saleRefunded: {
    title: 'Affären är avbruten',
    formatBody: (item) => `Köparen får tillbaka hela beloppet för ”${item}”.`,
  },
  problemReported: {
    title: 'En köpare har anmält ett problem',
    formatBody: (item) =>
      `Utbetalningen för ”${item}” är pausad. Om problemet inte är löst inom 30 dagar får köparen pengarna tillbaka.`,
  },
  loanRequested: {
    title: 'En granne vill låna av dig',
    formatBody: (item) => `Godkänn eller avböj förfrågan om ”${item}”.`,
  },
  giftRequested: {
    title: 'En granne är intresserad',
    formatBody: (item) => `Välj vem som får ”${item}”.`,
  },
  requestApproved: {
    title: 'Din granne har sagt ja',
    formatBody: (item) => `Kom överens om när du hämtar ”${item}”.`,
  },
  requestDeclined: {
    title: 'Din förfrågan har avböjts',
    formatBody: (item) => `Det blev inget med ”${item}” den här gången.`,
  },
  givenToAnother: {
    title: 'Saken är bortskänkt',
    formatBody: (item) => `”${item}” gick till en annan granne.`,
  },
  requestWithdrawn: {
    title: 'En förfrågan har tagits tillbaka',
    formatBody: (item) => `En granne behöver inte längre ”${item}”.`,
  },
  requestExpired: {
    title: 'Din förfrågan fick inget svar',
    formatBody: (item) => `Din förfrågan om ”${item}” har gått ut.`,
  },
  loanCancelled: {
    title: 'Ditt lån är inställt',
    formatBody: (item) => `Ägaren kan inte längre låna ut ”${item}” till dig.`,
  },
  loanUnreturned: {
    title: 'Ett lån har avslutats',
    formatBody: (item) =>
      `Ingen återlämning av ”${item}” registrerades inom 30 dagar. Annonsen är avslutad tills ägaren publicerar den igen.`,
  },
  loanDue: {
    title: 'Dags att lämna tillbaka det du lånat',
    formatBody: (item) => `Lånetiden för ”${item}” går ut.`,
  },
  loanReturned: {
    title: 'Ditt lån är avslutat',
    formatBody: (item) => `Ägaren har fått tillbaka ”${item}”.`,
  },
};

export const marketplaceTranslations = { en, sv };

export const disputesTaskTitles = { en: 'Disputes to decide', sv: 'Tvister att avgöra' };
