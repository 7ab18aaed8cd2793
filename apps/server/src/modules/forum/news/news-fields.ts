import type { createNewsEndpoint } from '@brf/contract/modules/forum';
import type { NewsAudience } from '@brf/contract/modules/forum/news-fields';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { LocalTime } from '@brf/contract/values/fields';
import type { AttachedFileIds } from '../../../core/files/files.ts';
import { getInstant } from '../../../infrastructure/calendar.ts';
import { getPostFileIds } from '../post-files.ts';
import type { StoredNews } from './stored-news.ts';

type NewsInput = Omit<ParsedInput<typeof createNewsEndpoint>, 'id'>;

/** What the author decides, with times as instants. */
export interface NewsFields
  extends
    Pick<
      StoredNews,
      | 'title'
      | 'body'
      | 'isPinned'
      | 'isImportant'
      | 'isOnWallScreen'
      | 'startsAt'
      | 'endsAt'
      | 'publishesAt'
    >,
    Required<AttachedFileIds> {
  audience: NewsAudience;
}

type OptionalFields = Pick<
  NewsFields,
  'audience' | 'isOnWallScreen' | 'startsAt' | 'endsAt' | 'publishesAt'
>;

/** To everyone, at once, without a period. */
export const DEFAULT_FIELDS: OptionalFields = {
  audience: { type: 'all', ids: [] },
  isOnWallScreen: false,
  startsAt: null,
  endsAt: null,
  publishesAt: null,
};

/** A field that the input omits gets its value from `defaults`. */
export function readInputFields(
  { audience, period, publicationTime, isOnWallScreen, ...fields }: NewsInput,
  timeZone: string,
  defaults: OptionalFields,
): NewsFields {
  const convertTime = (localTime: LocalTime | null | undefined): Date | null =>
    localTime ? getInstant(localTime.date, localTime.time, timeZone) : null;
  const isForEveryone = (audience ?? defaults.audience).type === 'all';
  return {
    ...fields,
    isOnWallScreen: isForEveryone && (isOnWallScreen ?? defaults.isOnWallScreen),
    audience: audience ?? defaults.audience,
    startsAt: period === undefined ? defaults.startsAt : convertTime(period?.start),
    endsAt: period === undefined ? defaults.endsAt : convertTime(period?.end),
    publishesAt:
      publicationTime === undefined ? defaults.publishesAt : convertTime(publicationTime),
  };
}

export function getStoredFields(news: StoredNews): NewsFields {
  return {
    ...news,
    ...getPostFileIds(news),
    audience: { type: news.audienceType, ids: news.audienceIds },
  };
}
