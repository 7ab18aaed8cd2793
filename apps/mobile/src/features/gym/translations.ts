const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const gymTranslations = { en, sv };
