const en = {
  actions: {
    quoted: 'Send quote',
    done: 'Mark as done and invoice',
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
    quoteInvalid: 'Enter a price from 30 to 1,000,000 kr. The labour cannot exceed the price.',
    inputInvalid: 'Not saved. Check what you entered.',
  },
  gross: 'Price including VAT, before deduction (kr)',
  labour: 'Of which labour (kr)',
  formatLabourHint: (percent: number): string => `Left empty, labour is ${percent}% of the price.`,
  message: 'Message to the customer',
  missingQuestion: 'Is anything missing?',
  formatMissingLabel: (name: string): string => `Number missing: ${name}`,
  missingHint: 'Missing items are refunded when you set the next status.',
  declineQuestion: 'Unable to take the order?',
  declineHint: 'The customer is told and pays nothing. This cannot be undone.',
};

const sv: typeof en = {
  actions: {
    quoted: 'Skicka offert',
    done: 'Markera som klar och fakturera',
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
    inputInvalid: 'Inte sparat. Kontrollera det du har fyllt i.',
  },
  gross: 'Pris inklusive moms, före avdrag (kr)',
  labour: 'Varav arbete (kr)',
  formatLabourHint: (percent) => `Om fältet är tomt räknas ${percent} % av priset som arbete.`,
  message: 'Meddelande till kunden',
  missingQuestion: 'Saknas något?',
  formatMissingLabel: (name) => `Antal som saknas: ${name}`,
  missingHint: 'Varor som saknas betalas tillbaka när du anger nästa status.',
  declineQuestion: 'Kan ni inte ta beställningen?',
  declineHint: 'Kunden får besked och betalar ingenting. Det går inte att ångra.',
};

export const supplierUpdatesTranslations = { en, sv };
