export type SuppliersTopic = 'suppliers';

export const suppliersErrors = {} as const;

export const suppliersAuditActions = [] as const;
