const en = {
  summarySubject: 'What is waiting for the board',
  waitingHeading: 'Needs attention',
  upcomingHeading: 'Coming up',
  urgent: 'urgent',
  formatSince: (date: string): string => `since ${date}`,
  summaryFooter:
    'Open the Board tab in the app Min BRF to see more. You can turn off this weekly e-mail under Me, Notifications.',
};

const sv: typeof en = {
  summarySubject: 'Det här väntar på styrelsen',
  waitingHeading: 'Att ta hand om',
  upcomingHeading: 'På gång',
  urgent: 'brådskande',
  formatSince: (date) => `sedan ${date}`,
  summaryFooter:
    'Öppna fliken Styrelse i appen Min BRF för att se mer. Du kan stänga av veckomejlet under Jag, Notiser.',
};

export const boardTranslations = { en, sv };
