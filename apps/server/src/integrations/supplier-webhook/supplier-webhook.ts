export type SupplierWebhook = object;
