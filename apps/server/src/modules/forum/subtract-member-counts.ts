import { sql } from 'kysely';
import type { DataSubject } from '../../core/features/personal-data-rules.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';

/** Subtracts the members' hearts and comments from the posts' counts. The caller then erases those rows. */
export async function subtractMemberCounts(
  transaction: Transaction,
  { membershipIds }: DataSubject,
): Promise<void> {
  await sql`
    update posts
    set heart_count = posts.heart_count - own.heart_count,
      comment_count = posts.comment_count - own.comment_count
    from (
      select post_id, sum(heart_count) as heart_count, sum(comment_count) as comment_count
      from (
        select post_id, 1 as heart_count, 0 as comment_count from hearts
        where membership_id in ${membershipIds}
        union all
        select post_id, 0, 1 from comments
        where author_membership_id in ${membershipIds} and status = 'published'
      ) contributions
      group by post_id
    ) own
    where posts.id = own.post_id
  `.execute(transaction);
}
