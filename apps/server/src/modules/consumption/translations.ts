const en = {
  kinds: { water: 'Water', hot_water: 'Hot water', electricity: 'Electricity' },
  formatMissingReadings: (month: string): string => `Apartments without a reading for ${month}`,
  formatPartOfMonth: (month: string, dayCount: number, monthDayCount: number): string =>
    `${month}, ${dayCount} of ${monthDayCount} days`,
  possibleLeak: 'Possible water leak',
  possibleLeakBody:
    'You have used more than twice as much water as usual. Check for a running toilet or a dripping tap, and report a fault if you find one.',
};

const sv: typeof en = {
  kinds: { water: 'Vatten', hot_water: 'Varmvatten', electricity: 'El' },
  formatMissingReadings: (month) => `Lägenheter utan mätvärde för ${month}`,
  formatPartOfMonth: (month, dayCount, monthDayCount) =>
    `${month}, ${dayCount} av ${monthDayCount} dagar`,
  possibleLeak: 'Möjlig vattenläcka',
  possibleLeakBody:
    'Ni har använt mer än dubbelt så mycket vatten som vanligt. Se efter om toaletten rinner eller en kran droppar, och gör i så fall en felanmälan.',
};

export const consumptionTranslations = { en, sv };
