const en = {
  title: 'Calendar',
  empty: 'Nothing is planned',
  emptyHint: 'The association’s events, news with a date and your own bookings appear here.',
  addEntry: 'Add {{title}} to the phone’s calendar',
};

const sv: typeof en = {
  title: 'Kalender',
  empty: 'Inget är planerat',
  emptyHint: 'Här visas föreningens aktiviteter, nyheter med datum och dina egna bokningar.',
  addEntry: 'Lägg till {{title}} i telefonens kalender',
};

export const calendarTranslations = { en, sv };
