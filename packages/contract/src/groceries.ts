export type GroceriesTopic = 'groceries';

export const groceriesErrors = {} as const;

export const groceriesAuditActions = [] as const;
