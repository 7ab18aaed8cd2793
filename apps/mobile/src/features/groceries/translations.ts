const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const groceriesTranslations = { en, sv };
