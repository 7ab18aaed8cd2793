const en = {
  notices: 'Notices',
  accounts: 'Accounts',
  columns: [
    'Date',
    'Type',
    'Invoice number',
    'Category',
    'Apartment',
    'Name',
    'Description',
    'Due date',
    'Amount',
  ],
  tasks: {
    review: 'Payments to review',
    arrears: 'Overdue invoices',
    failedTransfers: 'Failed refunds and payouts',
    repayments: 'Credit to repay after a move',
  },
  kinds: { fee: 'Fee', gym: 'Gym', booking: 'Booking' },
  /** The prefix keeps Excel from reading `0901` as a number and `1-2` as a date. */
  formatApartment: (apartmentNumber: string): string => `Apt ${apartmentNumber}`,
};

const sv: typeof en = {
  notices: 'Avier',
  accounts: 'Bokföringsunderlag',
  columns: [
    'Datum',
    'Typ',
    'Fakturanummer',
    'Kategori',
    'Lägenhet',
    'Namn',
    'Beskrivning',
    'Förfallodag',
    'Belopp',
  ],
  tasks: {
    review: 'Betalningar att granska',
    arrears: 'Förfallna fakturor',
    failedTransfers: 'Misslyckade åter- och utbetalningar',
    repayments: 'Tillgodo att betala ut efter flytt',
  },
  kinds: { fee: 'Avgift', gym: 'Gym', booking: 'Bokning' },
  formatApartment: (apartmentNumber) => `Lgh ${apartmentNumber}`,
};

export const accountingTranslations = { en, sv };
