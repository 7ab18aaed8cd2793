import { randomUUID } from 'node:crypto';
import { addDays } from '@brf/contract/values/dates';
import { createLetterBatch, markLettersDelivered } from '../../src/core/delivery/letter-batches.ts';
import { setOwnNoticeConsent } from '../../src/core/registers/notice-consent.ts';
import { selectOwners } from '../../src/core/registers/read-entries.ts';
import { DAY_MS } from '../../src/infrastructure/clock.ts';
import { setAttendance } from '../../src/modules/meetings/attendance/check-in.ts';
import { recordProxy } from '../../src/modules/meetings/attendance/record-proxy.ts';
import { listSentNotices } from '../../src/modules/meetings/notices/delivery-record.ts';
import { sendMeetingNotice } from '../../src/modules/meetings/notices/send-notice.ts';
import { createAgendaItem } from '../../src/modules/meetings/preparation/agenda.ts';
import { createMeeting } from '../../src/modules/meetings/preparation/edit-meetings.ts';
import { submitMotion } from '../../src/modules/meetings/preparation/motions.ts';
import { STATUTORY_SETTINGS, updateMeetingSettings } from '../../src/modules/meetings/settings.ts';
import { rewindClock, type DemoContext } from './demo-context.ts';

const NOTICE_AGE_DAYS = 21;

/** An annual meeting that takes motions. */
async function seedPlannedMeeting({ dependencies, admin, neighbours }: DemoContext): Promise<void> {
  const meetingId = randomUUID();
  await createMeeting(dependencies, admin, {
    id: meetingId,
    kind: 'ordinary',
    date: addDays(admin.today, 40),
    startTime: '18:30',
    location: 'Föreningslokalen',
    changesBylaws: false,
  });
  await submitMotion(dependencies, neighbours.samira, {
    id: randomUUID(),
    meetingId,
    title: 'Cykelställ med tak',
    description:
      'Cykelrummet är fullt. Jag föreslår att föreningen bygger ett cykelställ med tak på gården.',
  });
}

/** An extra meeting today, at which check-in has started. */
async function seedStartedMeeting({ dependencies, admin }: DemoContext): Promise<void> {
  const meetingId = randomUUID();
  const earlier = rewindClock(dependencies, NOTICE_AGE_DAYS * DAY_MS);
  const earlierAdmin = { ...admin, today: addDays(admin.today, -NOTICE_AGE_DAYS) };
  await createMeeting(earlier, earlierAdmin, {
    id: meetingId,
    kind: 'extra',
    date: admin.today,
    startTime: '19:00',
    location: 'Föreningslokalen',
    changesBylaws: false,
  });
  await createAgendaItem(earlier, earlierAdmin, {
    id: randomUUID(),
    meetingId,
    title: 'Solceller på taket',
    description: 'Styrelsen föreslår att föreningen installerar solceller för högst 600 000 kr.',
    proposerName: '',
    reply: '',
  });
  await sendMeetingNotice(earlier, earlierAdmin, meetingId);
  for (const { id: sourceId } of await listSentNotices(dependencies.database, meetingId)) {
    await markLettersDelivered(
      earlier,
      earlierAdmin,
      await createLetterBatch(earlier, earlierAdmin, { sourceId }),
    );
  }

  const owners = await selectOwners(dependencies.database, admin.associationId, admin.today)
    .orderBy('apartmentNumber')
    .limit(9)
    .execute();
  for (const { id: entryId, apartmentNumber } of owners) {
    const isProxy = apartmentNumber === '1002';
    if (isProxy) {
      await recordProxy(dependencies, admin, {
        meetingId,
        entryId,
        relation: 'partner',
        holderEntryId: null,
        holderName: 'Siv Ström',
        signedOn: admin.today,
      });
    }
    await setAttendance(dependencies, admin, { meetingId, entryId, isProxy, status: 'present' });
  }
}

export async function seedMeetings(context: DemoContext): Promise<void> {
  const { dependencies, admin } = context;
  await updateMeetingSettings(dependencies, admin, {
    ...STATUTORY_SETTINGS,
    electronicNoticeResolvedOn: addDays(admin.today, -300),
  });
  for (const member of [admin, context.resident, context.neighbours.samira]) {
    await setOwnNoticeConsent(dependencies, member, true);
  }
  await seedPlannedMeeting(context);
  await seedStartedMeeting(context);
}
