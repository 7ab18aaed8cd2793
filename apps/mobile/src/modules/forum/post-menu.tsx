import {
  deleteNewsEndpoint,
  deletePostEndpoint,
  removePostEndpoint,
  type Post,
} from '@brf/contract/modules/forum';
import { hasAccess } from '@brf/contract/protocol/access';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useHasAccess, useMembership } from '../../api/session-context.ts';
import { useModerationActions } from '../../core/user-blocks/use-moderation-actions.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { ActionMenu, type MenuAction } from '../../ui/buttons/action-menu.tsx';

export function PostMenu({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const membership = useMembership();
  const canManage = useHasAccess('manage_content');
  const isNews = post.category === 'news';
  const deletePost = useEndpointMutation(isNews ? deleteNewsEndpoint : deletePostEndpoint);
  const removePost = useEndpointMutation(removePostEndpoint);
  const postId = post.id;
  const isOwner = isNews ? canManage : post.authorMembershipId === membership.id;
  const isPublished = post.status === 'published';
  const moderationActions = useModerationActions({ contentType: 'post', contentId: postId }, post);

  async function deleteAndLeave(): Promise<void> {
    await deletePost({ postId });
    closeScreen();
  }

  const actions: MenuAction[] = [];
  if (isOwner && isPublished) {
    actions.push({
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate(isNews ? 'EditNews' : 'EditPost', { postId }),
    });
  }
  if (isOwner) {
    actions.push({
      label: t('common.delete'),
      icon: Trash,
      confirmation: t('forum.deletePostQuestion'),
      onPress: deleteAndLeave,
    });
  }
  if (!isNews && isPublished) {
    actions.push(...moderationActions);
  }
  if (hasAccess('moderate_content', membership) && !isOwner && isPublished) {
    actions.push({
      label: t('forum.remove'),
      icon: ShieldX,
      confirmation: t('forum.removeQuestion'),
      onPress: () => removePost({ postId }),
    });
  }
  return <ActionMenu title={t('forum.postOptions')} actions={actions} />;
}
