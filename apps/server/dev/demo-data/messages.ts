import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../src/infrastructure/clock.ts';
import { createMessageThread } from '../../src/modules/messages/create-thread.ts';
import { assignThread } from '../../src/modules/messages/handle-threads.ts';
import { createThreadEntry } from '../../src/modules/messages/thread-entries.ts';
import { rewindClock, type DemoContext } from './demo-context.ts';

const NO_FILES = { photoIds: [], attachmentIds: [] };

async function seedAnsweredThread({ dependencies, admin, resident }: DemoContext): Promise<void> {
  const { id: threadId } = await createMessageThread(
    rewindClock(dependencies, 3 * DAY_MS),
    resident,
    'household',
    {
      ...NO_FILES,
      id: randomUUID(),
      householdId: resident.householdId,
      subject: 'Inglasning av balkongen',
      body: 'Hej! Vi vill glasa in balkongen i vår. Behöver vi tillstånd från er?',
    },
  );
  await assignThread(dependencies, admin, { threadId, assigneeMembershipId: admin.membershipId });
  await createThreadEntry(rewindClock(dependencies, 50 * HOUR_MS), admin, {
    ...NO_FILES,
    id: randomUUID(),
    threadId,
    kind: 'note',
    body: 'Föreningens bygglov gäller bara ramlöst glas.',
  });
  await createThreadEntry(rewindClock(dependencies, 2 * DAY_MS), admin, {
    ...NO_FILES,
    id: randomUUID(),
    threadId,
    kind: 'message',
    body: 'Ja. Skicka leverantörens ritning här, så tar vi upp den på nästa styrelsemöte.',
  });
}

export async function seedMessages(context: DemoContext): Promise<void> {
  const {
    dependencies,
    neighbours: { samira },
  } = context;
  await seedAnsweredThread(context);
  await createMessageThread(rewindClock(dependencies, 6 * HOUR_MS), samira, 'household', {
    ...NO_FILES,
    id: randomUUID(),
    householdId: samira.householdId,
    subject: 'Extra förråd',
    body: 'Finns det något ledigt förråd att hyra i källaren?',
  });
}
