const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const contactsTranslations = { en, sv };
