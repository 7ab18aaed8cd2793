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
  eventTypes: {
    invoice: 'Invoice',
    void: 'Cancelled invoice',
    provider: 'Payment in the app',
    bank: 'Bank payment',
    manual: 'Manual payment',
    refund: 'Refund',
    chargeback: 'Chargeback',
    returnedRefund: 'Returned refund',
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
  eventTypes: {
    invoice: 'Faktura',
    void: 'Makulering',
    provider: 'Betalning i appen',
    bank: 'Bankbetalning',
    manual: 'Manuell betalning',
    refund: 'Återbetalning',
    chargeback: 'Kortreklamation',
    returnedRefund: 'Återbetalning i retur',
  },
  kinds: { fee: 'Avgift', gym: 'Gym', booking: 'Bokning' },
  formatApartment: (apartmentNumber) => `Lgh ${apartmentNumber}`,
};

export const accountingTranslations = { en, sv };
