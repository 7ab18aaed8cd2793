const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const feesTranslations = { en, sv };
