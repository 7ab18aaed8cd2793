const en = {
  toBoardTitle: 'New message to the board',
  fromBoardTitle: 'Message from the board',
  assignmentTitle: 'A conversation has been assigned to you',
  waitingTask: 'Messages to answer',
  formatApartment: (apartmentNumber: string): string => `Apt ${apartmentNumber}`,
};

const sv: typeof en = {
  toBoardTitle: 'Nytt meddelande till styrelsen',
  fromBoardTitle: 'Meddelande från styrelsen',
  assignmentTitle: 'Du har tilldelats ett ärende',
  waitingTask: 'Meddelanden att besvara',
  formatApartment: (apartmentNumber) => `Lgh ${apartmentNumber}`,
};

export const messagesTranslations = { en, sv };
