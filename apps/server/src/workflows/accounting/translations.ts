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
  formatPledgeTask: (apartmentNumber: string): string =>
    `Notify the lender of the arrears in apartment ${apartmentNumber}`,
  pledgeNotice: {
    heading: 'Notice of unpaid fees',
    body: 'You hold a pledge in the apartment below. An amount that exceeds one monthly fee is more than two weeks overdue. This notice is given under chapter 7, section 31 of the Tenant-Ownership Act.',
    reference: 'Your reference',
    apartment: 'Apartment',
    streetAddress: 'Address',
    household: 'Household',
    arrears: 'More than two weeks overdue',
    oldestDueDate: 'Oldest due date',
  },
  tasks: {
    bankImport: 'Import the bank file, so that reminders can go out',
    referenceRate:
      'Ask the operator to add this half-year’s reference rate, so that interest can be billed',
    restricted: 'Payments in the app are stopped',
    disputes: 'Disputed card payments',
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
  formatPledgeTask: (apartmentNumber) =>
    `Underrätta långivaren om skulden i lägenhet ${apartmentNumber}`,
  pledgeNotice: {
    heading: 'Underrättelse om obetalda avgifter',
    body: 'Ni har pant i bostadsrätten nedan. Avgifter som överstiger en månadsavgift är mer än två veckor försenade. Underrättelsen lämnas enligt 7 kap. 31 § bostadsrättslagen.',
    reference: 'Er referens',
    apartment: 'Lägenhet',
    streetAddress: 'Adress',
    household: 'Hushåll',
    arrears: 'Mer än två veckor försenat',
    oldestDueDate: 'Äldsta förfallodag',
  },
  tasks: {
    bankImport: 'Importera bankfilen, så att påminnelser kan skickas',
    referenceRate: 'Be driftansvarig lägga in halvårets referensränta, så att ränta kan debiteras',
    restricted: 'Betalningar i appen är stoppade',
    disputes: 'Reklamerade kortbetalningar',
    review: 'Betalningar att granska',
    arrears: 'Förfallna fakturor',
    failedTransfers: 'Misslyckade åter- och utbetalningar',
    repayments: 'Tillgodohavanden att betala ut efter flytt',
  },
  kinds: { fee: 'Avgift', gym: 'Gym', booking: 'Bokning' },
  formatApartment: (apartmentNumber) => `Lgh ${apartmentNumber}`,
};

export const accountingTranslations = { en, sv };
