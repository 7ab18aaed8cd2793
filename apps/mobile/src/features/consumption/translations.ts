const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const consumptionTranslations = { en, sv };
