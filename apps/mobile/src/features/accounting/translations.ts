const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const accountingTranslations = { en, sv };
