import {
  isSecurityCategory,
  notificationCategorySchema,
  type NotificationCategory,
  type NotificationPreference,
} from '@brf/contract/core/notifications';
import { ApiError } from '@brf/contract/errors';
import { hasAccess } from '@brf/contract/protocol/access';
import { sql, type RawBuilder } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';

/** Every category except `posts` is enabled by default. */
export function isCategoryEnabled(
  storedPreferences: NotificationPreference[],
  category: NotificationCategory,
): boolean {
  const preference = storedPreferences.find((stored) => stored.category === category);
  return preference?.isEnabled ?? category !== 'posts';
}

/** The ids of the memberships that have enabled the `posts` category. */
export function selectPostSubscriberIds(associationId: QueryValue<string>): RawBuilder<string[]> {
  return sql`array(
    select membership_id from notification_preferences
    where association_id = ${associationId} and category = 'posts' and is_enabled
  )`;
}

export async function listPreferences(
  { database }: Dependencies,
  actor: MemberActor,
): Promise<NotificationPreference[]> {
  const storedPreferences = await database
    .selectFrom('notificationPreferences')
    .select(['category', 'isEnabled'])
    .where('membershipId', '=', actor.membershipId)
    .execute();
  return notificationCategorySchema.options
    .filter((category) => category !== 'board_summary' || hasAccess('open_board_area', actor))
    .map((category) => ({
      category,
      isEnabled: isCategoryEnabled(storedPreferences, category),
    }));
}

export async function setPreference(
  { database }: Dependencies,
  { associationId, membershipId }: MemberActor,
  { category, isEnabled }: NotificationPreference,
): Promise<void> {
  if (isSecurityCategory(category) && !isEnabled) {
    throw new ApiError('NOTIFICATION_CATEGORY_REQUIRED', { category });
  }
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('notificationPreferences')
      .values({ associationId, membershipId, category, isEnabled })
      .onConflict((conflict) =>
        conflict.columns(['membershipId', 'category']).doUpdateSet({ isEnabled }),
      )
      .execute();
    await publishChange(transaction, { membershipId, topic: 'notificationPreferences' });
  });
}
