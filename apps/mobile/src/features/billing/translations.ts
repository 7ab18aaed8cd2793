const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const billingTranslations = { en, sv };
