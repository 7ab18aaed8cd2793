const en = {
  returnPage: {
    title: 'Continue in the app',
    body: 'You can close this page. The app shows the result.',
    openApp: 'Open the app',
  },
  monthlyFee: 'Monthly fee',
  gymMembership: 'Gym membership',
  issuedTitle: 'You have a new invoice',
  overdueTitle: 'A reminder about an invoice',
  formatAmountDue: (title: string, amount: string, dueDate: string): string =>
    `${title}: ${amount}, due ${dueDate}.`,
  transferFailed: {
    title: 'A refund or payout failed',
    body: 'The payment service did not complete it. Open the list to try again.',
  },
  surplusTitle: 'Your payment is being refunded',
  formatSurplus: (title: string, amount: string): string =>
    `${title} was already paid or no longer available. ${amount} is on its way back to you.`,
  pdf: {
    headings: { open: 'Invoice', paid: 'Receipt', refunded: 'Receipt', void: 'Cancelled invoice' },
    methods: { provider: 'Paid in the app', bank: 'Paid through the bank', manual: 'Paid' },
    organisationNumber: 'Organisation number',
    invoiceNumber: 'Invoice number',
    invoiceDate: 'Invoice date',
    dueDate: 'Due date',
    apartment: 'Apartment',
    total: 'Total',
    refunded: 'Refunded',
    refundPending: 'Refund in progress',
    amountDue: 'To pay',
    bankgiro: 'Bankgiro',
    ocr: 'OCR reference',
  },
};

const sv: typeof en = {
  returnPage: {
    title: 'Fortsätt i appen',
    body: 'Du kan stänga den här sidan. Resultatet visas i appen.',
    openApp: 'Öppna appen',
  },
  monthlyFee: 'Månadsavgift',
  gymMembership: 'Gymkort',
  issuedTitle: 'Du har en ny faktura',
  overdueTitle: 'Påminnelse om en faktura',
  formatAmountDue: (title, amount, dueDate) => `${title}: ${amount}, förfallodag ${dueDate}.`,
  transferFailed: {
    title: 'En återbetalning eller utbetalning misslyckades',
    body: 'Betaltjänsten genomförde den inte. Öppna listan för att försöka igen.',
  },
  surplusTitle: 'Din betalning återbetalas',
  formatSurplus: (title, amount) =>
    `Fakturan för ${title} var redan betald eller gällde inte längre. ${amount} är på väg tillbaka till dig.`,
  pdf: {
    headings: { open: 'Faktura', paid: 'Kvitto', refunded: 'Kvitto', void: 'Makulerad faktura' },
    methods: { provider: 'Betalt i appen', bank: 'Betalt via banken', manual: 'Betalt' },
    organisationNumber: 'Organisationsnummer',
    invoiceNumber: 'Fakturanummer',
    invoiceDate: 'Fakturadatum',
    dueDate: 'Förfallodag',
    apartment: 'Lägenhet',
    total: 'Totalt',
    refunded: 'Återbetalt',
    refundPending: 'Återbetalning pågår',
    amountDue: 'Att betala',
    bankgiro: 'Bankgiro',
    ocr: 'OCR-nummer',
  },
};

export const billingTranslations = { en, sv };
