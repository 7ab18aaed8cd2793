const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const marketplaceTranslations = { en, sv };
