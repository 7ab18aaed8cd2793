const en = {
  deviceApproved: 'A device can now open your door',
  formatDeviceApproval: (memberName: string, deviceName: string): string =>
    `${memberName} entered your door activation code on “${deviceName}”. If you do not recognise this, remove the device and replace the code in the app.`,
  guestUnlocks: 'A guest is unlocking your door',
  formatGuestUnlock: (guestName: string, lockName: string): string =>
    `${guestName} pressed Unlock for ${lockName}.`,
  pageTitle: 'Guest access',
  codeLabel: 'Guest code',
  codeHint: 'Enter the code that you received from your host.',
  continue: 'Continue',
  formatWelcome: (guestName: string): string => `Welcome, ${guestName}`,
  formatEnd: (time: string): string => `Valid until ${time}`,
  formatStart: (time: string): string => `Your access starts ${time}. Try again then.`,
  accessInvalid:
    'This link or code is not valid. It may have expired. Ask your host for a new one.',
  tooManyAttempts: 'Too many attempts. Use the link from your host, or try again in an hour.',
  actions: { unlock: 'Unlock', lock: 'Lock' },
  outcomes: {
    locked: 'The door is locked.',
    unlocked: 'The door is unlocked.',
    pending: 'The request has been sent. Wait a few seconds and check the door.',
    busy: 'The door is busy. Try again in a few seconds.',
    no_response: 'Door did not respond. It may still move, so check it before you leave.',
    jammed: 'The lock is jammed. Check that the door is closed and try again.',
    unavailable: 'The lock is unavailable. Contact your host.',
  },
};

const sv: typeof en = {
  deviceApproved: 'En enhet kan nu öppna er dörr',
  formatDeviceApproval: (memberName, deviceName) =>
    `${memberName} har angett er aktiveringskod för dörren på ”${deviceName}”. Om ni inte känner igen det här, ta bort enheten och byt kod i appen.`,
  guestUnlocks: 'En gäst låser upp er dörr',
  formatGuestUnlock: (guestName, lockName) => `${guestName} tryckte på Lås upp för ${lockName}.`,
  pageTitle: 'Gästnyckel',
  codeLabel: 'Gästkod',
  codeHint: 'Ange koden som du har fått av din värd.',
  continue: 'Fortsätt',
  formatWelcome: (guestName) => `Välkommen, ${guestName}`,
  formatEnd: (time) => `Gäller till ${time}`,
  formatStart: (time) => `Gästnyckeln börjar gälla ${time}. Försök igen då.`,
  accessInvalid: 'Länken eller koden gäller inte. Den kan ha gått ut. Be din värd om en ny.',
  tooManyAttempts: 'För många försök. Använd länken från din värd eller försök igen om en timme.',
  actions: { unlock: 'Lås upp', lock: 'Lås' },
  outcomes: {
    locked: 'Dörren är låst.',
    unlocked: 'Dörren är upplåst.',
    pending: 'Begäran är skickad. Vänta några sekunder och känn på dörren.',
    busy: 'Dörren är upptagen. Försök igen om några sekunder.',
    no_response: 'Dörren svarade inte. Låset kan ändå röra sig, så känn på dörren innan du går.',
    jammed: 'Låset har fastnat. Kontrollera att dörren är stängd och försök igen.',
    unavailable: 'Låset går inte att nå. Kontakta din värd.',
  },
};

export const locksTranslations = { en, sv };
