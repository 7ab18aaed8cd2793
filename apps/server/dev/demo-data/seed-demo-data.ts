import { randomUUID } from 'node:crypto';
import { listApartments } from '../../src/core/households/apartments/apartments.ts';
import { generateInvite } from '../../src/core/households/invites/invites.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import type { Fakes } from '../create-development-server.ts';
import { seedAccounting } from './accounting.ts';
import {
  DEMO_ADMIN_EMAIL,
  DEMO_AUDITOR_EMAIL,
  DEMO_CARETAKER_EMAIL,
  DEMO_RESIDENT_EMAIL,
} from './accounts.ts';
import { seedApplications } from './applications.ts';
import { seedBilling } from './billing.ts';
import { seedBookings } from './bookings.ts';
import { seedConsumption } from './consumption.ts';
import { seedContacts } from './contacts.ts';
import type { DemoContext } from './demo-context.ts';
import { seedDocuments } from './documents.ts';
import { seedDuties } from './duties.ts';
import { seedEvents } from './events.ts';
import { seedFaults } from './faults.ts';
import { seedFees } from './fees.ts';
import { seedForum } from './forum.ts';
import { seedGroceries } from './groceries.ts';
import { seedGym } from './gym.ts';
import { seedHouseholds, signInDemoUser } from './households.ts';
import { seedInspections } from './inspections.ts';
import { issueDemoDoorCode, seedLocks } from './locks.ts';
import { seedMarketplace } from './marketplace.ts';
import { seedMeetings } from './meetings.ts';
import { seedMessages } from './messages.ts';
import { seedModeration } from './moderation.ts';
import { seedRegisters } from './registers.ts';
import { seedServiceOrders } from './service-orders.ts';
import { seedSpaces } from './spaces.ts';
import { seedSublets } from './sublets.ts';
import { seedSuppliers } from './suppliers.ts';

const DEMO_EMAILS_BY_LABEL = {
  'Demo admin': DEMO_ADMIN_EMAIL,
  'Demo auditor': DEMO_AUDITOR_EMAIL,
  'Demo caretaker': DEMO_CARETAKER_EMAIL,
  'Demo resident': DEMO_RESIDENT_EMAIL,
};

export async function seedDemoDataIfEmpty(dependencies: Dependencies, fakes: Fakes): Promise<void> {
  const association = await dependencies.database
    .selectFrom('associations')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (association !== undefined) {
    return;
  }
  const context: DemoContext = { dependencies, fakes, ...(await seedHouseholds(dependencies)) };
  await seedRegisters(context);
  await seedForum(context);
  await seedBilling(context);
  await seedMessages(context);
  await seedEvents(context);
  await seedMeetings(context);
  await seedFaults(context);
  await seedDocuments(context);
  await seedContacts(context);
  await seedFees(context);
  await seedGym(context);
  await seedBookings(context);
  await seedLocks(context);
  await seedConsumption(context);
  await seedAccounting(context);
  await seedMarketplace(context);
  await seedSuppliers(context);
  await seedServiceOrders(context);
  await seedGroceries(context);
  await seedModeration(context);
  await seedSublets(context);
  await seedApplications(context);
  await seedDuties(context);
  await seedInspections(context);
  await seedSpaces(context);
}

/** Only hashes of codes are stored, so each start issues another invite. */
async function issueDemoInvite(dependencies: Dependencies): Promise<string> {
  const admin = await signInDemoUser(dependencies, DEMO_ADMIN_EMAIL, 'manage_roles');
  const apartments = await listApartments(dependencies, admin, { filter: 'notJoined' });
  const [apartment] = apartments.items;
  if (apartment === undefined) {
    return 'none: every apartment has joined';
  }
  const { code, values } = generateInvite(dependencies, admin, {
    id: randomUUID(),
    householdId: apartment.householdId,
    issuer: 'admin',
  });
  await dependencies.database.insertInto('invites').values(values).execute();
  return `${code} for apartment ${apartment.apartmentNumber}`;
}

/** Omits an account that was deleted, or that the release which seeded the database did not create. */
async function describeDemoAccounts({ database }: Dependencies): Promise<Record<string, string>> {
  const users = await database
    .selectFrom('users')
    .select('email')
    .where('email', 'in', Object.values(DEMO_EMAILS_BY_LABEL))
    .execute();
  const storedEmails = users.map(({ email }) => email);
  return Object.fromEntries(
    Object.entries(DEMO_EMAILS_BY_LABEL).filter(([, email]) => storedEmails.includes(email)),
  );
}

/** Returns labelled accounts and codes to print, or nothing if the database has no demo admin. */
export async function describeDemoAccess(
  dependencies: Dependencies,
): Promise<Record<string, string>> {
  const demoAdmin = await dependencies.database
    .selectFrom('roleAssignments')
    .innerJoin('users', 'users.id', 'roleAssignments.userId')
    .select('associationId')
    .where('email', '=', DEMO_ADMIN_EMAIL)
    .where('role', '=', 'admin')
    .executeTakeFirst();
  if (demoAdmin === undefined) {
    return {};
  }
  return {
    'Demo association': demoAdmin.associationId,
    ...(await describeDemoAccounts(dependencies)),
    'Demo door code': await issueDemoDoorCode(dependencies),
    'Unused invite': await issueDemoInvite(dependencies),
  };
}
