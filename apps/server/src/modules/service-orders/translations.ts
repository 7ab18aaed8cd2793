const en = {
  statuses: {
    requested: 'Quote request',
    quoted: 'Waiting for the customer',
    accepted: 'Ordered',
    done: 'Invoiced',
    paid: 'Paid',
    cancelled: 'Cancelled',
  },
  labels: {
    orderId: 'Order number',
    firstOrderId: 'First order of the series',
    preferredDate: 'Preferred date',
    interval: 'Repeats',
    description: 'Description',
    deductionType: 'Tax deduction',
    personalIdNumber: 'Personal ID number (save it: it is sent only once)',
    organisationNumber: 'The association’s organisation number',
    gross: 'Price including VAT',
    labour: 'Of which labour',
    deduction: 'Preliminary deduction',
    pay: 'The customer pays',
  },
  notifications: {
    quoted: 'You have received a quote',
    done: 'The work is done and ready to pay',
    cancelled: 'The supplier has declined your order',
    priceChanged: 'Accept the new price of your next visit',
    seriesEnded: 'Your recurring order has ended',
  },
  formatInterval: (weeks: number): string => (weeks === 1 ? 'Every week' : `Every ${weeks} weeks`),
  formatDeduction: (name: string): string => `Preliminary ${name} deduction`,
};

const sv: typeof en = {
  statuses: {
    requested: 'Offertförfrågan',
    quoted: 'Väntar på kunden',
    accepted: 'Beställd',
    done: 'Fakturerad',
    paid: 'Betald',
    cancelled: 'Avbokad',
  },
  labels: {
    orderId: 'Ordernummer',
    firstOrderId: 'Seriens första beställning',
    preferredDate: 'Önskat datum',
    interval: 'Återkommer',
    description: 'Beskrivning',
    deductionType: 'Skattereduktion',
    personalIdNumber: 'Personnummer (spara det, det skickas bara en gång)',
    organisationNumber: 'Föreningens organisationsnummer',
    gross: 'Pris inklusive moms',
    labour: 'Varav arbete',
    deduction: 'Preliminärt avdrag',
    pay: 'Kunden betalar',
  },
  notifications: {
    quoted: 'Du har fått en offert',
    done: 'Arbetet är klart att betala',
    cancelled: 'Leverantören har tackat nej till din beställning',
    priceChanged: 'Godkänn det nya priset för nästa besök',
    seriesEnded: 'Din återkommande beställning har avslutats',
  },
  formatInterval: (weeks) => (weeks === 1 ? 'Varje vecka' : `Med ${weeks} veckors mellanrum`),
  formatDeduction: (name) => `Preliminärt ${name}-avdrag`,
};

export const serviceOrdersTranslations = { en, sv };
