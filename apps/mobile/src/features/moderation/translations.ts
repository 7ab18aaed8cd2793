const en = { errors: {} };

const sv: typeof en = { errors: {} };

export const moderationTranslations = { en, sv };
