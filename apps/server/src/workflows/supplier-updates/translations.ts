const en = {
  actions: {
    quoted: 'Send quote',
    confirmed: 'Confirm order',
    done: 'Send invoice',
    upheld: 'Uphold the invoice',
    credited: 'Credit the whole invoice',
    acknowledged: 'Confirm order',
    packed: 'Mark as packed',
    out: 'Mark as on its way',
    ready: 'Mark as ready for pickup',
    completed: 'Mark as handed over',
    cancelled: 'Decline order',
  },
  outcomes: {
    saved: 'Saved. The customer sees it in the app.',
    statusChanged: 'Not saved: the order has changed. What you can do now is shown below.',
    quoteInvalid:
      'Enter a price from 30 to 1\u00A0000\u00A0000 kr. The labour cannot exceed the price.',
    confirmationMissing: 'Not invoiced. Confirm that the work has been carried out.',
    reasonMissing: 'Not saved. Tell the customer why you uphold the invoice.',
    inputInvalid: 'Not saved. Check what you entered.',
  },
  gross: 'Price including VAT, before deduction (kr)',
  labour: 'Of which labour (kr)',
  formatLabourHint: (percent: number): string => `Left empty, labour is ${percent} % of the price.`,
  message: 'Message to the customer',
  missingQuestion: 'Is anything missing?',
  formatMissingLabel: (name: string): string => `Number missing: ${name}`,
  missingHint: 'Missing items are refunded when you set the next status.',
  reviseQuote: 'Send revised quote',
  sendMessage: 'Send message',
  workDone: 'I confirm that the work has been carried out',
  declineVisit: 'Only this visit',
  declineSeries: 'This visit and the rest of the series',
  finalActions: {
    done: {
      question: 'Is the work done?',
      hint: 'The customer gets an invoice for the amount above, due in 10 days.',
    },
    credited: {
      question: 'Is the invoice wrong?',
      hint: 'The customer owes nothing, and gets back what they have paid. This cannot be undone.',
    },
    cancelled: {
      question: 'Unable to take the order?',
      hint: 'The customer is told and pays nothing. This cannot be undone.',
    },
  },
};

const sv: typeof en = {
  actions: {
    quoted: 'Skicka offert',
    confirmed: 'Bekräfta beställningen',
    done: 'Skicka faktura',
    upheld: 'Stå fast vid fakturan',
    credited: 'Kreditera hela fakturan',
    acknowledged: 'Bekräfta beställningen',
    packed: 'Markera som packad',
    out: 'Markera som på väg',
    ready: 'Markera som klar att hämta',
    completed: 'Markera som överlämnad',
    cancelled: 'Tacka nej',
  },
  outcomes: {
    saved: 'Sparat. Kunden ser det i appen.',
    statusChanged: 'Inte sparat: beställningen har ändrats. Nedan ser du vad du kan göra nu.',
    quoteInvalid: 'Ange ett pris från 30 till 1 000 000 kr. Arbetet får inte överstiga priset.',
    confirmationMissing: 'Inte fakturerat. Intyga att arbetet är utfört.',
    reasonMissing: 'Inte sparat. Skriv till kunden varför ni står fast vid fakturan.',
    inputInvalid: 'Inte sparat. Kontrollera det du har fyllt i.',
  },
  gross: 'Pris inklusive moms, före avdrag (kr)',
  labour: 'Varav arbete (kr)',
  formatLabourHint: (percent) => `Om fältet är tomt räknas ${percent} % av priset som arbete.`,
  message: 'Meddelande till kunden',
  missingQuestion: 'Saknas något?',
  formatMissingLabel: (name) => `Antal som saknas: ${name}`,
  missingHint: 'Varor som saknas betalas tillbaka när du anger nästa status.',
  reviseQuote: 'Skicka ändrad offert',
  sendMessage: 'Skicka meddelande',
  workDone: 'Jag intygar att arbetet är utfört',
  declineVisit: 'Bara det här besöket',
  declineSeries: 'Det här besöket och resten av serien',
  finalActions: {
    done: {
      question: 'Är arbetet klart?',
      hint: 'Kunden får en faktura på beloppet ovan, att betala inom 10 dagar.',
    },
    credited: {
      question: 'Är fakturan fel?',
      hint: 'Kunden är inte skyldig något och får tillbaka det som är betalt. Det går inte att ångra.',
    },
    cancelled: {
      question: 'Kan ni inte ta beställningen?',
      hint: 'Kunden får besked och betalar ingenting. Det går inte att ångra.',
    },
  },
};

export const supplierUpdatesTranslations = { en, sv };
