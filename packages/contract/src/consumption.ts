export type ConsumptionTopic = 'consumption';

export const consumptionErrors = {} as const;

export const consumptionAuditActions = [] as const;
