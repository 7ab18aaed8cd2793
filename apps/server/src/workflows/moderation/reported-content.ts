import { ApiError, hasErrorCode } from '@brf/contract/errors';
import type { ContentReference } from '@brf/contract/workflows/moderation';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { assertModuleEnabled, type MemberActor } from '../../infrastructure/http/actor.ts';
import { getComment, removeComment } from '../../modules/forum/comments.ts';
import { assertPublished, removePost } from '../../modules/forum/posts.ts';
import { getPost } from '../../modules/forum/read-posts.ts';
import { removeListing } from '../../modules/marketplace/listings/listings.ts';
import { getListing } from '../../modules/marketplace/listings/read-listings.ts';
import {
  getListingMessage,
  removeListingMessage,
} from '../../modules/marketplace/threads/messages.ts';

interface Content {
  authorMembershipId: string;
  body: string;
}

const removeFunctions = {
  post: removePost,
  comment: removeComment,
  listing: removeListing,
  message: removeListingMessage,
};

/** Reads the content with the actor's own access. News is the board's and cannot be reported to it. */
export async function getReportableContent(
  database: Database,
  actor: MemberActor,
  { contentType, contentId }: ContentReference,
): Promise<Content> {
  switch (contentType) {
    case 'post': {
      const post = await getPost(database, actor, contentId);
      if (post.category === 'news') {
        throw new ApiError('NOT_FOUND', { contentId });
      }
      assertPublished(post);
      return post;
    }
    case 'comment': {
      assertModuleEnabled(actor, 'forum');
      const comment = await getComment(database, actor, contentId);
      assertPublished(comment);
      return comment;
    }
    case 'listing': {
      assertModuleEnabled(actor, 'marketplace');
      const listing = await getListing(database, actor, contentId);
      return {
        authorMembershipId: listing.ownerMembershipId,
        body: `${listing.title}\n${listing.description}`.trim(),
      };
    }
    case 'message':
      assertModuleEnabled(actor, 'marketplace');
      return getListingMessage(database, actor, contentId);
  }
}

/** Does nothing if the author has already deleted the content. */
export async function removeContent(
  dependencies: Dependencies,
  actor: MemberActor,
  { contentType, contentId }: ContentReference,
): Promise<void> {
  try {
    await removeFunctions[contentType](dependencies, actor, contentId);
  } catch (error) {
    if (!hasErrorCode(error, 'NOT_FOUND')) {
      throw error;
    }
  }
}
