import type { LetterContent } from '../../../core/delivery/notice.ts';

const en = {
  pageTitle: 'Booking screen',
  offline: 'No connection. The times may be out of date. The screen reconnects by itself.',
  unavailable: 'Nothing can be booked here at the moment. Contact the board.',
  pairHeading: 'Connect this screen',
  pairHint: 'The board gets a code in the app, under Board, Property, Booking screens.',
  code: 'Code',
  continue: 'Continue',
  weekHint: 'Tap a free time to book it.',
  today: 'Today',
  earlier: 'Earlier',
  later: 'Later',
  news: 'From the board',
  ownBookings: 'My bookings',
  noBookings: 'You have no bookings here.',
  apartmentNumber: 'Apartment number',
  pin: 'PIN, or the code in your letter',
  pinHelp: 'No PIN? Ask the board for a letter, or create one in the app.',
  newPin: 'Choose four digits as your own PIN',
  newPinHelp: 'Use them from now on. The code in the letter stops working.',
  erase: 'Erase',
  next: 'Next',
  book: 'Book',
  booked: 'The time is yours',
  alreadyBooked: 'You have booked this time.',
  actions: { cancel: 'Cancel booking', finish: 'I have finished' },
  tooLate: 'Too late to cancel',
  released: {
    cancel: 'The booking is cancelled',
    finish: 'The rest of the time is free for others',
  },
  back: 'Back',
  done: 'Done',
  failed: 'That did not work. Try again.',
  errors: {
    NOT_FOUND: 'The code is wrong or has expired.',
    UNAUTHENTICATED: 'The apartment number or the PIN is wrong. Try again.',
    TOO_MANY_ATTEMPTS: 'Too many wrong attempts. Try again in an hour.',
    SLOT_TAKEN: 'Someone has just taken that time. Choose another one.',
    SLOT_NOT_OFFERED: 'That time can no longer be booked. Choose another one.',
    BOOKING_LIMIT_REACHED: 'You have as many bookings as are allowed. Cancel or finish one first.',
    CANCEL_DEADLINE_PASSED: 'It is too late to cancel. Contact the board.',
  },
  pinChanged: {
    title: 'Your household has a new PIN for the booking screen',
    body: 'If nobody in the household chose it, create another one in the app.',
  },
  startCodeSent: {
    title: 'Book on the screen in the laundry room',
    body: 'An e-mail or a letter has your start code. In the app, you create a PIN under Bookings instead.',
  },
};

const sv: typeof en = {
  pageTitle: 'Bokningsskärm',
  offline: 'Ingen anslutning. Tiderna kan vara inaktuella. Skärmen ansluter igen av sig själv.',
  unavailable: 'Det går inte att boka här just nu. Kontakta styrelsen.',
  pairHeading: 'Anslut den här skärmen',
  pairHint: 'Styrelsen får en kod i appen, under Styrelse, Fastighet, Bokningsskärmar.',
  code: 'Kod',
  continue: 'Fortsätt',
  weekHint: 'Tryck på en ledig tid för att boka.',
  today: 'I dag',
  earlier: 'Tidigare',
  later: 'Senare',
  news: 'Från styrelsen',
  ownBookings: 'Mina bokningar',
  noBookings: 'Ni har inga bokningar här.',
  apartmentNumber: 'Lägenhetsnummer',
  pin: 'Pinkod, eller koden i brevet',
  pinHelp: 'Saknar du pinkod? Be styrelsen om ett brev, eller skapa en i appen.',
  newPin: 'Välj fyra siffror som er egen pinkod',
  newPinHelp: 'Använd dem i fortsättningen. Koden i brevet slutar gälla.',
  erase: 'Sudda',
  next: 'Nästa',
  book: 'Boka',
  booked: 'Tiden är er',
  alreadyBooked: 'Ni har bokat den här tiden.',
  actions: { cancel: 'Avboka', finish: 'Jag är klar' },
  tooLate: 'För sent att avboka',
  released: { cancel: 'Tiden är avbokad', finish: 'Resten av tiden är ledig för andra' },
  back: 'Tillbaka',
  done: 'Klar',
  failed: 'Det gick inte. Försök igen.',
  errors: {
    NOT_FOUND: 'Koden är fel eller har gått ut.',
    UNAUTHENTICATED: 'Lägenhetsnumret eller pinkoden är fel. Försök igen.',
    TOO_MANY_ATTEMPTS: 'För många felaktiga försök. Försök igen om en timme.',
    SLOT_TAKEN: 'Någon hann precis före. Välj en annan tid.',
    SLOT_NOT_OFFERED: 'Tiden går inte längre att boka. Välj en annan.',
    BOOKING_LIMIT_REACHED:
      'Ni har så många bokningar som är tillåtet. Avboka eller avsluta en först.',
    CANCEL_DEADLINE_PASSED: 'Det är för sent att avboka. Kontakta styrelsen.',
  },
  pinChanged: {
    title: 'Hushållet har en ny pinkod till bokningsskärmen',
    body: 'Om ingen i hushållet har valt den, skapa en ny i appen.',
  },
  startCodeSent: {
    title: 'Boka på skärmen i tvättstugan',
    body: 'Startkoden står i brevet som följer med ett mejl eller kommer på papper. I appen skapar du i stället en pinkod under Boka.',
  },
};

export const wallScreenTranslations = { en, sv };

export function createStartCodeLetter(
  apartmentNumber: string,
  code: string,
  lastDateText: string,
): LetterContent {
  return {
    heading: sv.startCodeSent.title,
    action: {
      text: `Använd startkoden på skärmen senast den ${lastDateText}.`,
      fields: [
        { label: sv.apartmentNumber, value: apartmentNumber },
        { label: 'Startkod', value: code },
      ],
    },
    blocks: [
      {
        type: 'steps',
        steps: [
          'Tryck på en ledig tid på skärmen.',
          'Slå lägenhetsnumret och startkoden, och tryck på Boka.',
          'Välj fyra siffror som er egen pinkod. Den använder ni i fortsättningen.',
        ],
      },
      {
        type: 'paragraph',
        text: 'Startkoden gäller en gång. Säg till styrelsen om den inte fungerar, eller om ni glömmer pinkoden.',
      },
    ],
  };
}
