const en = {
  endedByBoard: {
    title: 'The board has ended your gym membership',
    body: 'It is valid for the rest of the month.',
  },
  priceChangedTitle: 'The gym has a new price',
  formatNewPrice: (price: string): string => `From your next invoice it costs ${price} a month.`,
};

const sv: typeof en = {
  endedByBoard: {
    title: 'Styrelsen har avslutat ditt gymmedlemskap',
    body: 'Det gäller månaden ut.',
  },
  priceChangedTitle: 'Gymmet har ett nytt pris',
  formatNewPrice: (price) => `Från och med nästa faktura kostar det ${price} i månaden.`,
};

export const gymTranslations = { en, sv };
