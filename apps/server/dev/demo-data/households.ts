import { randomUUID } from 'node:crypto';
import type { Access } from '@brf/contract/protocol/access';
import { moduleNameSchema } from '@brf/contract/protocol/module-names';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { addDays } from '@brf/contract/values/dates';
import { findActor } from '../../src/core/accounts/find-actor.ts';
import { createSession } from '../../src/core/accounts/sessions.ts';
import { findOrCreateUser, updateName } from '../../src/core/accounts/users.ts';
import { createAssociation } from '../../src/core/associations/create-association.ts';
import { updateAssociation } from '../../src/core/associations/settings.ts';
import { selectApartments } from '../../src/core/households/apartments/apartments.ts';
import { importApartments } from '../../src/core/households/apartments/import-apartments.ts';
import { createApartmentInvite } from '../../src/core/households/invites/invites.ts';
import { redeemInvite } from '../../src/core/households/invites/redeem-invite.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import {
  assertAccess,
  type ActorByAccess,
  type HouseholdActor,
  type MemberActor,
} from '../../src/infrastructure/http/actor.ts';
import { appointOfficer } from '../../src/workflows/memberships/offices.ts';
import { setModuleEnabled } from '../../src/workflows/module-settings/set-module-enabled.ts';
import { DEMO_ADMIN_EMAIL, DEMO_AUDITOR_EMAIL, DEMO_RESIDENT_EMAIL } from './accounts.ts';
import type { DemoMembers } from './demo-context.ts';

export async function signInDemoUser<A extends Access>(
  dependencies: Dependencies,
  email: string,
  access: A,
): Promise<ActorByAccess[A]> {
  const { database, clock } = dependencies;
  const { token } = await database.transaction().execute(async (transaction) => {
    const userId = await findOrCreateUser(transaction, clock, email);
    await transaction
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('deviceName', '=', 'Demo')
      .execute();
    return createSession(transaction, clock, { userId, deviceName: 'Demo' });
  });
  const actor = await findActor(dependencies, token);
  assertAccess(actor, access);
  return actor;
}

/** Two entrances with four floors of three apartments: 1001 to 1303, and 2001 to 2303. */
function createApartmentFile(): Buffer {
  const lines = ['Lägenhetsnummer;Adress;Lantmäterinummer;Inflyttningsdatum'];
  for (const entrance of [1, 2]) {
    for (const floor of [0, 1, 2, 3]) {
      for (const door of [1, 2, 3]) {
        lines.push(
          `${entrance}${floor}0${door};Lindvägen ${entrance * 2};1${floor}0${door};${2016 + floor + door}-0${door * 3}-01`,
        );
      }
    }
  }
  return Buffer.from(lines.join('\n'));
}

async function addMember(
  dependencies: Dependencies,
  admin: MemberActor,
  name: string,
  email: string,
  apartmentNumber: string,
): Promise<HouseholdActor> {
  const apartment = await selectApartments(dependencies.database, admin.associationId)
    .where('apartmentNumber', '=', apartmentNumber)
    .executeTakeFirstOrThrow();
  const { code } = await createApartmentInvite(dependencies, admin, {
    id: randomUUID(),
    apartmentId: apartment.id,
  });
  const user = await signInDemoUser(dependencies, email, 'user');
  await updateName(dependencies, user, name);
  await redeemInvite(dependencies, user, { code, apartmentNumber });
  return signInDemoUser(dependencies, email, 'household');
}

export async function seedHouseholds(dependencies: Dependencies): Promise<DemoMembers> {
  const name = 'Brf Linden';
  await createAssociation(dependencies, { name, adminEmail: DEMO_ADMIN_EMAIL });
  const admin = await signInDemoUser(dependencies, DEMO_ADMIN_EMAIL, 'manage_roles');
  await updateAssociation(dependencies, admin, {
    name,
    version: FIRST_VERSION,
    organisationNumber: '769999-0003',
    timeZone: 'Europe/Stockholm',
  });
  for (const module of moduleNameSchema.options) {
    await setModuleEnabled(dependencies, admin, { module, isEnabled: true });
  }
  await importApartments(dependencies, admin, { content: createApartmentFile(), mode: 'save' });

  await appointOfficer(dependencies, admin, {
    email: DEMO_AUDITOR_EMAIL,
    role: 'auditor',
    endsOn: addDays(admin.today, 130),
  });
  await updateName(
    dependencies,
    await signInDemoUser(dependencies, DEMO_AUDITOR_EMAIL, 'user'),
    'Eva Nord',
  );

  return {
    admin: await addMember(dependencies, admin, 'Karin Lindqvist', DEMO_ADMIN_EMAIL, '1301'),
    resident: await addMember(dependencies, admin, 'Alva Sjöberg', DEMO_RESIDENT_EMAIL, '1102'),
    neighbours: {
      nils: await addMember(dependencies, admin, 'Nils Berg', 'nils@example.com', '2001'),
      samira: await addMember(dependencies, admin, 'Samira Haddad', 'samira@example.com', '2203'),
      gunnel: await addMember(dependencies, admin, 'Gunnel Åkesson', 'gunnel@example.com', '1001'),
      lukasz: await addMember(dependencies, admin, 'Łukasz Nowak', 'lukasz@example.com', '2102'),
    },
  };
}
