const en = {
  priceChangedTitle: 'The gym has a new price',
  formatNewPrice: (price: string): string => `From your next invoice it costs ${price} a month.`,
};

const sv: typeof en = {
  priceChangedTitle: 'Gymmet har ett nytt pris',
  formatNewPrice: (price) => `Från och med nästa faktura kostar det ${price} i månaden.`,
};

export const gymTranslations = { en, sv };
