const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const notificationsTranslations = { en, sv };
