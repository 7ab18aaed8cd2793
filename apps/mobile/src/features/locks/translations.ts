const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const locksTranslations = { en, sv };
