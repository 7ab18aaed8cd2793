const en = {
  formatPeriod: (firstDate: string, lastDate: string) => ({
    title: 'The board has recorded the period of a sublet',
    body: `The subtenant has access from ${firstDate} to ${lastDate}.`,
  }),
  cancelled: {
    title: 'A sublet is cancelled',
    body: 'The board has cancelled the sublet of your apartment.',
  },
};

const sv: typeof en = {
  formatPeriod: (firstDate, lastDate) => ({
    title: 'Styrelsen har registrerat tiden för en andrahandsuthyrning',
    body: `Hyresgästen har åtkomst från ${firstDate} till och med ${lastDate}.`,
  }),
  cancelled: {
    title: 'En andrahandsuthyrning är borttagen',
    body: 'Styrelsen har tagit bort uthyrningen av din lägenhet.',
  },
};

export const subletsTranslations = { en, sv };
