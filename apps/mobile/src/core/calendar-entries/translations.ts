const en = {
  add: 'Add to the phone’s calendar',
  permissionDenied:
    'The app has no access to your calendar. You can allow it in the phone’s settings.',
};

const sv: typeof en = {
  add: 'Lägg till i telefonens kalender',
  permissionDenied:
    'Appen har inte tillgång till din kalender. Du kan tillåta det i telefonens inställningar.',
};

export const calendarEntriesTranslations = { en, sv };
