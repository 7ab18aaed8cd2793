const en = {
  outcomes: {
    saved: 'Saved. The association can see it now.',
    dateInvalid: 'Choose today or a later date.',
    messageInvalid: 'Write a message of at most 4\u00A0000 characters.',
    alreadyResolved: 'The fault is already marked as fixed, so the date was not saved.',
    tooManyUpdates: 'Too many changes. Nothing was saved. Try again in an hour.',
  },
  resolved: 'The fault is marked as fixed.',
  urgent: 'Urgent',
  serviceKeyAllowed:
    'The household allows entry with the service key. Check this page before you enter.',
  serviceKeyRefused: 'Do not use the service key. Agree on a time with the household.',
  association: 'Association',
  address: 'Address',
  floor: 'Floor',
  description: 'Description',
  plannedVisit: 'Planned visit',
  contact: 'Reported by',
  call: 'Call',
  photo: 'Photo of the fault',
  visitDate: 'When will you come?',
  saveDate: 'Save the date',
  messages: 'Messages',
  writeMessage: 'Message to the reporter and the association',
  sendMessage: 'Send the message',
  markDone: 'Mark as fixed',
};

const sv: typeof en = {
  outcomes: {
    saved: 'Sparat. Föreningen kan se det nu.',
    dateInvalid: 'Välj i dag eller ett senare datum.',
    messageInvalid: 'Skriv ett meddelande på högst 4 000 tecken.',
    alreadyResolved: 'Felet är redan markerat som åtgärdat, så datumet sparades inte.',
    tooManyUpdates: 'För många ändringar. Inget sparades. Försök igen om en timme.',
  },
  resolved: 'Felet är markerat som åtgärdat.',
  urgent: 'Brådskande',
  serviceKeyAllowed:
    'Hushållet tillåter att servicenyckeln används. Kontrollera den här sidan innan du går in.',
  serviceKeyRefused: 'Använd inte servicenyckeln. Kom överens om en tid med hushållet.',
  association: 'Förening',
  address: 'Adress',
  floor: 'Våning',
  description: 'Beskrivning',
  plannedVisit: 'Planerat besök',
  contact: 'Anmält av',
  call: 'Ring',
  photo: 'Bild på felet',
  visitDate: 'När kommer du?',
  saveDate: 'Spara datumet',
  messages: 'Meddelanden',
  writeMessage: 'Meddelande till anmälaren och föreningen',
  sendMessage: 'Skicka meddelandet',
  markDone: 'Markera som åtgärdat',
};

export const contractorPageTranslations = { en, sv };

/** In Swedish, since a contractor has no language setting. */
export const contractorMailTexts = {
  subjects: {
    forwarded: 'Felanmälan att åtgärda',
    message: 'Nytt meddelande om en felanmälan',
    serviceKey: 'Ändrat besked om servicenyckeln',
    visit: 'Ditt besöksdatum är sparat',
    reopened: 'Felanmälan har öppnats igen',
    ended: 'Uppdraget är avslutat',
  },
  urgentSuffix: ' (brådskande)',
  serviceKeyAllowed:
    'Hushållet tillåter att servicenyckeln används. Kontrollera länken innan du går in.',
  serviceKeyRefused: sv.serviceKeyRefused,
  ended:
    'Föreningen har avslutat ditt uppdrag, och länken gäller inte längre. Använd inte servicenyckeln.',
  formatLink: (url: string): string =>
    `Läs anmälan, ange ett datum, skriv och markera felet som åtgärdat här. Länken är personlig.\n${url}`,
};
