const en = {
  officesEndTask: 'Terms of office end',
  codeMails: {
    signIn: {
      formatSubject: (code: string): string => `${code} is your sign-in code`,
      formatText: (code: string): string => `Enter ${code} in Min BRF to sign in.`,
    },
    changeEmail: {
      formatSubject: (code: string): string => `${code} confirms your new e-mail address`,
      formatText: (code: string): string => `Enter ${code} in Min BRF to start using this address.`,
    },
    deleteAccount: {
      formatSubject: (code: string): string => `${code} is your code for deleting your account`,
      formatText: (code: string): string =>
        `Enter ${code} on the web page to delete your Min BRF account permanently.`,
    },
  },
  newDeviceTitle: 'A new device has signed in to your account',
  formatNewDevice: (deviceName: string): string =>
    `${deviceName}. If this was not you, sign it out.`,
  codeValidity: 'The code is valid for 10 minutes.',
  longCodeValidity:
    'The code is valid for an hour. It is longer than usual because of many attempts with this address.',
  codeFooter:
    'Never give the code to anyone else. If you did not ask for it, you can ignore this message.',
};

const sv: typeof en = {
  officesEndTask: 'Uppdrag löper ut',
  codeMails: {
    signIn: {
      formatSubject: (code) => `${code} är din inloggningskod`,
      formatText: (code) => `Ange ${code} i Min BRF för att logga in.`,
    },
    changeEmail: {
      formatSubject: (code) => `${code} bekräftar din nya e-postadress`,
      formatText: (code) => `Ange ${code} i Min BRF för att börja använda den här adressen.`,
    },
    deleteAccount: {
      formatSubject: (code) => `${code} är din kod för att radera kontot`,
      formatText: (code) =>
        `Ange ${code} på webbsidan för att radera ditt konto i Min BRF permanent.`,
    },
  },
  newDeviceTitle: 'En ny enhet har loggat in på ditt konto',
  formatNewDevice: (deviceName) => `${deviceName}. Logga ut den om det inte var du.`,
  codeValidity: 'Koden gäller i 10 minuter.',
  longCodeValidity:
    'Koden gäller i en timme. Den är längre än vanligt eftersom många försök har gjorts med den här adressen.',
  codeFooter:
    'Lämna aldrig ut koden till någon annan. Om du inte har bett om den kan du bortse från det här meddelandet.',
};

export const accountsTranslations = { en, sv };
