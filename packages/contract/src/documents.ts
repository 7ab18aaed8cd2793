export type DocumentsTopic = 'documents';

export const documentsErrors = {} as const;

export const documentsAuditActions = [] as const;
