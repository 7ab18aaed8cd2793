import {
  getPostEndpoint,
  listNewsEndpoint,
  listPostsEndpoint,
  setBookmarkEndpoint,
  setHeartEndpoint,
  type Post,
} from '@brf/contract/modules/forum';
import type { Page } from '@brf/contract/protocol/pagination';
import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useApiClient } from '../../api/api-context.tsx';
import { useChangeListener } from '../../api/live-updates.ts';
import { useEndpointMutation } from '../../api/mutations.ts';
import { getQueryKey, refetchQueries } from '../../api/queries.ts';

type PostPages = InfiniteData<Page<Post>>;

const listQueryKeys = [getQueryKey(listPostsEndpoint), getQueryKey(listNewsEndpoint)];

/** Changes one post in every cached list and detail. Other posts keep their identity and do not re-render. */
function updateCachedPost(queryClient: QueryClient, postId: string, changes: Partial<Post>): void {
  const applyChanges = (post: Post): Post => (post.id === postId ? { ...post, ...changes } : post);
  queryClient.setQueryData<Post>(
    getQueryKey(getPostEndpoint, { postId }),
    (post) => post && applyChanges(post),
  );
  for (const queryKey of listQueryKeys) {
    queryClient.setQueriesData<PostPages>(
      { queryKey },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map(({ items, nextCursor }) => ({
            items: items.map(applyChanges),
            nextCursor,
          })),
        },
    );
  }
}

function isPostInActiveQuery(queryClient: QueryClient, postId: string): boolean {
  const detailQueries = queryClient.getQueriesData({
    queryKey: getQueryKey(getPostEndpoint, { postId }),
    type: 'active',
  });
  const listedPosts = listQueryKeys
    .flatMap((queryKey) => queryClient.getQueriesData<PostPages>({ queryKey, type: 'active' }))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items);
  return detailQueries.length > 0 || listedPosts.some(({ id }) => id === postId);
}

/** Refetches only the post whose hearts or comments have changed, and not the feed. */
export function useLivePostUpdates(): void {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  useChangeListener(({ topic, id: postId }) => {
    if (topic === 'post' && postId !== undefined && isPostInActiveQuery(queryClient, postId)) {
      apiClient
        .callEndpoint(getPostEndpoint, { postId })
        .then(({ heartCount, commentCount, isHearted, isBookmarked }) =>
          updateCachedPost(queryClient, postId, {
            heartCount,
            commentCount,
            isHearted,
            isBookmarked,
          }),
        )
        // The post was deleted or the connection was lost. Both cause a refetch of the feed.
        .catch(() => {});
    }
  });
}

interface PostReactions {
  toggleHeart: () => Promise<void>;
  toggleBookmark: () => Promise<void>;
}

/** Reactions show at once and are rolled back if the request fails. */
export function usePostReactions({
  id: postId,
  isHearted,
  heartCount,
  isBookmarked,
}: Post): PostReactions {
  const queryClient = useQueryClient();
  const setHeart = useEndpointMutation(setHeartEndpoint);
  const setBookmark = useEndpointMutation(setBookmarkEndpoint);

  async function updateOptimistically(
    previous: Partial<Post>,
    next: Partial<Post>,
    request: Promise<void>,
  ): Promise<void> {
    updateCachedPost(queryClient, postId, next);
    try {
      await request;
    } catch (error) {
      updateCachedPost(queryClient, postId, previous);
      throw error;
    }
  }

  return {
    toggleHeart: () =>
      updateOptimistically(
        { isHearted, heartCount },
        { isHearted: !isHearted, heartCount: heartCount + (isHearted ? -1 : 1) },
        setHeart({ postId, isHearted: !isHearted }),
      ),
    async toggleBookmark() {
      await updateOptimistically(
        { isBookmarked },
        { isBookmarked: !isBookmarked },
        setBookmark({ postId, isBookmarked: !isBookmarked }),
      );
      await refetchQueries(queryClient, {
        queryKey: getQueryKey(listPostsEndpoint, { filter: 'bookmarked' }),
      });
    },
  };
}
