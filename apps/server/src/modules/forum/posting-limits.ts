import { ApiError } from '@brf/contract/errors';
import { sql, type RawBuilder } from 'kysely';

const MAX_COUNT_PER_HOUR = 120;
const MAX_STORED_COUNT = 20_000;

interface PostingUsage {
  lastHourCount: number;
  storedCount: number;
}

/** For the RETURNING clause of an insert: counts the author's earlier rows without another round trip. */
export function selectPostingUsage(table: 'posts' | 'comments'): RawBuilder<PostingUsage> {
  const inserted = sql.table(table);
  return sql`(
    select json_build_object(
      'last_hour_count', count(*) filter (where earlier.created_at > ${inserted}.created_at - interval '1 hour'),
      'stored_count', count(*))
    from ${inserted} earlier where earlier.author_membership_id = ${inserted}.author_membership_id
  )`;
}

export function assertWithinPostingLimits({ lastHourCount, storedCount }: PostingUsage): void {
  if (lastHourCount >= MAX_COUNT_PER_HOUR) {
    throw new ApiError('TOO_MANY_ATTEMPTS', { maxCountPerHour: MAX_COUNT_PER_HOUR });
  }
  if (storedCount >= MAX_STORED_COUNT) {
    throw new ApiError('TOO_MANY_POSTS', { maxCount: MAX_STORED_COUNT });
  }
}
