const en = {
  title: 'Admin',
  sections: {
    daily: 'Day to day',
    moderation: 'Moderation',
    finance: 'Finance',
    association: 'The association',
  },
};

const sv: typeof en = {
  title: 'Styrelse',
  sections: {
    daily: 'Löpande',
    moderation: 'Granskning',
    finance: 'Ekonomi',
    association: 'Föreningen',
  },
};

export const adminTranslations = { en, sv };
