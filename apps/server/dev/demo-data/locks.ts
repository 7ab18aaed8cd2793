import { randomUUID } from 'node:crypto';
import { addDays } from '@brf/contract/values/dates';
import { getOperatorActor } from '../../src/core/associations/operator.ts';
import { selectApartments } from '../../src/core/households/apartments/apartments.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { MINUTE_MS } from '../../src/infrastructure/clock.ts';
import type { HouseholdActor } from '../../src/infrastructure/http/actor.ts';
import { generateCode } from '../../src/infrastructure/secrets.ts';
import { saveActivationCodes } from '../../src/modules/locks/access/activation-codes.ts';
import { approveDevice } from '../../src/modules/locks/access/approved-devices.ts';
import { getDoor } from '../../src/modules/locks/door.ts';
import { createGuestAccess } from '../../src/modules/locks/guests/guest-accesses.ts';
import { sendLockCommand } from '../../src/modules/locks/operation/operate-lock.ts';
import { importLocks } from '../../src/modules/locks/operator/import-locks.ts';
import { DEMO_RESIDENT_EMAIL } from './accounts.ts';
import { rewindClock, type DemoContext } from './demo-context.ts';

const commands = [
  { action: 'unlock', ageMinutes: 1290 },
  { action: 'lock', ageMinutes: 1287 },
  { action: 'unlock', ageMinutes: 48 },
  { action: 'lock', ageMinutes: 45 },
] as const;

/** Only the hash of a code is stored, so each call replaces the demo resident's code. */
export async function issueDemoDoorCode({ database, secretKey }: Dependencies): Promise<string> {
  const household = await database
    .selectFrom('households')
    .innerJoin('memberships', 'memberships.householdId', 'households.id')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['households.associationId', 'households.id as householdId'])
    .where('users.email', '=', DEMO_RESIDENT_EMAIL)
    .executeTakeFirst();
  if (household === undefined) {
    return 'none: the demo resident has no household';
  }
  const code = generateCode();
  await saveActivationCodes(database, secretKey, [{ ...household, connectionId: null, code }]);
  return code;
}

async function seedLockActivity(
  dependencies: Dependencies,
  resident: HouseholdActor,
  lockId: string,
): Promise<void> {
  for (const { action, ageMinutes } of commands) {
    const pastDependencies = rewindClock(dependencies, ageMinutes * MINUTE_MS);
    await sendLockCommand(pastDependencies, resident, { id: randomUUID(), lockId, action });
  }
  await createGuestAccess(dependencies, resident, {
    id: randomUUID(),
    lockId,
    guestName: 'Rörmokaren',
    start: { date: addDays(resident.today, 1), time: '13:00' },
    end: { durationHours: 2 },
    hasKeypadCode: false,
  });
}

export async function seedLocks({ dependencies, resident }: DemoContext): Promise<void> {
  const operator = await getOperatorActor(dependencies, resident.associationId);
  const apartments = await selectApartments(
    dependencies.database,
    resident.associationId,
  ).execute();
  const lines = [
    'Lägenhetsnummer;Lås-id;Namn',
    ...apartments.map(({ apartmentNumber }) => `${apartmentNumber};L${apartmentNumber};Ytterdörr`),
  ];
  await importLocks(dependencies, operator, {
    content: Buffer.from(lines.join('\n')),
    mode: 'save',
  });

  await approveDevice(dependencies, resident, await issueDemoDoorCode(dependencies));
  const { locks } = await getDoor(dependencies, resident);
  for (const lock of locks) {
    await seedLockActivity(dependencies, resident, lock.id);
  }
}
