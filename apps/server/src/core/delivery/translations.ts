const en = {
  letters: 'Letters',
  waitingLetters: 'Letters to print and deliver',
  formatMailFooter: (associationName: string): string =>
    `This message is from ${associationName}, which has your address on record. Contact the board if you have questions or prefer letters.`,
  formatOmittedAttachments: (names: string): string =>
    `Attachments that are not included: ${names}. Ask the board for them, or open them in the app Min BRF.`,
};

const sv: typeof en = {
  letters: 'Brev',
  waitingLetters: 'Brev att skriva ut och dela ut',
  formatMailFooter: (associationName) =>
    `Det här meddelandet kommer från ${associationName}, som har din adress i sitt register. Kontakta styrelsen om du har frågor eller hellre vill ha brev.`,
  formatOmittedAttachments: (names) =>
    `Bilagor som inte följer med: ${names}. Be styrelsen om dem, eller öppna dem i appen Min BRF.`,
};

export const deliveryTranslations = { en, sv };
