import { randomUUID } from 'node:crypto';
import { addDays } from '@brf/contract/values/dates';
import { DAY_MS } from '../../src/infrastructure/clock.ts';
import { createEvent } from '../../src/modules/events/edit-events.ts';
import { setHouseholdSignUp, setOwnSignUp } from '../../src/modules/events/sign-ups.ts';
import { rewindClock, type DemoContext } from './demo-context.ts';

export async function seedEvents({ dependencies, admin, neighbours }: DemoContext): Promise<void> {
  const lastWeek = rewindClock(dependencies, 7 * DAY_MS);
  const { id: eventId } = await createEvent(lastWeek, admin, {
    id: randomUUID(),
    title: 'Städdag',
    description: 'Vi rensar cykelrummet och källargångarna. Föreningen bjuder på soppa efteråt.',
    location: 'Gården',
    startDate: addDays(admin.today, 8),
    startTime: '10:00',
    endDate: null,
    endTime: '13:00',
    hasSignUp: true,
    capacity: 30,
    reminderHours: 24,
  });
  await setOwnSignUp(dependencies, neighbours.nils, { eventId, personCount: 1 });
  await setOwnSignUp(dependencies, neighbours.samira, { eventId, personCount: 4 });
  await setHouseholdSignUp(dependencies, admin, {
    eventId,
    householdId: neighbours.gunnel.householdId,
    personCount: 2,
  });

  await createEvent(lastWeek, admin, {
    id: randomUUID(),
    title: 'Container för grovsopor',
    description: 'Lämna inte elavfall eller färg.',
    location: 'Vändplanen',
    startDate: addDays(admin.today, 8),
    startTime: '08:00',
    endDate: addDays(admin.today, 10),
    endTime: '16:00',
    hasSignUp: false,
    capacity: null,
    reminderHours: null,
  });
}
