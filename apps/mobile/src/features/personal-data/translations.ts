const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const personalDataTranslations = { en, sv };
