import {
  isListingEditable,
  removeListingEndpoint,
  setListingClosedEndpoint,
  type Listing,
} from '@brf/contract/modules/marketplace';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useHasAccess, useMembership } from '../../../api/session-context.ts';
import { useModerationActions } from '../../../core/user-blocks/use-moderation-actions.ts';
import { useScreenExit } from '../../../navigation/use-screen-exit.ts';
import { ActionMenu, type MenuAction } from '../../../ui/buttons/action-menu.tsx';

export function ListingMenu({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canModerate = useHasAccess('moderate_content');
  const { closeScreen } = useScreenExit();
  const isOwner = useMembership().id === listing.ownerMembershipId;
  const setClosed = useEndpointMutation(setListingClosedEndpoint);
  const removeListing = useEndpointMutation(removeListingEndpoint);
  const listingId = listing.id;
  const moderationActions = useModerationActions(
    { contentType: 'listing', contentId: listingId },
    { authorMembershipId: listing.ownerMembershipId, authorName: listing.ownerName },
  );

  async function removeAndLeave(): Promise<void> {
    await removeListing({ listingId });
    closeScreen();
  }

  const actions: MenuAction[] = [...moderationActions];
  if (isOwner && isListingEditable(listing)) {
    actions.push({
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditListing', { listingId }),
    });
  }
  if (isOwner && listing.status === 'active') {
    actions.push({
      label: t('marketplace.close'),
      icon: Archive,
      confirmation: t('marketplace.closeQuestion'),
      onPress: () => setClosed({ listingId, isClosed: true }),
    });
  }
  if (isOwner && listing.status === 'closed') {
    actions.push({
      label: t('marketplace.reopen'),
      icon: RotateCcw,
      onPress: () => setClosed({ listingId, isClosed: false }),
    });
  }
  if (canModerate && !isOwner) {
    actions.push({
      label: t('marketplace.remove'),
      icon: ShieldX,
      confirmation: t('marketplace.removeQuestion'),
      onPress: removeAndLeave,
    });
  }
  return <ActionMenu title={t('marketplace.listingOptions')} actions={actions} />;
}
