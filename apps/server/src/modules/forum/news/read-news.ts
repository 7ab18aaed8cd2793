import { postLink } from '@brf/contract/modules/forum';
import type { getNewsDetailsEndpoint } from '@brf/contract/modules/forum/news-delivery';
import { NEWS_LIFETIME_DAYS } from '@brf/contract/modules/forum/news-fields';
import { hasAccess } from '@brf/contract/protocol/access';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import type { getHomeEndpoint } from '@brf/contract/workflows/home';
import { sql, type NotNull } from 'kysely';
import { getDeliveryReport } from '../../../core/delivery/delivery-report.ts';
import type { CalendarEntry, CalendarRange } from '../../../core/features/calendar-entries.ts';
import { householdsTranslations } from '../../../core/households/translations.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../../infrastructure/clock.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import { renderPdf } from '../../../infrastructure/pdf/render-pdf.ts';
import { getViewer } from '../post-visibility.ts';
import { getPost, selectPosts, type PostsQuery } from '../read-posts.ts';
import { forumTranslations } from '../translations.ts';
import { listChosenApartments } from './audience.ts';
import { getNoticeContent } from './news-content.ts';
import { getStoredFields } from './news-fields.ts';
import { getStoredNews } from './stored-news.ts';

const EXCERPT_LENGTH = 160;

function selectPublishedNews(database: Database, actor: MemberActor): PostsQuery {
  return selectPosts(database, { ...actor, ...getViewer(actor) })
    .where('category', '=', 'news')
    .where('status', '=', 'published')
    .where('isScheduled', '=', false);
}

/** Returns the latest recent item, then those that are pinned or whose period has not ended. */
export async function listHomeNews(
  { database, clock }: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof getHomeEndpoint>['news']> {
  const newsQuery = selectPublishedNews(database, actor).select(
    sql<string>`regexp_replace(left(body, ${EXCERPT_LENGTH}), '[[:space:]]+', ' ', 'g')`.as(
      'excerpt',
    ),
  );
  const datedQuery = newsQuery.where('endsAt', '>', clock.now());
  const undatedQuery = newsQuery.where('endsAt', 'is', null);
  const pinnedQuery = undatedQuery.where('isPinned', '=', true);
  const latestQuery = undatedQuery
    .where('isPinned', '=', false)
    .where('createdAt', '>', addMilliseconds(clock.now(), -NEWS_LIFETIME_DAYS * DAY_MS))
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(1));
  const news = await database
    .selectFrom(pinnedQuery.as('pinned'))
    .selectAll()
    .unionAll(datedQuery)
    .unionAll((builder) => builder.parens(latestQuery))
    .orderBy('createdAt', 'desc')
    .execute();
  return news.filter(({ isPinned, endsAt }, index) => index === 0 || isPinned || endsAt !== null);
}

/** Lists the member's news whose period overlaps `range`. */
export async function listDatedNews(
  { database }: Dependencies,
  actor: MemberActor,
  range: CalendarRange,
): Promise<CalendarEntry[]> {
  if (!hasAccess('resident', actor)) {
    return [];
  }
  const news = await selectPublishedNews(database, actor)
    .clearSelect()
    .select(['id', 'title', 'startsAt', 'endsAt'])
    .where('endsAt', '>', range.startsAt)
    .where('startsAt', '<', range.endsAt)
    .$narrowType<{ title: NotNull; startsAt: NotNull; endsAt: NotNull }>()
    .execute();
  return news.map((item) => ({
    ...item,
    kind: 'news',
    location: '',
    path: postLink.buildPath({ postId: item.id }),
  }));
}

export async function getNewsDetails(
  { database }: Dependencies,
  actor: MemberActor,
  postId: string,
): Promise<EndpointResult<typeof getNewsDetailsEndpoint>> {
  const { audience, isOnWallScreen } = getStoredFields(
    await getStoredNews(database, actor, postId),
  );
  const apartments = await listChosenApartments(database, actor.associationId, audience);
  const namesById = new Map(apartments.map(({ choiceId, choiceName }) => [choiceId, choiceName]));
  return {
    ...(await getPost(database, actor, postId)),
    isOnWallScreen,
    audienceChoices: [...namesById].map(([id, name]) => ({ id, name })),
    report: await getDeliveryReport(database, actor, postId),
  };
}

export async function renderPoster(
  { database }: Dependencies,
  actor: MemberActor,
  postId: string,
): Promise<FileResponse> {
  const news = await getStoredNews(database, actor, postId);
  return renderPdf(forumTranslations[actor.language].poster, [
    {
      ...getNoticeContent(news).letter,
      isPoster: true,
      language: 'sv',
      sender: { name: news.associationName, lines: [] },
      contact: householdsTranslations.sv.formatBoardContact(news.associationName),
    },
  ]);
}
