import { randomUUID } from 'node:crypto';
import { addDays } from '@brf/contract/values/dates';
import { listEntrances } from '../../src/core/households/apartments/entrances.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/infrastructure/clock.ts';
import { createComment } from '../../src/modules/forum/comments.ts';
import { createNews } from '../../src/modules/forum/news/edit-news.ts';
import { createPost } from '../../src/modules/forum/posts.ts';
import { setHeart } from '../../src/modules/forum/reactions.ts';
import { rewindClock, type DemoContext } from './demo-context.ts';
import { uploadDemoPdf, uploadDemoPhoto } from './files.ts';

async function seedNews({ dependencies, admin }: DemoContext): Promise<void> {
  await createNews(rewindClock(dependencies, 3 * DAY_MS), admin, {
    id: randomUUID(),
    title: 'Årsstämman hålls den 12 maj',
    body: 'Vi ses i föreningslokalen kl. 18.30. Lämna motioner till styrelsen senast den 31 mars.',
    isPinned: false,
    isImportant: true,
    photoIds: [],
    attachmentIds: [
      await uploadDemoPdf(
        dependencies,
        admin,
        'Kallelse till årsstämma',
        'Medlemmarna i Brf Linden kallas till ordinarie föreningsstämma den 12 maj kl. 18.30.',
      ),
    ],
  });
  const entrances = await listEntrances(dependencies, admin);
  const nextTuesday = addDays(admin.today, (9 - new Date(admin.today).getUTCDay()) % 7 || 7);
  await createNews(rewindClock(dependencies, 3 * HOUR_MS), admin, {
    id: randomUUID(),
    title: 'Vattnet stängs av på tisdag',
    body: 'Vi byter en ventil i källaren i port 2. Tappa gärna upp vatten i förväg.',
    audience: { type: 'entrances', ids: entrances.slice(0, 1).map(({ id }) => id) },
    period: {
      start: { date: nextTuesday, time: '09:00' },
      end: { date: nextTuesday, time: '12:00' },
    },
    isPinned: false,
    isImportant: true,
    photoIds: [],
    attachmentIds: [],
  });
}

export async function seedForum(context: DemoContext): Promise<void> {
  const { dependencies, resident, neighbours } = context;
  const { nils, samira, gunnel, lukasz } = neighbours;
  await seedNews(context);

  await createPost(rewindClock(dependencies, DAY_MS), lukasz, {
    id: randomUUID(),
    category: 'market',
    body: 'Jag har tjugo flyttkartonger över. Knacka på hos Nowak i port 4 om du vill ha dem.',
    photoIds: [],
  });
  const barbecuePost = await createPost(rewindClock(dependencies, 2 * HOUR_MS), samira, {
    id: randomUUID(),
    category: 'general',
    body: 'Vi grillar på gården på lördag kl. 16. Alla är välkomna!',
    photoIds: [],
  });
  const bicyclePost = await createPost(rewindClock(dependencies, 12 * MINUTE_MS), nils, {
    id: randomUUID(),
    category: 'question',
    body: 'Är det någon som saknar en röd barncykel? Den står vid port 4.',
    photoIds: [
      await uploadDemoPhoto(dependencies, nils, 'bicycle'),
      await uploadDemoPhoto(dependencies, nils, 'courtyard'),
    ],
  });

  const comments = [
    {
      author: gunnel,
      postId: barbecuePost.id,
      ageMs: HOUR_MS,
      body: 'Vad trevligt! Jag tar med kanelbullar.',
    },
    { author: resident, postId: barbecuePost.id, ageMs: 40 * MINUTE_MS, body: 'Vi kommer gärna.' },
    {
      author: samira,
      postId: bicyclePost.id,
      ageMs: 5 * MINUTE_MS,
      body: 'Den är vår, tack! Jag hämtar den i kväll.',
    },
  ];
  for (const { author, postId, ageMs, body } of comments) {
    await createComment(rewindClock(dependencies, ageMs), author, {
      id: randomUUID(),
      postId,
      body,
    });
    await setHeart(dependencies, author, { postId, isHearted: true });
  }
}
