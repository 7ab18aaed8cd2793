export type PersonalDataTopic = 'personal-data';

export const personalDataErrors = {} as const;
