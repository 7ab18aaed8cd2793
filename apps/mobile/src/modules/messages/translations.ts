const en = {
  title: 'Messages',
  thread: 'Conversation',
  askBoard: 'Ask board',
  writeToBoard: 'Write to the board',
  writeToHousehold: 'Write to a household',
  empty: 'No messages',
  emptyHint: 'Ask the board a question. Your neighbours do not see it.',
  emptyQueue: 'No open conversations',
  emptyQueueHint: 'You are notified when a household writes.',
  privacyHint: 'Only your household and the board can read this.',
  participants: 'Your household and the board',
  withoutAppHint:
    'This household does not have the app. A message goes by e-mail, or becomes a letter for you to print.',
  recipient: 'To',
  subject: 'Subject',
  waiting: 'Unanswered',
  statuses: {
    open: 'Open',
    closed: 'Closed',
  },
  statusEvents: {
    open: 'The conversation was reopened',
    closed: 'The conversation was closed',
  },
  householdEnded: 'Closed because the household moved out',
  filters: {
    open: 'Open',
    waiting: 'Unanswered',
    assigned: 'Mine',
    closed: 'Closed',
    all: 'All',
  },
  assignee: 'Handled by',
  noAssignee: 'The whole board',
  close: 'Close the conversation',
  reopen: 'Reopen the conversation',
  closedHint: 'The board has closed this conversation. It opens again if you write.',
  errors: {
    THREAD_HOUSEHOLD_ENDED: 'The household has moved out and can no longer read this conversation.',
    THREAD_HOUSEHOLD_IS_OWN: 'This is your own household. Ask another board member.',
  },
};

const sv: typeof en = {
  title: 'Meddelanden',
  thread: 'Ärende',
  askBoard: 'Fråga styrelsen',
  writeToBoard: 'Skriv till styrelsen',
  writeToHousehold: 'Skriv till ett hushåll',
  empty: 'Inga meddelanden',
  emptyHint: 'Ställ en fråga till styrelsen. Grannarna ser den inte.',
  emptyQueue: 'Inga öppna ärenden',
  emptyQueueHint: 'Du får en notis när ett hushåll skriver.',
  privacyHint: 'Bara ditt hushåll och styrelsen kan läsa det här.',
  participants: 'Ditt hushåll och styrelsen',
  withoutAppHint:
    'Hushållet har inte appen. Ett meddelande skickas med e-post eller blir ett brev som ni skriver ut.',
  recipient: 'Till',
  subject: 'Ämne',
  waiting: 'Obesvarat',
  statuses: {
    open: 'Öppet',
    closed: 'Avslutat',
  },
  statusEvents: {
    open: 'Ärendet öppnades igen',
    closed: 'Ärendet avslutades',
  },
  householdEnded: 'Avslutat eftersom hushållet har flyttat',
  filters: {
    open: 'Öppna',
    waiting: 'Obesvarade',
    assigned: 'Mina',
    closed: 'Avslutade',
    all: 'Alla',
  },
  assignee: 'Ansvarig',
  noAssignee: 'Hela styrelsen',
  close: 'Avsluta ärendet',
  reopen: 'Öppna ärendet igen',
  closedHint: 'Styrelsen har avslutat ärendet. Det öppnas igen om du skriver.',
  errors: {
    THREAD_HOUSEHOLD_ENDED: 'Hushållet har flyttat och kan inte längre läsa ärendet.',
    THREAD_HOUSEHOLD_IS_OWN: 'Det här är ditt eget hushåll. Be någon annan i styrelsen.',
  },
};

export const messagesTranslations = { en, sv };
