import {
  createCommentEndpoint,
  createNewsEndpoint,
  createPostEndpoint,
  deleteCommentEndpoint,
  deleteNewsEndpoint,
  deletePostEndpoint,
  downloadPostFileEndpoint,
  getPostEndpoint,
  listCommentsEndpoint,
  listNewsEndpoint,
  listPostsEndpoint,
  removeCommentEndpoint,
  removePostEndpoint,
  setBookmarkEndpoint,
  setHeartEndpoint,
  updateCommentEndpoint,
  updateNewsEndpoint,
  updatePostEndpoint,
} from '@brf/contract/modules/forum';
import {
  downloadPosterEndpoint,
  getNewsDetailsEndpoint,
  previewAudienceEndpoint,
} from '@brf/contract/modules/forum/news-delivery';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';
import {
  createComment,
  deleteComment,
  listComments,
  removeComment,
  updateComment,
} from './comments.ts';
import { previewAudience } from './news/audience.ts';
import { createNews, deleteNews, updateNews } from './news/edit-news.ts';
import { getNewsDetails, renderPoster } from './news/read-news.ts';
import { createPost, deletePost, removePost, updatePost } from './posts.ts';
import { setBookmark, setHeart } from './reactions.ts';
import { downloadPostFile, getPost, listPosts } from './read-posts.ts';

export function registerForumRoutes(router: Router, dependencies: Dependencies): void {
  router.registerRoute(listPostsEndpoint, ({ actor, input }) =>
    listPosts(dependencies, actor, input),
  );
  router.registerRoute(getPostEndpoint, ({ actor, input }) =>
    getPost(dependencies.database, actor, input.postId),
  );
  router.registerStoredFileRoute(downloadPostFileEndpoint, ({ actor, input }) =>
    downloadPostFile(dependencies, actor, input),
  );
  router.registerRoute(createPostEndpoint, ({ actor, input }) =>
    createPost(dependencies, actor, input),
  );
  router.registerRoute(updatePostEndpoint, ({ actor, input }) =>
    updatePost(dependencies, actor, input),
  );
  router.registerRoute(deletePostEndpoint, ({ actor, input }) =>
    deletePost(dependencies, actor, input.postId),
  );
  router.registerRoute(removePostEndpoint, ({ actor, input }) =>
    removePost(dependencies, actor, input.postId),
  );
  router.registerRoute(setHeartEndpoint, ({ actor, input }) =>
    setHeart(dependencies, actor, input),
  );
  router.registerRoute(setBookmarkEndpoint, ({ actor, input }) =>
    setBookmark(dependencies, actor, input),
  );

  router.registerRoute(listNewsEndpoint, ({ actor, input }) =>
    listPosts(dependencies, actor, { filter: 'news', cursor: input.cursor }),
  );
  router.registerRoute(createNewsEndpoint, ({ actor, input }) =>
    createNews(dependencies, actor, input),
  );
  router.registerRoute(updateNewsEndpoint, ({ actor, input }) =>
    updateNews(dependencies, actor, input),
  );
  router.registerRoute(deleteNewsEndpoint, ({ actor, input }) =>
    deleteNews(dependencies, actor, input.postId),
  );

  router.registerDownloadRoute(downloadPosterEndpoint, ({ actor, input }) =>
    renderPoster(dependencies, actor, input.postId),
  );
  router.registerRoute(getNewsDetailsEndpoint, ({ actor, input }) =>
    getNewsDetails(dependencies, actor, input.postId),
  );
  router.registerRoute(previewAudienceEndpoint, ({ actor, input }) =>
    previewAudience(dependencies, actor, input),
  );

  router.registerRoute(listCommentsEndpoint, ({ actor, input }) =>
    listComments(dependencies, actor, input),
  );
  router.registerRoute(createCommentEndpoint, ({ actor, input }) =>
    createComment(dependencies, actor, input),
  );
  router.registerRoute(updateCommentEndpoint, ({ actor, input }) =>
    updateComment(dependencies, actor, input),
  );
  router.registerRoute(deleteCommentEndpoint, ({ actor, input }) =>
    deleteComment(dependencies, actor, input.commentId),
  );
  router.registerRoute(removeCommentEndpoint, ({ actor, input }) =>
    removeComment(dependencies, actor, input.commentId),
  );
}
