const en = {
  finalInvoice: 'Final invoice',
  feeMoved: 'The fee has passed to another household',
  noWayToPay: 'Add a bankgiro number, so that the fees can be invoiced',
  changeTitle: 'The monthly fee changes',
  formatChange: (month: string, previous: string, amount: string): string =>
    `From ${month}, the fee is ${amount} instead of ${previous}.`,
  extras: {
    parking: 'Parking',
    garage: 'Garage',
    storage: 'Storage',
    broadband: 'Broadband',
    otherExtra: 'Extra',
  },
};

const sv: typeof en = {
  finalInvoice: 'Slutfaktura',
  feeMoved: 'Avgiften har gått över till ett annat hushåll',
  noWayToPay: 'Ange ett bankgironummer, så att avgifterna kan faktureras',
  changeTitle: 'Månadsavgiften ändras',
  formatChange: (month, previous, amount) =>
    `Från ${month} är avgiften ${amount} i stället för ${previous}.`,
  extras: {
    parking: 'Parkering',
    garage: 'Garage',
    storage: 'Förråd',
    broadband: 'Bredband',
    otherExtra: 'Tillägg',
  },
};

export const feesTranslations = { en, sv };
