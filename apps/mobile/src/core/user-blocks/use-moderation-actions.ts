import { blockUserEndpoint } from '@brf/contract/core/user-blocks';
import type { ContentReference } from '@brf/contract/workflows/moderation';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useMembership } from '../../api/session-context.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import type { MenuAction } from '../../ui/buttons/action-menu.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';

interface Author {
  authorMembershipId: string;
  authorName: string;
}

/** Returns the Report and Block actions for a neighbour's content, and none for the member's own. */
export function useModerationActions(
  content: ContentReference,
  { authorMembershipId, authorName: name }: Author,
): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const membership = useMembership();
  const { showSuccess } = useFeedback();
  const blockUser = useEndpointMutation(blockUserEndpoint);

  async function blockAuthor(): Promise<void> {
    await blockUser({ membershipId: authorMembershipId });
    showSuccess(t('userBlocks.blocked', { name }));
    // Any other content is the subject of the current screen, which the block hides.
    if (content.contentType !== 'comment') {
      closeScreen();
    }
  }

  if (authorMembershipId === membership.id) {
    return [];
  }
  return [
    {
      label: t('userBlocks.report'),
      icon: Flag,
      onPress: () => navigation.navigate('ReportContent', content),
    },
    {
      label: t('userBlocks.block', { name }),
      icon: Ban,
      confirmation: t('userBlocks.question', { name }),
      onPress: blockAuthor,
    },
  ];
}
