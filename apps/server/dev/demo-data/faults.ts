import { randomUUID } from 'node:crypto';
import { updateName } from '../../src/core/accounts/users.ts';
import { DAY_MS, HOUR_MS } from '../../src/infrastructure/clock.ts';
import type { MemberActor } from '../../src/infrastructure/http/actor.ts';
import { inviteCaretaker } from '../../src/modules/faults/caretakers.ts';
import { forwardFault } from '../../src/modules/faults/contractors/forwarding.ts';
import { assignFault, setFaultStatus } from '../../src/modules/faults/handling/handle-faults.ts';
import { createFault } from '../../src/modules/faults/reports/report-faults.ts';
import { createFaultEntry } from '../../src/modules/faults/timeline/fault-entries.ts';
import { DEMO_CARETAKER_EMAIL } from './accounts.ts';
import { rewindClock, type DemoContext } from './demo-context.ts';
import { uploadDemoPhoto } from './files.ts';
import { signInDemoUser } from './households.ts';

async function seedCaretaker({ dependencies, admin }: DemoContext): Promise<MemberActor> {
  const name = 'Jonas Falk';
  await inviteCaretaker(rewindClock(dependencies, 30 * DAY_MS), admin, {
    name,
    email: DEMO_CARETAKER_EMAIL,
  });
  const caretaker = await signInDemoUser(dependencies, DEMO_CARETAKER_EMAIL, 'handle_faults');
  await updateName(dependencies, caretaker, name);
  return caretaker;
}

async function seedApartmentFault(
  { dependencies, admin, resident }: DemoContext,
  caretaker: MemberActor,
): Promise<void> {
  const { id: faultId } = await createFault(rewindClock(dependencies, 2 * DAY_MS), resident, {
    id: randomUUID(),
    location: 'apartment',
    locationDetail: 'Köket',
    category: 'plumbing',
    description: 'Kranen droppar även när den är helt stängd.',
    isUrgent: false,
    allowsServiceKey: true,
    contactPhone: '+46701740605',
    photoIds: [await uploadDemoPhoto(dependencies, resident, 'tap')],
  });
  await assignFault(rewindClock(dependencies, 28 * HOUR_MS), admin, {
    faultId,
    assigneeMembershipId: caretaker.membershipId,
  });
  await setFaultStatus(rewindClock(dependencies, 26 * HOUR_MS), caretaker, {
    faultId,
    status: 'in_progress',
  });
  await createFaultEntry(rewindClock(dependencies, 25 * HOUR_MS), caretaker, {
    id: randomUUID(),
    faultId,
    kind: 'message',
    body: 'Jag har beställt en ny packning och kommer på torsdag förmiddag.',
    photoIds: [],
    attachmentIds: [],
  });
  await createFaultEntry(rewindClock(dependencies, 24 * HOUR_MS), caretaker, {
    id: randomUUID(),
    faultId,
    kind: 'note',
    body: 'Blandaren är från 1998. Byt hela om packningen inte räcker.',
    photoIds: [],
    attachmentIds: [],
  });
}

async function seedCommonFaults({ dependencies, admin, neighbours }: DemoContext): Promise<void> {
  const commonFields = {
    location: 'common' as const,
    allowsServiceKey: false,
    contactPhone: '',
    photoIds: [],
  };
  await createFault(rewindClock(dependencies, 5 * HOUR_MS), neighbours.nils, {
    ...commonFields,
    id: randomUUID(),
    locationDetail: 'Cykelrummet',
    category: 'electricity',
    description: 'Lampan innanför dörren blinkar.',
    isUrgent: false,
  });
  const lift = await createFault(rewindClock(dependencies, HOUR_MS), neighbours.gunnel, {
    ...commonFields,
    id: randomUUID(),
    locationDetail: 'Port 2',
    category: 'lift',
    description: 'Hissen står stilla på bottenvåningen med öppen dörr.',
    isUrgent: true,
  });
  await forwardFault(dependencies, admin, {
    faultId: lift.id,
    name: 'Söders Hisservice',
    email: 'jour@hisservice.example',
  });
}

export async function seedFaults(context: DemoContext): Promise<void> {
  await seedApartmentFault(context, await seedCaretaker(context));
  await seedCommonFaults(context);
}
