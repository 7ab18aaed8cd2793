import { randomUUID } from 'node:crypto';
import { ledgerAccountSchema } from '@brf/contract/core/ledger';
import { getDoorEndpoint } from '@brf/contract/modules/locks';
import { z } from 'zod';
import type { Fixture } from '../authorisation/case-fixture.ts';
import { createOwnerInput } from '../factories/applications.ts';
import { NIGHTS_SCHEDULE } from '../factories/bookings.ts';
import { createTestOneOffInvoice } from '../factories/fees.ts';
import { uploadTestDocument, uploadTestPhoto } from '../factories/files.ts';
import { TEST_PERIOD } from '../factories/forum.ts';
import { createTestRound, VISIT_PERIOD } from '../factories/inspections.ts';
import { createTestApartment, createTestResident } from '../factories/members.ts';
import { createTestSublet } from '../factories/sublets.ts';
import { createTestService } from '../factories/suppliers.ts';

const valueFactories: Record<string, (fixture: Fixture) => unknown> = {
  account: () => 'parking',
  accountNumbers: () =>
    Object.fromEntries(ledgerAccountSchema.options.map((account) => [account, 3000])),
  fromInvoiceId: () => randomUUID(),
  toInvoiceId: () => randomUUID(),
  apartmentId: async ({ caller }) => (await createTestApartment(caller.association)).id,
  householdId: async ({ caller }) => (await createTestResident(caller.association)).householdId,
  attachmentIds: async ({ caller }) => [(await uploadTestDocument(caller)).id],
  photoIds: async ({ caller }) => [(await uploadTestPhoto(caller)).id],
  serviceId: async ({ caller, input }) =>
    (await createTestService(caller.association, String(input.supplierId), { name: 'Windows' })).id,
  invoiceId: async ({ caller }) => (await createTestOneOffInvoice(caller)).id,
  async lockId({ caller, input }) {
    const { locks } = await caller.apiClient.callEndpoint(getDoorEndpoint, {});
    return locks.find(({ id }) => id !== input.lockId)?.id;
  },
  async subletId({ caller: { association, apartment: ownApartment }, access }) {
    const apartment =
      access === 'owner_household' ? ownApartment : await createTestApartment(association);
    const period = { startsOn: '2027-09-01', endsOn: '2027-10-01' };
    return (await createTestSublet({ association, apartment }, period)).id;
  },
  audience: () => ({ type: 'owners', ids: [] }),
  owners: () => [createOwnerInput('Other Owner')],
  replacedItemId: () => randomUUID(),
  responsibleId: ({ caller }) => caller.membershipId,
  previousRoundId: async ({ caller }) => (await createTestRound(caller.association)).roundId,
  windows: () => [{ entranceId: randomUUID(), ...VISIT_PERIOD }],
  workTypes: () => ['heritage'],
  period: () => TEST_PERIOD,
  publicationTime: () => TEST_PERIOD.start,
  items: () => [{ sku: 'other', quantity: 1, priceOre: 1000 }],
  loanPeriod: () => ({ startsOn: '2027-02-20', endsOn: '2027-02-21' }),
  organisationNumber: () => '769999-0003',
  personalIdNumber: () => '198001019879',
  schedule: () => NIGHTS_SCHEDULE,
  terms: () => ({ type: 'purchase_request' }),
  timeZone: () => 'Europe/Helsinki',
  vatRates: () => [],
  windowRules: () => [
    {
      mode: 'pickup',
      weekdays: [1],
      startTime: '08:00',
      endTime: '09:00',
      capacity: 1,
      deadlineHours: 1,
    },
  ],
};

const CANDIDATE_VALUES = [
  ['Other text', '2027-01-15', '2027-02-02', '2027-06', '13:30', '2027-02-02T10:00:00Z'],
  ['+46709876543', 'other@example.com', '1999', 77_700, 7, 4, true, false],
].flat();

/** Returns a valid value for the field `name` that differs from the fixture's. */
export async function createChangedValue(fixture: Fixture, name: string) {
  const { endpoint, input, caller, createInput } = fixture;
  if (name in valueFactories) {
    return valueFactories[name](fixture);
  }
  const schema = endpoint.input.shape[name];
  const candidates = name.endsWith('Id')
    ? [(await createInput?.(caller))?.[name]]
    : [...(schema instanceof z.ZodEnum ? schema.options : []), ...CANDIDATE_VALUES];
  const value = candidates.find(
    (candidate) =>
      candidate !== input[name] &&
      endpoint.input.safeParse({ ...input, [name]: candidate }).success,
  );
  if (value === undefined) {
    throw new Error(`No other valid value for ${name}. Add one to valueFactories`);
  }
  return value;
}
