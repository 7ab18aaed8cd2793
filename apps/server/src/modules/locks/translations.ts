const en = {
  accessChanges: {
    deviceApproved: {
      title: 'A device can now open your door',
      formatBody: (memberName: string, deviceName: string): string =>
        `${memberName} entered your door activation code on “${deviceName}”. If you do not recognise this, remove the device and replace the code in the app.`,
    },
    accountConnected: {
      title: 'A lock account was connected',
      formatBody: (memberName: string, deviceName: string): string =>
        `${memberName} connected a lock account to your home on “${deviceName}”. If you do not recognise this, disconnect it under Door.`,
    },
    accountDisconnected: {
      title: 'A lock account was disconnected',
      formatBody: (memberName: string, deviceName: string): string =>
        `${memberName} disconnected a lock account on “${deviceName}”. Its locks can no longer be opened from the app, and their guests are removed.`,
    },
  },
  doorDisabled: {
    title: 'Door has been turned off',
    body: 'The board has turned off Door. Your guests’ access has ended, and any lock account is being disconnected. Your keys and the lock’s own app keep working.',
  },
  guestUnlocks: 'A guest is unlocking your door',
  formatGuestUnlock: {
    page: (guestName: string, lockName: string): string =>
      `${guestName} pressed Unlock for ${lockName}.`,
    keypad: (guestName: string, lockName: string): string =>
      `${guestName} unlocked ${lockName} with the keypad.`,
  },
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
  formatConfirmation: (time: string): string => `Last confirmed: ${time}`,
  statuses: {
    locked: 'The door is locked.',
    unlocked: 'The door is unlocked.',
    pending: 'The door is busy. Wait a few seconds and reload the page.',
    no_response: 'Door did not respond. It may still move, so check it before you leave.',
    jammed: 'The lock is jammed. Check that the door is closed and try again.',
    unavailable: 'The lock is unavailable. Contact your host.',
  },
};

const sv: typeof en = {
  accessChanges: {
    deviceApproved: {
      title: 'En enhet kan nu öppna er dörr',
      formatBody: (memberName, deviceName) =>
        `${memberName} har angett er aktiveringskod för dörren på ”${deviceName}”. Om ni inte känner igen det här, ta bort enheten och byt kod i appen.`,
    },
    accountConnected: {
      title: 'Ett låskonto har anslutits',
      formatBody: (memberName, deviceName) =>
        `${memberName} har anslutit ett låskonto till ert hem på ”${deviceName}”. Om ni inte känner igen det här, koppla från det under Dörr.`,
    },
    accountDisconnected: {
      title: 'Ett låskonto har kopplats från',
      formatBody: (memberName, deviceName) =>
        `${memberName} har kopplat från ett låskonto på ”${deviceName}”. Låsen kan inte längre öppnas från appen, och deras gästnycklar är borttagna.`,
    },
  },
  doorDisabled: {
    title: 'Dörr har stängts av',
    body: 'Styrelsen har stängt av Dörr. Era gästnycklar har slutat gälla, och eventuella låskonton kopplas från. Era nycklar och låsets egen app fungerar som vanligt.',
  },
  guestUnlocks: 'En gäst låser upp er dörr',
  formatGuestUnlock: {
    page: (guestName, lockName) => `${guestName} tryckte på Lås upp för ${lockName}.`,
    keypad: (guestName, lockName) => `${guestName} låste upp ${lockName} med knappsatsen.`,
  },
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
  formatConfirmation: (time) => `Senast bekräftat: ${time}`,
  statuses: {
    locked: 'Dörren är låst.',
    unlocked: 'Dörren är upplåst.',
    pending: 'Dörren är upptagen. Vänta några sekunder och ladda om sidan.',
    no_response: 'Dörren svarade inte. Låset kan ändå röra sig, så känn på dörren innan du går.',
    jammed: 'Låset har fastnat. Kontrollera att dörren är stängd och försök igen.',
    unavailable: 'Låset går inte att nå. Kontakta din värd.',
  },
};

export const locksTranslations = { en, sv };
