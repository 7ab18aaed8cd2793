import { ApiError } from '@brf/contract/errors';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

/** Guards every use case that publishes or edits a post, comment, listing or message. */
export function assertPostingAllowed({ isPostingSuspended, membershipId }: MemberActor): void {
  if (isPostingSuspended) {
    throw new ApiError('POSTING_SUSPENDED', { membershipId });
  }
}
