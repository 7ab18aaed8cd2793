const en = {
  statuses: {
    requested: 'Quote request',
    quoted: 'Waiting for the customer',
    accepted: 'Ordered',
    done: 'Invoiced',
    disputed: 'Invoice disputed',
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
    paidOn: 'Payment date',
    ownership: 'Ownership',
    ownershipConfirmed: 'The customer confirms that they own the home',
  },
  instructions: {
    requested: 'Send a quote by the preferred date. After that the request expires.',
    quoted:
      'You can revise the quote until the customer accepts it. It expires after the preferred date.',
    accepted: 'You can invoice from the date of the work.',
    done: '',
    disputed: '',
    paid: 'The customer has paid. You can now claim any ROT or RUT deduction from Skatteverket.',
    cancelled: '',
  },
  formatDisputeInstruction: (time: string): string =>
    `The customer disputes the invoice. Credit or uphold it by ${time}. Without an answer it is credited.`,
  cancelReasons: {
    unsent: 'The order could not be sent, and is withdrawn.',
    resident: 'The customer has cancelled this date.',
    declined: 'You have declined the order.',
    series_ended: 'The recurring order has ended.',
    membership_ended: 'The customer has left the association.',
    module_disabled: 'The association no longer offers services in its app.',
    unquoted: 'No quote was sent by the preferred date.',
    quote_expired: 'The customer did not accept the quote by its date.',
    uninvoiced: 'The order was not invoiced in time.',
    credited: 'You have credited the invoice. Withdraw any claim to Skatteverket.',
    dispute_unanswered: 'The dispute was not answered in time, so the invoice is credited.',
    refunded:
      'The whole payment has gone back to the customer. Withdraw any claim to Skatteverket.',
  },
  notices: {
    resent: {
      title: 'New link',
      instruction:
        'Your e-mail address has changed, so earlier links no longer work. If you lack the personal ID number for a deduction, ask the customer.',
    },
    seriesEnded: {
      title: 'The series has ended',
      instruction:
        'The recurring order that began on this date has ended, and no more visits are ordered. Each cancelled visit has its own e-mail.',
    },
    uninvoiced: {
      title: 'Reminder',
      instruction:
        'The order has not been invoiced. Invoice or decline it within 30 days, or it is cancelled.',
    },
    unpaid: {
      title: 'Unpaid invoice',
      instruction:
        'The invoice is 30 days overdue. Contact the customer, or credit it. The app sends no more reminders.',
    },
    chargedBack: {
      title: 'Payment reversed',
      instruction: 'The customer’s bank has reversed the payment, so the invoice is unpaid again.',
    },
  },
  notifications: {
    quoted: 'You have received a quote',
    done: 'The work is done and ready to pay',
    quoteRevised: 'Your quote has been revised',
    confirmed: 'The supplier has confirmed your order',
    messageReceived: 'New message from the supplier',
    declined: 'The supplier has declined your order',
    upheld: 'The supplier upholds the invoice',
    credited: 'The invoice has been credited',
    refunded: 'Your order is cancelled, because its payment has gone back',
    unquoted: 'The supplier sent no quote in time',
    quoteExpired: 'Your quote has expired',
    uninvoiced: 'Your order was never invoiced, and is closed',
    moduleDisabled: 'The board has turned off Services, so your order is cancelled',
    priceChanged: 'Accept the new price of your next visit',
    seriesEnded: 'Your recurring order has ended',
  },
  formatInterval: (weeks: number): string => (weeks === 1 ? 'Every week' : `Every ${weeks} weeks`),
  invoice: {
    labour: 'Labour',
    otherCosts: 'Materials and other costs',
    formatDeduction: (name: string): string => `Preliminary ${name} deduction`,
  },
};

