const en = {
  reminderTitle: 'A duty of yours is due soon',
  formatReminder: (title: string, date: string): string => `${title} is due on ${date}.`,
};

const sv: typeof en = {
  reminderTitle: 'En uppgift som du ansvarar för ska snart göras',
  formatReminder: (title, date) => `${title} ska göras senast den ${date}.`,
};

export const dutiesTranslations = { en, sv };
