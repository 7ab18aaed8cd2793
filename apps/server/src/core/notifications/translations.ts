const en = {
  formatMailFooter: (associationName: string): string =>
    `This message is from ${associationName}. Open the app Min BRF to see more.`,
};

const sv: typeof en = {
  formatMailFooter: (associationName) =>
    `Det här meddelandet kommer från ${associationName}. Öppna appen Min BRF för att se mer.`,
};

export const notificationsTranslations = { en, sv };
