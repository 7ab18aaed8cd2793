import type { Language } from '@brf/contract/values/fields';

/** A supplier has no language setting. Its pages follow the browser. */
export const SUPPLIER_MAIL_LANGUAGE: Language = 'sv';

const en = {
  onboarding: {
    title: 'Get paid through Min BRF',
    instructions:
      'Register your company and bank account with our payment service. Residents can then order from you.',
    start: 'Register',
    continue: 'Continue to the payment service',
    completed: 'Registration is complete. Residents can now order from you.',
    formatMail: (associationName: string, name: string, url: string): string =>
      `${associationName} has added ${name} as a supplier in its resident app. Register your company and bank account to receive orders and payments:\n${url}\n\nThe link is valid for 30 days. Do not forward it.`,
  },
  customer: {
    name: 'Customer',
    association: 'Association',
    streetAddress: 'Address',
    apartmentNumber: 'Apartment number',
    nationalApartmentNumber: 'National apartment number',
    phone: 'Phone',
    email: 'E-mail',
  },
  messageAuthors: { supplier: 'You wrote', resident: 'The customer wrote' },
  formatOrderLink: (url: string): string => `Answer and update the order here:\n${url}`,
};

const sv: typeof en = {
  onboarding: {
    title: 'Få betalt via Min BRF',
    instructions:
      'Registrera företaget och ert bankkonto hos vår betaltjänst. Sedan kan de boende beställa av er.',
    start: 'Registrera',
    continue: 'Fortsätt till betaltjänsten',
    completed: 'Registreringen är klar. Nu kan de boende beställa av er.',
    formatMail: (associationName, name, url) =>
      `${associationName} har lagt till ${name} som leverantör i sin boendeapp. Registrera företaget och ert bankkonto för att ta emot beställningar och betalningar:\n${url}\n\nLänken gäller i 30 dagar. Skicka den inte vidare.`,
  },
  customer: {
    name: 'Kund',
    association: 'Förening',
    streetAddress: 'Adress',
    apartmentNumber: 'Lägenhetsnummer',
    nationalApartmentNumber: 'Lantmäterinummer',
    phone: 'Telefon',
    email: 'E-post',
  },
  messageAuthors: { supplier: 'Ni skrev', resident: 'Kunden skrev' },
  formatOrderLink: (url) => `Svara på och uppdatera beställningen här:\n${url}`,
};

export const suppliersTranslations = { en, sv };
