import { downloadPostFileEndpoint, type Post } from '@brf/contract/modules/forum';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsModuleEnabled } from '../../api/session-context.ts';
import { PhotoGrid } from '../../core/files/photo-grid.tsx';
import { useFileUrl } from '../../core/files/use-file-url.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { translateName } from '../../i18n/translate-name.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Avatar } from '../../ui/content/avatar.tsx';
import { Badge } from '../../ui/content/badge.tsx';
import { IconTile } from '../../ui/content/icon.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { spacing } from '../../ui/theme.ts';
import { useNewsCaption } from './news/use-news-caption.ts';
import { usePostReactions } from './queries.ts';

export function PostByline({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatDayAndTime } = useFormatters();
  const isNews = post.category === 'news';
  const authorName = translateName(t, post.authorName);
  return (
    <Row gap="md">
      {isNews ? <IconTile icon={Megaphone} /> : <Avatar name={authorName} />}
      <Column isFlexible>
        <Text variant="label">{isNews ? t('common.board') : authorName}</Text>
        <Caption>
          {joinDetails(
            post.isPinned && t('forum.pinned'),
            post.scheduledAt === null
              ? formatAge(post.createdAt)
              : t('forum.schedule.scheduled', { time: formatDayAndTime(post.scheduledAt) }),
            post.editedAt && t('forum.edited'),
          )}
        </Caption>
      </Column>
      {post.category !== 'general' && (
        <Badge
          label={t(
            post.isImportant ? 'forum.important' : getLabelKey(`forum.categories.${post.category}`),
          )}
          tone={isNews ? 'warning' : 'primary'}
        />
      )}
    </Row>
  );
}

export function PostText({ post, maxLineCount }: { post: Post; maxLineCount?: number }): ReactNode {
  const { t } = useTranslation();
  const getCaption = useNewsCaption();
  const caption = getCaption(post);
  if (post.status !== 'published') {
    return (
      <Text colour="textMuted">
        {t(post.status === 'unknown' ? 'common.unknownRecord' : `forum.${post.status}`)}
      </Text>
    );
  }
  return (
    <Column gap="xs">
      {post.title !== null && <Text variant="heading">{post.title}</Text>}
      {caption !== '' && (
        <Text variant="captionLabel" colour="primary">
          {caption}
        </Text>
      )}
      <Text numberOfLines={maxLineCount} selectable={maxLineCount === undefined}>
        {post.body}
      </Text>
    </Column>
  );
}

export function PostPhotos({ post }: { post: Post }): ReactNode {
  const getFileUrl = useFileUrl(downloadPostFileEndpoint);
  return (
    <PhotoGrid
      photos={post.photos}
      getUrl={(fileId, variant) => getFileUrl({ postId: post.id, fileId, variant })}
    />
  );
}

export function PostReactionBar({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isForumEnabled = useIsModuleEnabled('forum');
  const { toggleHeart, toggleBookmark } = usePostReactions(post);
  const isPublished = post.status === 'published';
  if (!isForumEnabled) {
    return null;
  }
  return (
    <Row style={{ margin: -spacing.md, marginTop: -spacing.sm }}>
      {isPublished && (
        <IconButton
          icon={Heart}
          label={t(post.isHearted ? 'forum.removeHeart' : 'forum.heart')}
          count={post.heartCount}
          colour={post.isHearted ? 'danger' : 'textMuted'}
          isFilled={post.isHearted}
          onPress={toggleHeart}
        />
      )}
      <IconButton
        icon={MessageCircle}
        label={t('forum.comments')}
        count={post.commentCount}
        onPress={() => navigation.navigate('Post', { postId: post.id })}
      />
      <Column isFlexible />
      {(isPublished || post.isBookmarked) && (
        <IconButton
          icon={Bookmark}
          label={t(post.isBookmarked ? 'forum.removeBookmark' : 'forum.bookmark')}
          colour={post.isBookmarked ? 'primary' : 'textMuted'}
          isFilled={post.isBookmarked}
          onPress={toggleBookmark}
        />
      )}
    </Row>
  );
}
