const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const faultsTranslations = { en, sv };
