import { randomUUID } from 'node:crypto';
import { serviceFieldsSchema, supplierFieldsSchema } from '@brf/contract/core/suppliers';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import { idSchema } from '@brf/contract/values/fields';
import type { Command } from 'commander';
import { z } from 'zod';
import { loadEnvironment, parseEnvironment, serverEnvironmentSchema } from '../../configuration.ts';
import {
  createAssociationOption,
  createRequiredOption,
  readInputFile,
} from '../../infrastructure/cli/arguments.ts';
import { runCommand } from '../../infrastructure/cli/run-command.ts';
import { parseInput } from '../../infrastructure/http/parse-input.ts';
import { getOperatorActor } from '../associations/operator.ts';
import { sendOnboardingMailJob } from './onboarding.ts';
import { deleteService, saveService } from './price-list.ts';
import { getSupplier, selectAssociationSuppliers } from './read-suppliers.ts';
import { resendOpenOrdersJob } from './send-order.ts';
import { shareSupplier, updateSupplier } from './suppliers.ts';
import {
  generateWebhookSecret,
  setSupplierWebhook,
  SUPPLIER_UPDATES_PATH,
  webhookSecretSchema,
  webhookUrlSchema,
} from './webhooks.ts';

const MAX_JSON_FILE_BYTES = 1024 * 1024;

// The secret is no argument, because arguments appear in the process list.
const webhookEnvironmentSchema = z.object({
  SECRET_KEY: serverEnvironmentSchema.shape.SECRET_KEY,
  WEBHOOK_SECRET: webhookSecretSchema.default(generateWebhookSecret),
});

export interface SupplierOptions {
  supplier: string;
}

/** Adds a command that has the `--supplier` option. */
export function addSupplierCommand(program: Command, name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .addOption(createRequiredOption('--supplier <id>', 'supplier id', idSchema));
}

export async function readJsonFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  const content = await readInputFile(filePath, MAX_JSON_FILE_BYTES);
  return parseInput(schema, JSON.parse(new TextDecoder().decode(content)));
}

function registerWebhookCommands(program: Command): void {
  addSupplierCommand(
    program,
    'set-supplier-webhook',
    'send orders to a URL, signed with WEBHOOK_SECRET or a new secret; needs SECRET_KEY',
  )
    .addOption(createRequiredOption('--url <url>', 'https URL', webhookUrlSchema))
    .action(({ supplier, url }: SupplierOptions & { url: string }) =>
      runCommand(program, async (dependencies) => {
        const environment = parseEnvironment(webhookEnvironmentSchema, loadEnvironment());
        const { SECRET_KEY: secretKey, WEBHOOK_SECRET: secret } = environment;
        await setSupplierWebhook({ ...dependencies, secretKey }, supplier, { url, secret });
        return { secret, updatesPath: `${SUPPLIER_UPDATES_PATH}/${supplier}` };
      }),
    );

  addSupplierCommand(
    program,
    'remove-supplier-webhook',
    'send orders by e-mail; needs SECRET_KEY',
  ).action(({ supplier }: SupplierOptions) =>
    runCommand(program, async (dependencies) => {
      const { SECRET_KEY } = parseEnvironment(webhookEnvironmentSchema, loadEnvironment());
      await setSupplierWebhook({ ...dependencies, secretKey: SECRET_KEY }, supplier, null);
      return getSupplier(dependencies.database, supplier);
    }),
  );
}

function registerEditCommands(program: Command): void {
  addSupplierCommand(program, 'update-supplier', "replace a supplier's name and contact details")
    .argument('<file>', 'JSON file')
    .action((filePath: string, { supplier: supplierId }: SupplierOptions) =>
      runCommand(program, async (dependencies) => {
        const fields = await readJsonFile(filePath, supplierFieldsSchema);
        await dependencies.jobQueue.createQueue(sendOnboardingMailJob);
        await dependencies.jobQueue.createQueue(resendOpenOrdersJob);
        const { version } = await getSupplier(dependencies.database, supplierId);
        await updateSupplier(dependencies, 'operator', { supplierId, version, ...fields });
        return getSupplier(dependencies.database, supplierId);
      }),
    );

  addSupplierCommand(
    program,
    'save-service',
    'add a price list row, or replace the one with its id',
  )
    .argument('<file>', 'JSON file')
    .action((filePath: string, { supplier: supplierId }: SupplierOptions) =>
      runCommand(program, async (dependencies) => {
        const schema = serviceFieldsSchema.extend({ id: idSchema.default(randomUUID) });
        const service = await readJsonFile(filePath, schema);
        const { services } = await getSupplier(dependencies.database, supplierId);
        const version = services.find(({ id }) => id === service.id)?.version ?? UNSAVED_VERSION;
        await saveService(dependencies, 'operator', { supplierId, version, ...service });
        return service;
      }),
    );

  addSupplierCommand(program, 'delete-service', 'delete a price list row')
    .addOption(createRequiredOption('--service <id>', 'service id', idSchema))
    .action(({ supplier, service }: SupplierOptions & { service: string }) =>
      runCommand(program, async (dependencies) => {
        await deleteService(dependencies, 'operator', { supplierId: supplier, id: service });
        return { deletedServiceId: service };
      }),
    );
}

export function registerSuppliersCommands(program: Command): void {
  program
    .command('list-suppliers')
    .description("print an association's suppliers and store")
    .addOption(createAssociationOption())
    .action((options: { association: string }) =>
      runCommand(program, async (dependencies) => {
        const { associationId } = await getOperatorActor(dependencies, options.association);
        const rows = await selectAssociationSuppliers(dependencies.database, associationId)
          .orderBy('suppliers.name')
          .execute();
        return { suppliers: rows.map(({ id, name, category }) => ({ id, name, category })) };
      }),
    );

  addSupplierCommand(program, 'show-supplier', 'print a supplier and its price list').action(
    ({ supplier }: SupplierOptions) =>
      runCommand(program, ({ database }) => getSupplier(database, supplier)),
  );

  addSupplierCommand(program, 'share-supplier', 'add a supplier to another association')
    .addOption(createAssociationOption())
    .action(({ supplier, association }: SupplierOptions & { association: string }) =>
      runCommand(program, async (dependencies) => {
        const operator = await getOperatorActor(dependencies, association);
        await shareSupplier(dependencies, operator, supplier);
        return getSupplier(dependencies.database, supplier);
      }),
    );

  registerEditCommands(program);
  registerWebhookCommands(program);
}
