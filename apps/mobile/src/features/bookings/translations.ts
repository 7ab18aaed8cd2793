const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const bookingsTranslations = { en, sv };
