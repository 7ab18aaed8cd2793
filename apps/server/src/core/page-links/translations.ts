const en = {
  linkInvalid: {
    title: 'The link does not work',
    message:
      'It is incomplete, has expired or was sent to a previous address. Use the link in the latest e-mail.',
  },
  providerUnavailable: {
    title: 'The payment service is not responding',
    message: 'Open the link again in a moment.',
  },
};

const sv: typeof en = {
  linkInvalid: {
    title: 'Länken fungerar inte',
    message:
      'Den är ofullständig, har gått ut eller skickades till en tidigare adress. Använd länken i det senaste mejlet.',
  },
  providerUnavailable: {
    title: 'Betaltjänsten svarar inte',
    message: 'Öppna länken igen om en stund.',
  },
};

export const pageLinksTranslations = { en, sv };
