const en = {
  pageTitle: 'Min BRF on a computer',
  hints: {
    code: 'Tap “Use a computer” in the app, and enter the code that it shows.',
    upload: 'Choose the file to import. You check it in the app before anything is saved.',
    download: 'You can download the file once.',
  },
  codeLabel: 'Code',
  continue: 'Continue',
  fileLabel: 'File',
  upload: 'Send to the app',
  download: 'Download',
  uploaded: 'The file has been sent. Check the preview in the app, and save it there.',
  enterAnotherCode: 'Enter another code',
  codeInvalid: 'The code is wrong, used or no longer valid. Check it, or get a new one in the app.',
  tooManyAttempts: 'Too many attempts. Get a new code in the app, or try again in an hour.',
  formatFileTooLarge: (maxMegabytes: number): string =>
    `The file is larger than ${maxMegabytes} MB. Enter the code again, and choose a smaller file.`,
  failed: 'The file could not be transferred. Enter the code to try again.',
};

const sv: typeof en = {
  pageTitle: 'Min BRF på datorn',
  hints: {
    code: 'Tryck på ”Använd en dator” i appen och ange koden som visas.',
    upload: 'Välj filen som ska importeras. Du granskar den i appen innan något sparas.',
    download: 'Du kan hämta filen en gång.',
  },
  codeLabel: 'Kod',
  continue: 'Fortsätt',
  fileLabel: 'Fil',
  upload: 'Skicka till appen',
  download: 'Hämta',
  uploaded: 'Filen är skickad. Granska förhandsvisningen i appen och spara den där.',
  enterAnotherCode: 'Ange en annan kod',
  codeInvalid:
    'Koden är fel, använd eller gäller inte längre. Kontrollera den eller hämta en ny i appen.',
  tooManyAttempts: 'För många försök. Hämta en ny kod i appen eller försök igen om en timme.',
  formatFileTooLarge: (maxMegabytes) =>
    `Filen är större än ${maxMegabytes} MB. Ange koden igen och välj en mindre fil.`,
  failed: 'Filen kunde inte föras över. Ange koden för att försöka igen.',
};

export const computerTransfersTranslations = { en, sv };
