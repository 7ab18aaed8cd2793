import { ApiError, hasErrorCode } from '@brf/contract/errors';
import { parseAmount } from '@brf/contract/values/money';
import {
  groceryOrderUpdateSchema,
  serviceOrderUpdateSchema,
  type GroceryOrderUpdate,
  type ServiceOrderUpdate,
} from '@brf/contract/workflows/supplier-updates';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import { registerLinkPage, type LinkPageContext } from '../../core/page-links/link-page.ts';
import { getCustomer } from '../../core/suppliers/customer.ts';
import { listOrderMessages } from '../../core/suppliers/order-messages.ts';
import type { OrderDescription } from '../../core/suppliers/send-order.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadTemplate, sendPage } from '../../infrastructure/http/pages.ts';
import { parseInput } from '../../infrastructure/http/parse-input.ts';
import { getGroceryOrder } from '../../modules/groceries/orders/orders.ts';
import {
  applyGroceryOrderUpdate,
  listStoreTransitions,
} from '../../modules/groceries/store/apply-store-update.ts';
import { describeGroceryOrder } from '../../modules/groceries/store/store-messages.ts';
import { getServiceOrderRow } from '../../modules/service-orders/orders.ts';
import { findSeries } from '../../modules/service-orders/series/series.ts';
import {
  applyServiceOrderUpdate,
  listSupplierActions,
} from '../../modules/service-orders/supplier/apply-supplier-update.ts';
import {
  describeServiceOrder,
  loadOrderDetails,
} from '../../modules/service-orders/supplier/describe-order.ts';
import { supplierUpdatesTranslations } from './translations.ts';

const MISSING_FIELD_PREFIX = 'missing:';

const renderOrderPage = loadTemplate(new URL('order-page.eta', import.meta.url));
const renderServiceFields = loadTemplate(new URL('service-order-fields.eta', import.meta.url));
const renderGroceryFields = loadTemplate(new URL('grocery-order-fields.eta', import.meta.url));

const formSchema = z.record(z.string(), z.string());
type FormFields = Partial<z.infer<typeof formSchema>>;

interface Submission {
  outcome?: keyof typeof supplierUpdatesTranslations.en.outcomes;
  /** The input to show again after an error. */
  fields: FormFields;
}

const INVALID_OUTCOMES = new Map<string | undefined, Submission['outcome']>([
  ['quoted', 'quoteInvalid'],
  ['done', 'confirmationMissing'],
  ['upheld', 'reasonMissing'],
]);

interface OrderPage extends OrderDescription, Submission {
  allowedStatuses: string[];
  actionLabels: Record<string, string>;
  isSeriesActive: boolean;
  fieldsHtml: string;
}

function parseServiceForm(orderId: string, fields: FormFields): ServiceOrderUpdate {
  const { status, message, gross = '', labour = '' } = fields;
  if (status === 'done' && fields.isWorkDone === undefined) {
    throw new ApiError('INVALID_INPUT', { issues: ['isWorkDone: Required for an invoice'] });
  }
  return parseInput(serviceOrderUpdateSchema, {
    type: 'service_order',
    orderId,
    status,
    message,
    endsSeries: fields.scope === 'series',
    grossOre: parseAmount(gross),
    labourOre: labour.trim() === '' ? undefined : parseAmount(labour),
  });
}

function parseGroceryForm(orderId: string, fields: FormFields): GroceryOrderUpdate {
  const missingItems = Object.entries(fields)
    .filter(([name]) => name.startsWith(MISSING_FIELD_PREFIX))
    .map(([name, value]) => ({ sku: name.slice(MISSING_FIELD_PREFIX.length), qty: Number(value) }));
  const { status, message } = fields;
  const update = { type: 'grocery_order', orderId, status, message, missingItems };
  return parseInput(groceryOrderUpdateSchema, update);
}

/** Mail scanners open links with GET and HEAD, which therefore change nothing. */
async function handleSubmission(
  { request, reply }: LinkPageContext,
  applyForm: (fields: FormFields) => Promise<void>,
): Promise<Submission> {
  if (request.method !== 'POST') {
    return { fields: {} };
  }
  const fields = formSchema.safeParse(request.body).data ?? {};
  try {
    await applyForm(fields);
    return { outcome: 'saved', fields: {} };
  } catch (error) {
    if (hasErrorCode(error, 'ORDER_TRANSITION_INVALID')) {
      reply.code(409);
      return { outcome: 'statusChanged', fields };
    }
    if (hasErrorCode(error, 'INVALID_INPUT') || hasErrorCode(error, 'GROCERY_ITEM_INVALID')) {
      reply.code(400);
      return { outcome: INVALID_OUTCOMES.get(fields.status) ?? 'inputInvalid', fields };
    }
    throw error;
  }
}

function sendOrderPage({ reply, language }: LinkPageContext, page: OrderPage): FastifyReply {
  const bodyHtml = renderOrderPage({ ...page, texts: supplierUpdatesTranslations[language] });
  return sendPage(reply, { language, title: page.title, bodyHtml });
}

async function handleServiceOrderPage(
  dependencies: Dependencies,
  context: LinkPageContext,
): Promise<FastifyReply> {
  const { database } = dependencies;
  const { ownerId: supplierId, targetId: orderId } = context.link;
  const submission = await handleSubmission(context, (fields) =>
    applyServiceOrderUpdate(dependencies, supplierId, parseServiceForm(orderId, fields)),
  );
  const order = await getServiceOrderRow(database, { supplierId }, orderId);
  const texts = supplierUpdatesTranslations[context.language];
  const allowedStatuses = listSupplierActions(order, dependencies.clock.now());
  return sendOrderPage(context, {
    ...submission,
    ...describeServiceOrder(await loadOrderDetails(database, order), context.language),
    allowedStatuses,
    actionLabels: {
      ...texts.actions,
      ...(order.status === 'quoted' && { quoted: texts.reviseQuote }),
      ...(order.confirmedAt !== null && { confirmed: texts.sendMessage }),
    },
    isSeriesActive: (await findSeries(database, order)) !== undefined,
    fieldsHtml: renderServiceFields({ texts, order, allowedStatuses, fields: submission.fields }),
  });
}

async function handleGroceryOrderPage(
  dependencies: Dependencies,
  context: LinkPageContext,
): Promise<FastifyReply> {
  const { database } = dependencies;
  const { ownerId: supplierId, targetId: orderId } = context.link;
  const submission = await handleSubmission(context, (fields) =>
    applyGroceryOrderUpdate(dependencies, supplierId, parseGroceryForm(orderId, fields)),
  );
  const order = await getGroceryOrder(database, { supplierId }, orderId);
  const texts = supplierUpdatesTranslations[context.language];
  return sendOrderPage(context, {
    ...submission,
    ...describeGroceryOrder(
      order,
      await getCustomer(database, order),
      await listOrderMessages(database, order),
      context.language,
    ),
    allowedStatuses: listStoreTransitions(order),
    actionLabels: texts.actions,
    isSeriesActive: false,
    fieldsHtml: renderGroceryFields({ texts, order, ...submission, prefix: MISSING_FIELD_PREFIX }),
  });
}

export function registerOrderPages(app: FastifyInstance, dependencies: Dependencies): void {
  registerLinkPage(app, dependencies, 'service_order', (context) =>
    handleServiceOrderPage(dependencies, context),
  );
  registerLinkPage(app, dependencies, 'grocery_order', (context) =>
    handleGroceryOrderPage(dependencies, context),
  );
}
