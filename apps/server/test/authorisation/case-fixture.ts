import type { Endpoint } from '@brf/contract/protocol/endpoint';
import {
  createTestAssociation,
  createTestResidentAdmin,
  type TestResident,
  type TestUser,
} from '../factories/members.ts';
import { createSampleValue } from '../malformed-input/sample-input.ts';
import type { AuthorisationCase } from './authorisation-case.ts';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** Returns `OK`, or the error code. */
export async function getResultCode(
  caller: Pick<TestUser, 'apiClient'>,
  endpoint: Endpoint,
  input: object = {},
) {
  const response = await caller.apiClient.sendRequest(endpoint, input);
  const body = await response.text();
  return response.ok ? 'OK' : JSON.parse(body).code;
}

/** Creates an admin with a household who may call the endpoint, in a new association. */
export async function createCaller({ module, prepareCaller }: AuthorisationCase) {
  const caller = await createTestResidentAdmin(
    await createTestAssociation({ modules: module ? [module] : [] }),
  );
  await prepareCaller?.(caller);
  return caller;
}

/** Returns unparsed input that has every required field and refers to the caller's own records. */
export async function createCompleteInput(
  { endpoint, createInput }: AuthorisationCase,
  caller: TestResident,
) {
  return Object.assign({}, createSampleValue(endpoint.input), await createInput?.(caller));
}

/** Creates a caller, and input that the endpoint accepts from that caller. */
export async function createFixture(testCase: AuthorisationCase, fields: object = {}) {
  const { endpoint } = testCase;
  const caller = await createCaller(testCase);
  const input = endpoint.input.parse({
    ...(await createCompleteInput(testCase, caller)),
    ...fields,
  });
  return {
    ...testCase,
    caller,
    input,
    getResultCode: (changes: object = {}) =>
      getResultCode(caller, endpoint, { ...input, ...changes }),
  };
}
