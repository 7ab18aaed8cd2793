const en = {
  offered: 'It is your turn in the queue',
  answer: 'Answer',
  offerEnded: {
    expired: 'The offer has expired and goes to the next in the queue. You keep your position.',
    withdrawn: 'The offer has been withdrawn.',
  },
  continues: 'The contract continues until further notice.',
  cancelled: 'The contract has been cancelled.',
  formatOffer: (date: string, price: string, dayCount: number): string =>
    `It is your turn in the queue. You can rent the space from ${date} for ${price} a month. Answer in the app or to the board within ${dayCount} days of receiving this. If you decline, you keep your position.`,
  formatGranted: (date: string, price: string): string =>
    `The space is yours from ${date}, for ${price} a month.`,
  formatEnd: (lastDay: string): string => `The contract’s last day is ${lastDay}.`,
  formatNewPrice: (price: string, month: string): string =>
    `The rent is ${price} a month from ${month}.`,
  formatAnswerTask: (name: string): string => `Record the answer on ${name}`,
};

const sv: typeof en = {
  offered: 'Det är din tur i kön',
  answer: 'Svara',
  offerEnded: {
    expired: 'Erbjudandet har gått ut och går till nästa i kön. Du behåller din köplats.',
    withdrawn: 'Erbjudandet har dragits tillbaka.',
  },
  continues: 'Avtalet fortsätter tills vidare.',
  cancelled: 'Avtalet har makulerats.',
  formatOffer: (date, price, dayCount) =>
    `Det är din tur i kön. Du kan hyra platsen från den ${date} för ${price} i månaden. Svara i appen eller till styrelsen inom ${dayCount} dagar från det att du fick det här. Om du tackar nej behåller du din köplats.`,
  formatGranted: (date, price) => `Platsen är din från den ${date}, för ${price} i månaden.`,
  formatEnd: (lastDay) => `Avtalets sista dag är den ${lastDay}.`,
  formatNewPrice: (price, month) => `Hyran är ${price} i månaden från ${month}.`,
  formatAnswerTask: (name) => `Registrera svaret om ${name}`,
};

export const spacesTranslations = { en, sv };
