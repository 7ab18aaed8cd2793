import { sharedTranslations } from '@brf/contract/translations';

const en = {
  titles: {
    report: 'New fault report',
    urgentReport: 'Urgent fault report',
    assignment: 'A fault report has been assigned to you',
    message: 'New message about a fault report',
    new: 'The fault report is waiting to be handled',
    in_progress: 'Work on the fault has started',
    resolved: 'The fault has been fixed',
    closed: 'The fault report has been closed',
  },
  categories: sharedTranslations.en.faultCategories,
  formatApartment: (apartmentNumber: string): string => `Apt ${apartmentNumber}`,
  newFaultsTask: 'New fault reports',
  startedFaultsTask: 'Faults in progress',
  inviteTitle: 'You have been invited as a caretaker',
  formatInviteBody: (email: string): string =>
    `The board has given you access to the association’s fault reports. Sign in to the app Min BRF with ${email}.`,
};

const sv: typeof en = {
  titles: {
    report: 'Ny felanmälan',
    urgentReport: 'Brådskande felanmälan',
    assignment: 'Du har tilldelats en felanmälan',
    message: 'Nytt meddelande om en felanmälan',
    new: 'Felanmälan väntar på att hanteras',
    in_progress: 'Arbetet med felet har påbörjats',
    resolved: 'Felet är åtgärdat',
    closed: 'Felanmälan är avslutad',
  },
  categories: sharedTranslations.sv.faultCategories,
  formatApartment: (apartmentNumber) => `Lgh ${apartmentNumber}`,
  newFaultsTask: 'Nya felanmälningar',
  startedFaultsTask: 'Pågående felärenden',
  inviteTitle: 'Du är inbjuden som fastighetsskötare',
  formatInviteBody: (email) =>
    `Styrelsen har gett dig tillgång till föreningens felanmälningar. Logga in i appen Min BRF med ${email}.`,
};

export const faultsTranslations = { en, sv };
