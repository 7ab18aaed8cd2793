import {
  createCommentEndpoint,
  downloadPostFileEndpoint,
  getPostEndpoint,
  listCommentsEndpoint,
  MAX_COMMENT_LENGTH,
  postLink,
  updateCommentEndpoint,
  type Post,
} from '@brf/contract/modules/forum';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery, useRecordQuery } from '../../api/queries.ts';
import { useHasAccess, useIsModuleEnabled } from '../../api/session-context.ts';
import {
  PostingSuspendedNotice,
  useIsPostingSuspended,
} from '../../core/accounts/posting-suspension.tsx';
import { useOpenAttachment } from '../../core/files/use-open-file.ts';
import { useMarkRead } from '../../core/notifications/use-mark-read.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Text } from '../../ui/content/text.tsx';
import type { MessageComposerProps } from '../../ui/inputs/message-composer.tsx';
import { Card } from '../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen, ScreenLoader } from '../../ui/screens/scroll-screen.tsx';
import { ThreadScreen } from '../../ui/screens/thread-screen.tsx';
import { CommentCard } from './comment-card.tsx';
import { NewsActions } from './news/news-actions.tsx';
import { PostMenu } from './post-menu.tsx';
import { PostByline, PostPhotos, PostReactionBar, PostText } from './post-parts.tsx';

function PostDetail({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();

  const canManage = useHasAccess('manage_content');
  const openFile = useOpenAttachment(downloadPostFileEndpoint);
  return (
    <>
      <ScreenHeader
        title={t(post.category === 'news' ? 'forum.categories.news' : 'forum.post')}
        action={<PostMenu post={post} />}
      />
      <Card>
        <PostByline post={post} />
        <PostText post={post} />
        <PostPhotos post={post} />
        <PostReactionBar post={post} />
      </Card>
      {post.attachments.length > 0 && (
        <ListGroup>
          {post.attachments.map((attachment) => (
            <ListRow
              key={attachment.id}
              icon={FileText}
              title={attachment.name}
              onPress={() =>
                openFile({ postId: post.id, fileId: attachment.id, variant: 'full' }, attachment)
              }
            />
          ))}
        </ListGroup>
      )}
      {canManage && post.category === 'news' && post.status === 'published' && (
        <NewsActions news={post} />
      )}
    </>
  );
}

export function PostScreen(): ReactNode {
  const { t } = useTranslation();
  const { postId } = useRouteParams<'Post'>();
  const isForumEnabled = useIsModuleEnabled('forum');
  const postQuery = useRecordQuery(getPostEndpoint, { postId }, postId);
  const commentsQuery = usePagedQuery(
    listCommentsEndpoint,
    { postId },
    { enabled: isForumEnabled },
  );
  const createComment = useEndpointMutation(createCommentEndpoint);
  const updateComment = useEndpointMutation(updateCommentEndpoint);
  const isSuspended = useIsPostingSuspended();
  useMarkRead(postLink.buildPath({ postId }), commentsQuery.data?.[0]?.id ?? postQuery.data?.id);
  const composer: MessageComposerProps = {
    label: t('forum.writeComment'),
    maxLength: MAX_COMMENT_LENGTH,
    onSend: (message) => createComment({ postId, ...message }),
    onEdit: ({ id, body }) => updateComment({ commentId: id, body }),
  };

  if (!isForumEnabled) {
    return <QueryScreen query={postQuery}>{(post) => <PostDetail post={post} />}</QueryScreen>;
  }
  return (
    <ScreenLoader query={postQuery}>
      {(post) => (
        <ThreadScreen
          key={postId}
          query={commentsQuery}
          header={
            <>
              <PostDetail post={post} />
              <Text variant="heading">{t('forum.comments')}</Text>
              {isSuspended && <PostingSuspendedNotice />}
            </>
          }
          renderItem={(comment) => <CommentCard comment={comment} />}
          emptyMessage={t('forum.noComments')}
          composer={post.status === 'published' && !isSuspended ? composer : undefined}
        />
      )}
    </ScreenLoader>
  );
}
