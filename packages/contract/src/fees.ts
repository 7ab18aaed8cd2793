export type FeesTopic = 'fees';

export const feesErrors = {} as const;

export const feesAuditActions = [] as const;
