export type ContactsTopic = 'contacts';

export const contactsErrors = {} as const;

export const contactsAuditActions = [] as const;
