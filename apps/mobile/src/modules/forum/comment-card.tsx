import {
  deleteCommentEndpoint,
  removeCommentEndpoint,
  type Comment,
} from '@brf/contract/modules/forum';
import { hasAccess } from '@brf/contract/protocol/access';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useMembership } from '../../api/session-context.ts';
import { useModerationActions } from '../../core/user-blocks/use-moderation-actions.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { translateName } from '../../i18n/translate-name.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ActionMenu, type MenuAction } from '../../ui/buttons/action-menu.tsx';
import { Avatar } from '../../ui/content/avatar.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Card, Column, Row } from '../../ui/layout.tsx';

function CommentMenu({ comment }: { comment: Comment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const deleteComment = useEndpointMutation(deleteCommentEndpoint);
  const removeComment = useEndpointMutation(removeCommentEndpoint);
  const { id: commentId, body } = comment;
  const moderationActions = useModerationActions(
    { contentType: 'comment', contentId: commentId },
    comment,
  );

  const actions: MenuAction[] = [...moderationActions];
  if (comment.authorMembershipId === membership.id) {
    actions.push(
      {
        label: t('common.edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('EditComment', { commentId, body }),
      },
      {
        label: t('common.delete'),
        icon: Trash,
        confirmation: t('forum.deleteCommentQuestion'),
        onPress: () => deleteComment({ commentId }),
      },
    );
  } else if (hasAccess('moderate_content', membership)) {
    actions.push({
      label: t('forum.remove'),
      icon: ShieldX,
      confirmation: t('forum.removeQuestion'),
      onPress: () => removeComment({ commentId }),
    });
  }
  return <ActionMenu title={t('forum.commentOptions')} actions={actions} />;
}

export function CommentCard({ comment }: { comment: Comment }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { status } = comment;
  const isPublished = status === 'published';
  const authorName = translateName(t, comment.authorName);
  return (
    <Card gap="sm">
      <Row gap="md">
        <Avatar name={authorName} />
        <Column isFlexible>
          <Text variant="label">{authorName}</Text>
          <Caption>
            {joinDetails(formatAge(comment.createdAt), comment.editedAt && t('forum.edited'))}
          </Caption>
        </Column>
        {isPublished && <CommentMenu comment={comment} />}
      </Row>
      {isPublished ? (
        <Text selectable>{comment.body}</Text>
      ) : (
        <Text colour="textMuted">
          {t(status === 'unknown' ? 'common.unknownRecord' : `forum.${status}`)}
        </Text>
      )}
    </Card>
  );
}
