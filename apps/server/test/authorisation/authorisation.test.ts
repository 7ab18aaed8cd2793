import { getSessionEndpoint } from '@brf/contract/core/accounts';
import { hasAccess, type Access } from '@brf/contract/protocol/access';
import { moduleNameSchema } from '@brf/contract/protocol/module-names';
import { leaveHouseholdEndpoint } from '@brf/contract/workflows/move-out';
import { describe, expect, test } from 'vitest';
import { createTestApiClient } from '../clients/api-client.ts';
import { contractEndpoints } from '../contract-endpoints.ts';
import { createTestCaretaker } from '../factories/faults.ts';
import {
  createTestAssociation,
  createTestOfficer,
  createTestResident,
  createTestResidentAdmin,
  createTestResidentOfficer,
  createTestUser,
  setTestModuleEnabled,
} from '../factories/members.ts';
import { createTestSubtenant } from '../factories/sublets.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';
import { authorisationCases } from './all-cases.ts';
import { createCaller, getResultCode } from './case-fixture.ts';

await setUpTestServer();

const casesWithId = authorisationCases.filter(({ createInput }) => createInput !== undefined);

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
  'former resident': await createTestResident(association),
  resident: await createTestResident(association),
  subtenant: await createTestSubtenant(await createTestResident(association)),
  caretaker: await createTestCaretaker(association),
  'external auditor': await createTestOfficer(association, 'auditor'),
  'resident auditor': await createTestResidentOfficer(association, 'auditor'),
  'external board member': await createTestOfficer(association, 'board_member'),
  'external treasurer': await createTestOfficer(association, 'treasurer'),
  'external admin': association.admin,
};
await callers['former resident'].apiClient.callEndpoint(leaveHouseholdEndpoint, {});

type CallerName = keyof typeof callers;
const callerNames = Object.keys(callers) as CallerName[];
const owners: CallerName[] = ['resident', 'resident auditor'];
const households: CallerName[] = [...owners, 'subtenant'];
const auditors: CallerName[] = ['external auditor', 'resident auditor'];
const treasurers: CallerName[] = ['external treasurer', 'external admin'];
const board: CallerName[] = ['external board member', ...treasurers];

const allowedCallers: Record<Access, CallerName[]> = {
  public: callerNames,
  user: callerNames,
  payer: [...households, ...board, 'former resident'],
  member: [...households, ...board, ...auditors, 'caretaker'],
  resident: [...households, ...board],
  resident_or_auditor: [...new Set([...households, ...board, ...auditors])],
  household: households,
  owner_household: owners,
  handle_faults: [...board, 'caretaker'],
  open_board_area: [...board, ...auditors],
  list_households: [...board, ...auditors, 'caretaker'],
  read_registers: [...board, ...auditors],
  read_board_documents: [...board, ...auditors],
  read_audit_log: [...board, ...auditors],
  read_finance: [...treasurers, ...auditors],
  handle_messages: board,
  manage_content: board,
  manage_facilities: board,
  manage_registers: board,
  moderate_content: board,
  manage_finance: treasurers,
  manage_roles: ['external admin'],
  manage_modules: ['external admin'],
};

test('every endpoint in the contract has a case', () => {
  const titles = new Set(authorisationCases.map(({ title }) => title));

  const uncovered = contractEndpoints.filter(
    ({ endpoint }) => !titles.has(`${endpoint.method} ${endpoint.path}`),
  );

  expect(uncovered.map(({ name }) => name)).toEqual([]);
});

test('every endpoint that takes an id has a case with a record', () => {
  const uncovered = authorisationCases.filter(
    ({ endpoint, createInput }) =>
      createInput === undefined &&
      Object.keys(endpoint.input.shape).some((name) => /^id$|Ids?$/.test(name)),
  );

  expect(uncovered.map(({ title }) => title)).toEqual([]);
});

describe('refuses a missing session', () => {
  test.each(authorisationCases.filter(({ access }) => access !== 'public'))(
    '$title',
    async ({ endpoint }) => {
      expect(await getResultCode({ apiClient: createTestApiClient() }, endpoint)).toBe(
        'UNAUTHENTICATED',
      );
    },
  );
});

describe('refuses a wrong role', () => {
  test.each(authorisationCases.filter(({ access }) => allowedCallers[access] !== callerNames))(
    '$title',
    async ({ endpoint, access }) => {
      const names = callerNames.filter((name) => !allowedCallers[access].includes(name));

      const results = await Promise.all(
        names.map(async (name) => [name, await getResultCode(callers[name], endpoint)]),
      );

      expect(results).toEqual(names.map((name) => [name, 'FORBIDDEN']));
    },
  );
});

test.each(callerNames)('the %s has exactly the expected access', async (name) => {
  const { membership } = await callers[name].apiClient.callEndpoint(getSessionEndpoint, {});
  const accessLevels = Object.keys(allowedCallers) as Access[];

  expect(accessLevels.filter((access) => hasAccess(access, membership))).toEqual(
    accessLevels.filter((access) => allowedCallers[access].includes(name)),
  );
});

test('every endpoint requires the expected access', () => {
  const mismatches = authorisationCases.filter(
    ({ endpoint, access }) => endpoint.access !== access,
  );

  expect(mismatches.map(({ title }) => title)).toEqual([]);
});

describe('refuses a disabled module', () => {
  test.each(authorisationCases.filter(({ module }) => module !== undefined))(
    '$title',
    async ({ endpoint, module }) => {
      const response = await adminWithoutModules.apiClient.sendRequest(endpoint, {});

      expect(await response.json()).toMatchObject({ code: 'MODULE_DISABLED', details: { module } });
    },
  );
});

test('only the expected endpoints depend on a module', () => {
  const mismatches = authorisationCases.filter(
    ({ endpoint, module }) => endpoint.module !== module,
  );

  expect(mismatches.map(({ title }) => title)).toEqual([]);
});

describe("accepts a record's id from its owner and not from another association", () => {
  test.each(casesWithId)('$title', async (testCase) => {
    const owner = await createCaller(testCase);
    await testCase.prepareCaller?.(foreignAdmin);
    const input = await testCase.createInput?.(owner);

    expect(await getResultCode(foreignAdmin, testCase.endpoint, input)).toBe('NOT_FOUND');
    expect(await getResultCode(owner, testCase.endpoint, input)).toBe('OK');
  });
});

describe("refuses a neighbour's private record", () => {
  test.each(casesWithId.filter(({ isPrivate }) => isPrivate))('$title', async (testCase) => {
    const owner = await createCaller(testCase);
    const neighbour = await createTestResident(owner.association);
    await testCase.prepareCaller?.(neighbour);
    const input = await testCase.createInput?.(owner);

    expect(await getResultCode(neighbour, testCase.endpoint, input)).toBe('NOT_FOUND');
  });
});
