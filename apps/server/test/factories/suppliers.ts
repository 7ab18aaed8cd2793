import { randomUUID } from 'node:crypto';
import {
  createSupplierEndpoint,
  getSupplierEndpoint,
  saveServiceEndpoint,
  type Service,
  type SupplierFields,
} from '@brf/contract/core/suppliers';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { listMails, runJobs } from '../clients/control-client.ts';
import { completeTestOnboarding } from './billing.ts';
import { createTestEmail, type TestAssociation } from './members.ts';

interface MailRecipient {
  email: string;
}

export function createSupplierInput(fields: Partial<SupplierFields> = {}) {
  return {
    id: randomUUID(),
    name: 'Example Cleaning',
    category: 'cleaning',
    description: '',
    email: createTestEmail(),
    phone: '',
    organisationNumber: '559999-0008',
    isVatRegistered: true,
    ...fields,
  } as const;
}

/** Runs the due jobs, then returns the supplier's mail that contains `text`, oldest first. */
export async function listSupplierMails(supplier: MailRecipient, text: string) {
  await runJobs();
  const mails = await listMails(supplier.email);
  return mails.filter((mail) => mail.text.includes(text));
}

/** Returns the link in the latest mail that contains `text`. */
export async function getSupplierPageUrl(supplier: MailRecipient, text: string) {
  const mails = await listSupplierMails(supplier, text);
  const url = mails.at(-1)?.text.match(/http\S+/)?.[0];
  if (url === undefined) {
    throw new Error(`No mail to ${supplier.email} contains "${text}" and a link`);
  }
  return url;
}

export function getOrderPageUrl(supplier: MailRecipient, orderId: string) {
  return getSupplierPageUrl(supplier, `Ordernummer: ${orderId}`);
}

/** Opens a supplier page, and submits its form if `fields` is given. */
export async function requestSupplierPage(url: string, fields?: Record<string, string>) {
  const response = await fetch(
    url,
    fields && {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(fields).toString(),
    },
  );
  return { status: response.status, html: await response.text() };
}

/** Acts as a supplier that has only e-mail. */
export async function submitOrderPage(
  supplier: MailRecipient,
  orderId: string,
  fields: Record<string, string>,
) {
  return requestSupplierPage(await getOrderPageUrl(supplier, orderId), fields);
}

/** Creates a supplier that has only e-mail and has completed onboarding. */
export async function createTestSupplier(
  { admin: { apiClient } }: TestAssociation,
  fields: Partial<SupplierFields> = {},
) {
  const supplier = await apiClient.callEndpoint(
    createSupplierEndpoint,
    createSupplierInput(fields),
  );
  const { html } = await requestSupplierPage(
    await getSupplierPageUrl(supplier, '/onboarding/'),
    {},
  );
  await completeTestOnboarding(html.match(/class="button" href="(.+?)"/)?.[1] ?? '');
  return apiClient.callEndpoint(getSupplierEndpoint, { supplierId: supplier.id });
}

/** By default, cleaning for 1,000 kr that is all labour and gives RUT. */
export async function createTestService(
  { admin }: TestAssociation,
  supplierId: string,
  fields: Partial<Known<Service>> = {},
) {
  const service: Known<Service> = {
    id: randomUUID(),
    name: 'Home cleaning',
    priceOre: 100_000,
    labourPercent: 100,
    deductionType: 'rut',
    allowsRecurrence: true,
    version: 0,
    ...fields,
  };
  await admin.apiClient.callEndpoint(saveServiceEndpoint, { supplierId, ...service });
  return { ...service, supplierId, version: service.version + 1 };
}
