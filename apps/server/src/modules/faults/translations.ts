import { sharedTranslations } from '@brf/contract/translations';

const en = {
  titles: {
    report: 'New fault report',
    urgentReport: 'Urgent fault report',
    staffReport: 'A fault in your apartment has been reported',
    assigned: 'The fault report has been assigned',
    forwarded: 'The fault report has been sent to a contractor',
    visit: 'A contractor has given a date for the visit',
    note: 'New internal note about a fault report',
    reopened: 'The fault report has been reopened',
    merged: 'The fault was already reported',
    serviceKeyAllowed: 'The service key may be used',
    serviceKeyWithdrawn: 'The service key may no longer be used',
    assignment: 'A fault report has been assigned to you',
    message: 'New message about a fault report',
    new: 'The fault report is waiting to be handled',
    in_progress: 'Work on the fault has started',
    resolved: 'The fault has been fixed',
    closed: 'The fault report has been closed',
  },
  categories: sharedTranslations.en.faultCategories,
  formatApartment: (apartmentNumber: string): string => `Apt ${apartmentNumber}`,
  formatVisit: (name: string, date: string): string => `${name} plans to come on ${date}.`,
  serviceKeyRecorded:
    'The staff have recorded that your household allows entry with the service key to fix this fault. If that is wrong, withdraw the permission in the app or contact the board at once.',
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
    staffReport: 'Ett fel i din lägenhet har anmälts',
    assigned: 'Felanmälan har fått en ansvarig',
    forwarded: 'Felanmälan har skickats till en entreprenör',
    visit: 'En entreprenör har angett ett datum för besöket',
    note: 'Ny intern anteckning om en felanmälan',
    reopened: 'Felanmälan har öppnats igen',
    merged: 'Felet var redan anmält',
    serviceKeyAllowed: 'Servicenyckeln får användas',
    serviceKeyWithdrawn: 'Servicenyckeln får inte längre användas',
    assignment: 'Du har tilldelats en felanmälan',
    message: 'Nytt meddelande om en felanmälan',
    new: 'Felanmälan väntar på att hanteras',
    in_progress: 'Arbetet med felet har påbörjats',
    resolved: 'Felet är åtgärdat',
    closed: 'Felanmälan är avslutad',
  },
  categories: sharedTranslations.sv.faultCategories,
  formatApartment: (apartmentNumber) => `Lgh ${apartmentNumber}`,
  formatVisit: (name, date) => `${name} planerar att komma den ${date}.`,
  serviceKeyRecorded:
    'Förvaltningen har noterat att ditt hushåll tillåter att servicenyckeln används för att åtgärda felet. Om det inte stämmer, ta tillbaka tillståndet i appen eller kontakta styrelsen direkt.',
  newFaultsTask: 'Nya felanmälningar',
  startedFaultsTask: 'Pågående felärenden',
  inviteTitle: 'Du är inbjuden som fastighetsskötare',
  formatInviteBody: (email) =>
    `Styrelsen har gett dig tillgång till föreningens felanmälningar. Logga in i appen Min BRF med ${email}.`,
};

export const faultsTranslations = { en, sv };
