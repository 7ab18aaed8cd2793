export interface WebhookTarget {
  url: string;
  /** `whsec_` followed by the key in base64. */
  secret: string;
}

export interface SupplierWebhook {
  /** Resolves when the target has answered with a 2xx status. An error never contains `payload`. */
  sendMessage: (target: WebhookTarget, payload: object) => Promise<void>;
}
