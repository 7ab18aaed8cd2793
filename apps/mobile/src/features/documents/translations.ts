const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const documentsTranslations = { en, sv };
