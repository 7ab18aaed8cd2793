export type AccountingTopic = 'accounting';

export const accountingErrors = {} as const;

export const accountingAuditActions = [] as const;
