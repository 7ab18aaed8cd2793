export type MarketplaceTopic = 'marketplace';

export const marketplaceErrors = {} as const;

export const marketplaceAuditActions = [] as const;
