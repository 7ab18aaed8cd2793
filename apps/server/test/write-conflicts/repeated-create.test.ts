import { beforeAll, describe, expect, test } from 'vitest';
import { authorisationCases } from '../authorisation/all-cases.ts';
import { createFixture, type Fixture } from '../authorisation/case-fixture.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';
import { createChangedValue } from './changed-values.ts';

await setUpTestServer();

/** A repeat replaces the guest access, whose first code nobody has seen. */
const REPLACING_TITLES = ['POST /v1/guest-accesses'];

/** The input fields that are not part of a record's content. */
const UNCOMPARED_FIELDS: Record<string, string[]> = {
  'POST /v1/resources/:resourceId/blocks': ['confirmedBookingIds', 'excludedBookingIds'],
  // `serviceId` determines the supplier and the price. Ownership has no effect on a RUT order.
  'POST /v1/service-orders': ['supplierId', 'expectedPayOre', 'isOwnershipConfirmed'],
  // It has no effect on an association document.
  'POST /v1/association/documents': ['staysWithApartment'],
  'POST /v1/board/documents': ['staysWithApartment'],
  // The id of another thread's entry is NOT_FOUND, because the caller may have lost access to it.
  'POST /v1/message-threads/:threadId/entries': ['threadId'],
  'POST /v1/faults/:faultId/entries': ['faultId'],
  'POST /v1/applications/:applicationId/entries': ['applicationId'],
  'POST /v1/applications/:applicationId/information-requests': ['applicationId'],
  // An association has one store.
  'POST /v1/grocery-orders': ['supplierId'],
};

const createCases = authorisationCases.filter(
  ({ endpoint, title }) =>
    endpoint.method === 'POST' && 'id' in endpoint.input.shape && !REPLACING_TITLES.includes(title),
);

describe.each(createCases)('$title', (testCase) => {
  const fieldNames = Object.keys(testCase.endpoint.input.shape).filter(
    (name) => name !== 'id' && !UNCOMPARED_FIELDS[testCase.title]?.includes(name),
  );
  let fixture: Fixture;
  beforeAll(async () => {
    fixture = await createFixture(testCase);
    await fixture.getResultCode();
  });

  test.each(fieldNames)('refuses the same id with another %s', async (name) => {
    const value = await createChangedValue(fixture, name);

    expect(await fixture.getResultCode({ [name]: value })).toBe('ALREADY_CREATED');
  });

  test('accepts the same id with the same content', async () => {
    expect(await fixture.getResultCode()).toBe('OK');
  });
});