const sv: typeof en = {
  statuses: {
    requested: 'Offertförfrågan',
    quoted: 'Väntar på kunden',
    accepted: 'Beställd',
    done: 'Fakturerad',
    disputed: 'Fakturan bestrids',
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
    paidOn: 'Betalningsdag',
    ownership: 'Ägande',
    ownershipConfirmed: 'Kunden intygar att hen äger bostaden',
  },
  instructions: {
    requested: 'Skicka en offert senast på det önskade datumet. Därefter förfaller förfrågan.',
    quoted:
      'Ni kan ändra offerten tills kunden har godkänt den. Den förfaller efter det önskade datumet.',
    accepted: 'Ni kan fakturera från och med dagen för arbetet.',
    done: '',
    disputed: '',
    paid: 'Kunden har betalat. Nu kan ni begära utbetalning av eventuellt ROT- eller RUT-avdrag från Skatteverket.',
    cancelled: '',
  },
  formatDisputeInstruction: (time) =>
    `Kunden bestrider fakturan. Kreditera den eller stå fast vid den senast ${time}. Utan svar krediteras den.`,
  cancelReasons: {
    unsent: 'Beställningen kunde inte skickas och är återkallad.',
    resident: 'Kunden har avbokat det här datumet.',
    declined: 'Ni har tackat nej till beställningen.',
    series_ended: 'Den återkommande beställningen är avslutad.',
    membership_ended: 'Kunden har lämnat föreningen.',
    module_disabled: 'Föreningen erbjuder inte längre tjänster i sin app.',
    unquoted: 'Ingen offert skickades i tid.',
    quote_expired: 'Kunden godkände inte offerten i tid.',
    uninvoiced: 'Beställningen fakturerades inte i tid.',
    credited: 'Ni har krediterat fakturan. Återta en eventuell begäran hos Skatteverket.',
    dispute_unanswered: 'Bestridandet besvarades inte i tid, så fakturan är krediterad.',
    refunded:
      'Hela betalningen har gått tillbaka till kunden. Återta en eventuell begäran hos Skatteverket.',
  },
  notices: {
    resent: {
      title: 'Ny länk',
      instruction:
        'Er e-postadress har ändrats, så tidigare länkar fungerar inte längre. Fråga kunden om ni saknar personnumret för ett avdrag.',
    },
    seriesEnded: {
      title: 'Serien är avslutad',
      instruction:
        'Den återkommande beställningen som började det här datumet är avslutad, och inga fler besök beställs. Varje avbokat besök får ett eget mejl.',
    },
    uninvoiced: {
      title: 'Påminnelse',
      instruction:
        'Beställningen är inte fakturerad. Fakturera eller tacka nej inom 30 dagar, annars avbokas den.',
    },
    unpaid: {
      title: 'Obetald faktura',
      instruction:
        'Fakturan förföll för 30 dagar sedan. Kontakta kunden eller kreditera den. Appen skickar inga fler påminnelser.',
    },
    chargedBack: {
      title: 'Betalningen är återförd',
      instruction: 'Kundens bank har återfört betalningen, så fakturan är obetald igen.',
    },
  },
  notifications: {
    quoted: 'Du har fått en offert',
    done: 'Arbetet är klart och kan betalas',
    quoteRevised: 'Din offert har ändrats',
    confirmed: 'Leverantören har bekräftat din beställning',
    messageReceived: 'Nytt meddelande från leverantören',
    declined: 'Leverantören har tackat nej till din beställning',
    upheld: 'Leverantören står fast vid fakturan',
    credited: 'Fakturan har krediterats',
    refunded: 'Din beställning är avbokad, eftersom betalningen har gått tillbaka',
    unquoted: 'Leverantören skickade ingen offert i tid',
    quoteExpired: 'Din offert har gått ut',
    uninvoiced: 'Din beställning fakturerades aldrig och är avslutad',
    moduleDisabled: 'Styrelsen har stängt av Tjänster, så din beställning är avbokad',
    priceChanged: 'Godkänn det nya priset för nästa besök',
    seriesEnded: 'Din återkommande beställning har avslutats',
  },
  formatInterval: (weeks) => (weeks === 1 ? 'Varje vecka' : `Med ${weeks} veckors mellanrum`),
  invoice: {
    labour: 'Arbetskostnad',
    otherCosts: 'Material och övrigt',
    formatDeduction: (name) => `Preliminärt ${name}-avdrag`,
  },
};

export const serviceOrdersTranslations = { en, sv };
