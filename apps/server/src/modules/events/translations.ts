const en = {
  formatTitle: {
    scheduled: (title: string): string => `In the calendar: ${title}`,
    reminder: (title: string): string => `Reminder: ${title}`,
    moved: (title: string): string => `New time or place: ${title}`,
    cancelled: (title: string): string => `Cancelled: ${title}`,
    signUpChanged: (title: string): string => `The board has updated your sign-up: ${title}`,
  },
};

const sv: typeof en = {
  formatTitle: {
    scheduled: (title) => `I kalendern: ${title}`,
    reminder: (title) => `Påminnelse: ${title}`,
    moved: (title) => `Ny tid eller plats: ${title}`,
    cancelled: (title) => `Inställt: ${title}`,
    signUpChanged: (title) => `Styrelsen har uppdaterat er anmälan: ${title}`,
  },
};

export const eventsTranslations = { en, sv };
