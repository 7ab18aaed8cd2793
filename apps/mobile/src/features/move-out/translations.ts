const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const moveOutTranslations = { en, sv };
