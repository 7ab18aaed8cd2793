import { randomUUID } from 'node:crypto';
import type { Service, SupplierFields } from '@brf/contract/core/suppliers';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { saveService } from '../../src/core/suppliers/price-list.ts';
import { createSupplier } from '../../src/core/suppliers/suppliers.ts';
import { findSupplierWebhook, setSupplierWebhook } from '../../src/core/suppliers/webhooks.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import type { FakeSupplier } from '../fakes/fake-supplier.ts';
import { onboardDemoPayee } from './billing.ts';
import type { DemoContext } from './demo-context.ts';

interface DemoSupplier extends Omit<SupplierFields, 'organisationNumber' | 'isVatRegistered'> {
  /** With a webhook, the fake supplier advances the orders. Without one, they arrive as mail. */
  hasWebhook: boolean;
  services: Omit<Known<Service>, 'id' | 'version'>[];
}

const ORGANISATION_NUMBER = '559999-0008';

const RUT = { deductionType: 'rut', labourPercent: 100, allowsRecurrence: false } as const;
const ROT = { deductionType: 'rot', labourPercent: 75, allowsRecurrence: false } as const;

const SUPPLIERS: DemoSupplier[] = [
  {
    name: 'Exempelstäd AB',
    category: 'cleaning',
    description: 'Kollektivavtal och miljömärkta medel',
    email: 'stad@example.com',
    phone: '+46846500410',
    hasWebhook: true,
    services: [
      { ...RUT, name: 'Hemstädning', priceOre: 100_000, allowsRecurrence: true },
      { ...RUT, name: 'Fönsterputs', priceOre: 120_000 },
      { ...RUT, name: 'Flyttstädning', priceOre: null },
    ],
  },
  {
    name: 'Lindens Snickeri',
    category: 'carpentry',
    description: 'Platsbyggt, golv och dörrar',
    email: 'snickeri@example.com',
    phone: '+46846500411',
    hasWebhook: true,
    services: [
      { ...ROT, name: 'Byte av innerdörr', priceOre: 320_000 },
      { ...ROT, name: 'Platsbyggd förvaring', priceOre: null },
    ],
  },
  {
    name: 'Rörjouren Exempel',
    category: 'plumbing',
    description: 'Kan husets stammar',
    email: 'ror@example.com',
    phone: '+46846500412',
    hasWebhook: false,
    services: [
      { ...ROT, name: 'Byte av köksblandare', priceOre: 240_000 },
      { ...ROT, name: 'Annat rörarbete', priceOre: null },
    ],
  },
];

export async function createDemoSupplier(
  context: DemoContext,
  { hasWebhook, services, ...fields }: DemoSupplier,
): Promise<string> {
  const { dependencies, fakes, admin } = context;
  const supplierId = randomUUID();
  const { payeeId } = await createSupplier(dependencies, admin, {
    id: supplierId,
    organisationNumber: ORGANISATION_NUMBER,
    isVatRegistered: true,
    ...fields,
  });
  await onboardDemoPayee(context, payeeId);
  for (const service of services) {
    await saveService(dependencies, admin, {
      supplierId,
      id: randomUUID(),
      version: UNSAVED_VERSION,
      ...service,
    });
  }
  if (hasWebhook) {
    const target = fakes.supplier.getWebhookTarget(supplierId, 'automatic');
    await setSupplierWebhook(dependencies, supplierId, target);
  }
  return supplierId;
}

export async function seedSuppliers(context: DemoContext): Promise<void> {
  for (const supplier of SUPPLIERS) {
    await createDemoSupplier(context, supplier);
  }
}

/** Webhook secrets are encrypted with `SECRET_KEY`, which can change after the demo data is seeded. */
export async function reconnectDemoSuppliers(
  dependencies: Dependencies,
  fakeSupplier: FakeSupplier,
): Promise<void> {
  const suppliers = await dependencies.database
    .selectFrom('suppliers')
    .select(['id', 'webhookUrl'])
    .execute();
  for (const { id, webhookUrl } of suppliers) {
    const target = fakeSupplier.getWebhookTarget(id, 'automatic');
    if (webhookUrl === target.url) {
      // Only a secret that cannot be decrypted is replaced, because each change is an audit event.
      await findSupplierWebhook(dependencies, id).catch(() =>
        setSupplierWebhook(dependencies, id, target),
      );
    }
  }
}
