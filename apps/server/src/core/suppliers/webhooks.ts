import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { z } from 'zod';
import type { DatabaseDependencies, Dependencies } from '../../dependencies.ts';
import type { WebhookTarget } from '../../integrations/supplier-webhook/supplier-webhook.ts';
import { editSupplier } from './edit-supplier.ts';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** A supplier posts its updates to this path followed by its id. */
export const SUPPLIER_UPDATES_PATH = '/webhooks/suppliers';

export const webhookUrlSchema = z.union(
  [
    z.url({ protocol: /^https$/ }),
    z.url({ protocol: /^http$/, hostname: /^(localhost|127\.0\.0\.1)$/ }),
  ],
  'The URL must use https, except on localhost',
);

export const webhookSecretSchema = z
  .string()
  .refine(
    (secret) => /^whsec_.{32,88}$/.test(secret) && z.base64().safeParse(secret.slice(6)).success,
    'The secret must be whsec_ followed by 24 to 64 bytes in base64',
  );

type WebhookDependencies = DatabaseDependencies & Pick<Dependencies, 'secretKey'>;

export function generateWebhookSecret(): string {
  return `whsec_${randomBytes(32).toString('base64')}`;
}

function deriveEncryptionKey(secretKey: string): Buffer {
  return createHmac('sha256', secretKey).update('supplier-webhook-secret').digest();
}

// Signing needs the plain secret, so it is encrypted instead of hashed.
function encryptSecret(secretKey: string, secret: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, deriveEncryptionKey(secretKey), nonce);
  return Buffer.concat([nonce, cipher.update(secret), cipher.final(), cipher.getAuthTag()]);
}

function decryptSecret(secretKey: string, encryptedSecret: Buffer): string {
  const nonce = encryptedSecret.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(CIPHER, deriveEncryptionKey(secretKey), nonce);
  decipher.setAuthTag(encryptedSecret.subarray(-TAG_BYTES));
  const ciphertext = encryptedSecret.subarray(NONCE_BYTES, -TAG_BYTES);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}

/** With null, the supplier gets its orders by e-mail. Only the operator may call it. */
export async function setSupplierWebhook(
  dependencies: WebhookDependencies,
  supplierId: string,
  target: WebhookTarget | null,
): Promise<void> {
  const edit = { supplierId, action: 'supplier_updated' } as const;
  await editSupplier(dependencies, 'operator', edit, (transaction) =>
    transaction
      .updateTable('suppliers')
      .set({
        webhookUrl: target && target.url,
        encryptedWebhookSecret: target && encryptSecret(dependencies.secretKey, target.secret),
      })
      .where('id', '=', supplierId)
      .execute(),
  );
}

export async function findSupplierWebhook(
  { database, secretKey }: WebhookDependencies,
  supplierId: string,
): Promise<WebhookTarget | null> {
  const supplier = await database
    .selectFrom('suppliers')
    .select(['webhookUrl', 'encryptedWebhookSecret'])
    .where('id', '=', supplierId)
    .executeTakeFirst();
  if (!supplier?.webhookUrl || supplier.encryptedWebhookSecret === null) {
    return null;
  }
  return {
    url: supplier.webhookUrl,
    secret: decryptSecret(secretKey, supplier.encryptedWebhookSecret),
  };
}
