import type { Access } from '@brf/contract/protocol/access';
import type { Endpoint } from '@brf/contract/protocol/endpoint';
import { moduleNameSchema } from '@brf/contract/protocol/module-names';
import { leaveHouseholdEndpoint } from '@brf/contract/workflows/move-out';
import { describe, expect, test } from 'vitest';
import { createTestApiClient } from '../clients/api-client.ts';
import { contractEndpoints } from '../contract-endpoints.ts';
import {
  createTestAssociation,
  createTestResident,
  createTestResidentAdmin,
  createTestUser,
  setTestModuleEnabled,
  type TestUser,
} from '../factories/members.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';
import type { AuthorisationCase } from './authorisation-case.ts';

const server = await setUpTestServer();

const cases = Object.values<AuthorisationCase[]>(
  import.meta.glob('./cases/*.ts', { eager: true, import: 'cases' }),
).flat();
const casesWithId = cases.filter(({ createInput }) => createInput !== undefined);

const association = await createTestAssociation({ modules: moduleNameSchema.options });
const foreignAssociation = await createTestAssociation({ modules: moduleNameSchema.options });
const foreignAdmin = await createTestResidentAdmin(foreignAssociation);
const adminWithoutModules = await createTestResidentAdmin(await createTestAssociation());
await Promise.all(
  moduleNameSchema.options.map((module) =>
    setTestModuleEnabled(adminWithoutModules, module, false),
  ),
);

const callers = {
  'user without membership': await createTestUser(),
  resident: await createTestResident(association),
  caretaker: await createTestResident(association),
  'admin without household': association.admin,
  'former resident': await createTestResident(association),
};
await callers['former resident'].apiClient.callEndpoint(leaveHouseholdEndpoint, {});
await server.dependencies.database
  .updateTable('memberships')
  .set({ role: 'caretaker', householdId: null })
  .where('id', '=', callers.caretaker.membershipId)
  .execute();

const forbiddenCallers: Record<Access, (keyof typeof callers)[]> = {
  public: [],
  user: [],
  payer: ['user without membership', 'caretaker'],
  member: ['user without membership', 'former resident'],
  resident: ['user without membership', 'former resident', 'caretaker'],
  household: ['user without membership', 'former resident', 'caretaker', 'admin without household'],
  staff: ['user without membership', 'former resident', 'resident'],
  admin: ['user without membership', 'former resident', 'resident', 'caretaker'],
};

async function getResultCode(
  caller: Pick<TestUser, 'apiClient'>,
  endpoint: Endpoint,
  input: object = {},
) {
  const response = await caller.apiClient.sendRequest(endpoint, input);
  const body = await response.text();
  return response.ok ? 'OK' : JSON.parse(body).code;
}

async function createOwner({ module }: AuthorisationCase) {
  return createTestResidentAdmin(await createTestAssociation({ modules: module ? [module] : [] }));
}

test('every endpoint in the contract has a case', () => {
  const titles = new Set(cases.map(({ title }) => title));

  const uncovered = contractEndpoints.filter(
    ({ endpoint }) => !titles.has(`${endpoint.method} ${endpoint.path}`),
  );

  expect(uncovered.map(({ name }) => name)).toEqual([]);
});

test('every endpoint that takes an id has a case with a record', () => {
  const uncovered = cases.filter(
    ({ endpoint, createInput }) =>
      createInput === undefined &&
      Object.keys(endpoint.input.shape).some((name) => /^id$|Ids?$/.test(name)),
  );

  expect(uncovered.map(({ title }) => title)).toEqual([]);
});

describe('refuses a missing session', () => {
  test.each(cases.filter(({ access }) => access !== 'public'))('$title', async ({ endpoint }) => {
    expect(await getResultCode({ apiClient: createTestApiClient() }, endpoint)).toBe(
      'UNAUTHENTICATED',
    );
  });
});

describe('refuses a wrong role', () => {
  const roleCases = cases.flatMap((testCase) =>
    forbiddenCallers[testCase.access].map((callerName) => ({ ...testCase, callerName })),
  );

  test.each(roleCases)('$title as $callerName', async ({ endpoint, callerName }) => {
    expect(await getResultCode(callers[callerName], endpoint)).toBe('FORBIDDEN');
  });
});

describe('refuses a disabled module', () => {
  test.each(cases.filter(({ module }) => module !== undefined))(
    '$title',
    async ({ endpoint, module }) => {
      const response = await adminWithoutModules.apiClient.sendRequest(endpoint, {});

      expect(await response.json()).toMatchObject({ code: 'MODULE_DISABLED', details: { module } });
    },
  );
});

test('only the expected endpoints depend on a module', () => {
  const mismatches = cases.filter(({ endpoint, module }) => endpoint.module !== module);

  expect(mismatches.map(({ title }) => title)).toEqual([]);
});

describe("accepts a record's id from its owner and not from another association", () => {
  test.each(casesWithId)('$title', async (testCase) => {
    const owner = await createOwner(testCase);
    await testCase.prepareCaller?.(owner);
    await testCase.prepareCaller?.(foreignAdmin);
    const input = await testCase.createInput?.(owner);

    expect(await getResultCode(foreignAdmin, testCase.endpoint, input)).toBe('NOT_FOUND');
    expect(await getResultCode(owner, testCase.endpoint, input)).toBe('OK');
  });
});

describe("refuses a neighbour's private record", () => {
  test.each(casesWithId.filter(({ isPrivate }) => isPrivate))('$title', async (testCase) => {
    const owner = await createOwner(testCase);
    const neighbour = await createTestResident(owner.association);
    await testCase.prepareCaller?.(owner);
    await testCase.prepareCaller?.(neighbour);
    const input = await testCase.createInput?.(owner);

    expect(await getResultCode(neighbour, testCase.endpoint, input)).toBe('NOT_FOUND');
  });
});
