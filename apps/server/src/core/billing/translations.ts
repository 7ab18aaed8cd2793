const en = {
  issuedTitle: 'You have a new invoice',
  overdueTitle: 'A reminder about an invoice',
  reopenedTitle: 'Your bank reversed a payment, so an invoice is unpaid',
  formatAmountDue: (title: string, amount: string, dueDate: string): string =>
    `${title}: ${amount}, due ${dueDate}.`,
  voidedTitle: 'An invoice has been cancelled',
  adjustment: 'Adjustment',
  formatInterest: (invoiceNumber: number): string => `Late interest, invoice ${invoiceNumber}`,
  formatReminderFee: (invoiceNumber: number): string => `Reminder fee, invoice ${invoiceNumber}`,
  transferFailed: {
    title: 'A refund or payout failed',
    body: 'The payment service did not complete it. Open the list to try again.',
  },
  returnedChargebackTitle: 'Your bank has changed its decision on a payment',
  formatReturnedChargeback: (title: string, amount: string): string =>
    `${title}: ${amount} counts as paid again. Open the invoice to see what remains.`,
  surplusTitle: 'Your payment is being refunded',
  formatSurplus: (title: string, amount: string): string =>
    `${title} was already paid or no longer available. ${amount} is on its way back to you.`,
  externalRefund: {
    refundTitle: 'A payment was refunded at the payment service',
    chargebackTitle: 'A card payment was charged back',
    formatInvoiceBody: (amount: string, invoiceNumber: number): string =>
      `Invoice ${invoiceNumber}: ${amount} has gone back to the payer.`,
    formatPurchaseBody: (amount: string): string =>
      `A resident’s purchase: ${amount} has gone back to the payer. The association’s accounts are not affected.`,
    sellerTitle: 'A buyer has got money back',
    formatSellerBody: (title: string, amount: string): string =>
      `${title}: ${amount} has gone back to the buyer, and is taken from your payout.`,
  },
  pdf: {
    headings: { open: 'Invoice', paid: 'Receipt', refunded: 'Receipt', void: 'Cancelled invoice' },
    methods: {
      provider: 'Paid in the app',
      bank: 'Paid through the bank',
      manual: 'Paid',
      opening: 'Opening credit',
    },
    organisationNumber: 'Organisation number',
    invoiceNumber: 'Invoice number',
    invoiceDate: 'Invoice date',
    formatOverdue: (dueDate: string): string => `Pay now. It was due on ${dueDate}`,
    formatPayBy: (dueDate: string): string => `Pay by ${dueDate}`,
    formatContact: (payeeName: string): string => `Questions? Contact ${payeeName}.`,
    customer: 'Customer',
    apartment: 'Apartment',
    reminder: 'Reminder',
    balance: 'The household’s balance, with this invoice',
    vatNumber: 'VAT number',
    scanHint: 'Scan the code with your bank’s app.',
    formatVat: (percent: number, net: string): string => `Of which VAT, ${percent} % of ${net}`,
    total: 'Total',
    refunded: 'Refunded',
    refundPending: 'Refund in progress',
    chargedBack: 'Charged back',
    amountDue: 'To pay',
    bankgiro: 'Bankgiro',
    ocr: 'OCR reference',
  },
};

const sv: typeof en = {
  issuedTitle: 'Du har en ny faktura',
  overdueTitle: 'Påminnelse om en faktura',
  reopenedTitle: 'Din bank har återfört en betalning, så en faktura är obetald',
  formatAmountDue: (title, amount, dueDate) => `${title}: ${amount}, förfallodag ${dueDate}.`,
  voidedTitle: 'En faktura har makulerats',
  adjustment: 'Justering',
  formatInterest: (invoiceNumber) => `Dröjsmålsränta, faktura ${invoiceNumber}`,
  formatReminderFee: (invoiceNumber) => `Påminnelseavgift, faktura ${invoiceNumber}`,
  transferFailed: {
    title: 'En återbetalning eller utbetalning misslyckades',
    body: 'Betaltjänsten genomförde den inte. Öppna listan för att försöka igen.',
  },
  returnedChargebackTitle: 'Din bank har ändrat sitt beslut om en betalning',
  formatReturnedChargeback: (title, amount) =>
    `${title}: ${amount} räknas som betalt igen. Öppna fakturan för att se vad som återstår.`,
  surplusTitle: 'Din betalning återbetalas',
  formatSurplus: (title, amount) =>
    `Fakturan för ${title} var redan betald eller gällde inte längre. ${amount} är på väg tillbaka till dig.`,
  externalRefund: {
    refundTitle: 'En återbetalning har gjorts hos betaltjänsten',
    chargebackTitle: 'En betalning har återförts efter en kortreklamation',
    formatInvoiceBody: (amount, invoiceNumber) =>
      `Faktura ${invoiceNumber}: ${amount} har gått tillbaka till betalaren.`,
    formatPurchaseBody: (amount) =>
      `En boendes köp: ${amount} har gått tillbaka till betalaren. Föreningens bokföring påverkas inte.`,
    sellerTitle: 'En köpare har fått pengar tillbaka',
    formatSellerBody: (title, amount) =>
      `${title}: ${amount} har gått tillbaka till köparen och dras från din utbetalning.`,
  },
  pdf: {
    headings: { open: 'Faktura', paid: 'Kvitto', refunded: 'Kvitto', void: 'Makulerad faktura' },
    methods: {
      provider: 'Betalt i appen',
      bank: 'Betalt via banken',
      manual: 'Betalt',
      opening: 'Ingående tillgodo',
    },
    organisationNumber: 'Organisationsnummer',
    invoiceNumber: 'Fakturanummer',
    invoiceDate: 'Fakturadatum',
    formatOverdue: (dueDate) => `Betala nu. Fakturan förföll den ${dueDate}`,
    formatPayBy: (dueDate) => `Betala senast ${dueDate}`,
    formatContact: (payeeName) => `Har du frågor? Kontakta ${payeeName}.`,
    customer: 'Kund',
    apartment: 'Lägenhet',
    reminder: 'Påminnelse',
    balance: 'Hushållets saldo, med den här fakturan',
    vatNumber: 'Momsregistreringsnummer',
    scanHint: 'Skanna koden med din banks app.',
    formatVat: (percent, net) => `Varav moms, ${percent} % av ${net}`,
    total: 'Totalt',
    refunded: 'Återbetalt',
    refundPending: 'Återbetalning pågår',
    chargedBack: 'Återfört efter kortreklamation',
    amountDue: 'Att betala',
    bankgiro: 'Bankgiro',
    ocr: 'OCR-nummer',
  },
};

export const billingTranslations = { en, sv };
