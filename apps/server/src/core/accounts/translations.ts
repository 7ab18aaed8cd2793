const en = {
  formatSignInSubject: (code: string): string => `${code} is your sign-in code`,
  formatSignInText: (code: string): string =>
    `Enter ${code} in Min BRF to sign in. The code is valid for 10 minutes.\n\nNever give the code to anyone else. If you did not ask for it, you can ignore this message.`,
};

const sv: typeof en = {
  formatSignInSubject: (code) => `${code} är din inloggningskod`,
  formatSignInText: (code) =>
    `Ange ${code} i Min BRF för att logga in. Koden gäller i 10 minuter.\n\nLämna aldrig ut koden till någon annan. Om du inte har bett om den kan du bortse från det här meddelandet.`,
};

export const accountsTranslations = { en, sv };
