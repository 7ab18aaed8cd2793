import { MAX_SPREADSHEET_BYTES } from '@brf/contract/core/spreadsheets';
import { supplierIdInputSchema } from '@brf/contract/core/suppliers';
import { ApiError } from '@brf/contract/errors';
import { supplierUpdateSchema } from '@brf/contract/workflows/supplier-updates';
import type { FastifyRequest } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { findSupplierWebhook, SUPPLIER_UPDATES_PATH } from '../../core/suppliers/webhooks.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { HeavyRequestLimiter } from '../../infrastructure/http/heavy-request-limiter.ts';
import { parseInput } from '../../infrastructure/http/parse-input.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import { applyCatalogueUpdate } from '../../modules/groceries/catalogue/catalogue.ts';
import { applyGroceryOrderUpdate } from '../../modules/groceries/store/apply-store-update.ts';
import { applyServiceOrderUpdate } from '../../modules/service-orders/supplier/apply-supplier-update.ts';

type WebhookRequest = FastifyRequest<{ Body: Buffer | undefined }>;

const signatureHeadersSchema = z.object({
  'webhook-id': z.string(),
  'webhook-timestamp': z.string(),
  'webhook-signature': z.string(),
});

function readSignedJson(secret: string, { body, headers }: WebhookRequest): unknown {
  try {
    return new Webhook(secret).verify(body ?? '', signatureHeadersSchema.parse(headers));
  } catch (cause) {
    throw cause instanceof SyntaxError
      ? new ApiError('INVALID_INPUT', { issues: ['body: Invalid JSON'] }, { cause })
      : new ApiError('SUPPLIER_SIGNATURE_INVALID', {}, { cause });
  }
}

async function applySignedUpdate(
  dependencies: Dependencies,
  heavyRequestLimiter: HeavyRequestLimiter,
  request: WebhookRequest,
): Promise<void> {
  const { supplierId } = parseInput(supplierIdInputSchema, request.params);
  const webhook = await findSupplierWebhook(dependencies, supplierId);
  if (webhook === null) {
    throw new ApiError('SUPPLIER_SIGNATURE_INVALID');
  }
  const update = parseInput(supplierUpdateSchema, readSignedJson(webhook.secret, request));
  switch (update.type) {
    case 'service_order':
      return applyServiceOrderUpdate(dependencies, supplierId, update);
    case 'grocery_order':
      return applyGroceryOrderUpdate(dependencies, supplierId, update);
    case 'catalogue':
      return heavyRequestLimiter.runRequest(supplierId, () =>
        applyCatalogueUpdate(dependencies, supplierId, update.products),
      );
  }
}

export function registerSupplierWebhook(
  { app, heavyRequestLimiter }: Router,
  dependencies: Dependencies,
): void {
  app.register(async (scope) => {
    // The signature covers the exact bytes of the body.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    scope.post<{ Body: Buffer | undefined }>(
      `${SUPPLIER_UPDATES_PATH}/:supplierId`,
      { bodyLimit: MAX_SPREADSHEET_BYTES },
      async (request, reply) => {
        await applySignedUpdate(dependencies, heavyRequestLimiter, request);
        return reply.code(204).send();
      },
    );
  });
}
