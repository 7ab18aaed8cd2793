import { randomUUID } from 'node:crypto';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import { addDays, addMonths } from '@brf/contract/values/dates';
import { DAY_MS } from '../../src/infrastructure/clock.ts';
import { createApartmentTransfer } from '../../src/modules/applications/apartment-transfers/edit-transfers.ts';
import { createApplication } from '../../src/modules/applications/requests/create-application.ts';
import { updateApplicationSettings } from '../../src/modules/applications/settings.ts';
import { decideApplication } from '../../src/workflows/applications/decide-application.ts';
import { rewindClock, type DemoContext } from './demo-context.ts';

const buyer = {
  kind: 'individual',
  phone: '',
  postalAddress: '',
  isProtected: false,
  ownershipShare: 50,
  personId: null,
} as const;

export async function seedApplications({
  dependencies,
  admin,
  resident,
  neighbours,
}: DemoContext): Promise<void> {
  const { today } = admin;
  await updateApplicationSettings(dependencies, admin, {
    subletFeePercent: 10,
    transferFeePercent: 2.5,
    isTransferFeeOnSeller: false,
    netDebtOre: 1_240_000_000,
    brokerFacts:
      'Värme och bredband ingår i avgiften. Föreningen äger marken. Stammarna byttes 2014.',
    version: UNSAVED_VERSION,
  });

  const application = { isWholeApartment: true, photoIds: [], attachmentIds: [] };
  await createApplication(rewindClock(dependencies, 6 * DAY_MS), neighbours.samira, 'app', {
    ...application,
    id: randomUUID(),
    apartmentId: neighbours.samira.apartmentId,
    kind: 'sublet',
    description: 'Jag ska arbeta i Kiruna i ett halvår.',
    partyName: 'Jonas Falk',
    firstDay: addDays(today, 50),
    lastDay: addDays(today, 230),
    workTypes: [],
  });
  const applicationId = randomUUID();
  const lastDay = addDays(today, 40);
  await createApplication(rewindClock(dependencies, 12 * DAY_MS), resident, 'app', {
    ...application,
    id: applicationId,
    apartmentId: resident.apartmentId,
    kind: 'renovation',
    description: 'Nytt tätskikt och ny golvbrunn i badrummet.',
    partyName: 'Lindens Rör AB',
    firstDay: addDays(today, 20),
    lastDay,
    workTypes: ['pipes'],
  });
  await decideApplication(dependencies, admin, {
    applicationId,
    lastDay,
    status: 'approved',
    decisionText: 'Arbetet utförs enligt Säker Vatten. Lämna intyg när det är klart.',
  });

  await createApartmentTransfer(dependencies, admin, {
    id: randomUUID(),
    apartmentId: neighbours.nils.apartmentId,
    kind: 'sale',
    owners: [
      { ...buyer, name: 'Maja Lind', email: 'maja@example.com' },
      { ...buyer, name: 'Ali Aziz', email: 'ali@example.com' },
    ],
    priceOre: 325_000_000,
    contractDate: addDays(today, -2),
    takeoverDate: `${addMonths(today.slice(0, 7), 2)}-01`,
    attachmentIds: [],
  });
}
