import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../src/infrastructure/clock.ts';
import { createPost } from '../../src/modules/forum/posts.ts';
import { reportContent } from '../../src/workflows/moderation/report-content.ts';
import { rewindClock, type DemoContext } from './demo-context.ts';

export async function seedModeration({ dependencies, neighbours }: DemoContext): Promise<void> {
  const post = await createPost(rewindClock(dependencies, 2 * DAY_MS), neighbours.nils, {
    id: randomUUID(),
    category: 'general',
    body: 'Min svåger säljer elavtal. Ange koden NILS20 så får vi båda rabatt!',
    photoIds: [],
  });
  await reportContent(rewindClock(dependencies, 5 * HOUR_MS), neighbours.gunnel, {
    contentType: 'post',
    contentId: post.id,
    reason: 'spam',
    note: 'Reklam hör väl inte hemma i forumet?',
  });
}
