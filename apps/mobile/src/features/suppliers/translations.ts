const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const suppliersTranslations = { en, sv };
