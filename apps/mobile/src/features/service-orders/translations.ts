const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const serviceOrdersTranslations = { en, sv };
