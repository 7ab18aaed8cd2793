export type ServiceOrdersTopic = 'service-orders';

export const serviceOrdersErrors = {} as const;

export const serviceOrdersAuditActions = [] as const;
