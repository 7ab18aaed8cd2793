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
  codeFooter:
    'The code is valid for 10 minutes.\n\nNever give the code to anyone else. If you did not ask for it, you can ignore this message.',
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
  codeFooter:
    'Koden gäller i 10 minuter.\n\nLämna aldrig ut koden till någon annan. Om du inte har bett om den kan du bortse från det här meddelandet.',
};

export const accountsTranslations = { en, sv };
