import type { SupplierWebhook } from './supplier-webhook.ts';

export function createHttpSupplierWebhook(): SupplierWebhook {
  return {};
}
