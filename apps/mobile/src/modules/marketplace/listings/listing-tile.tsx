import {
  downloadListingPhotoEndpoint,
  type ListingSummary,
} from '@brf/contract/modules/marketplace';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AuthorisedImage } from '../../../core/files/authorised-image.tsx';
import { useFileUrl } from '../../../core/files/use-file-url.ts';
import { Touchable } from '../../../ui/buttons/touchable.tsx';
import { Icon } from '../../../ui/content/icon.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Column } from '../../../ui/layout.tsx';
import { radii, spacing, useColours } from '../../../ui/theme.ts';
import { ListingBadge } from './listing-badge.tsx';
import { listingTypeIcons } from './listing-templates.ts';
import { useListingTerms } from './use-listing-terms.ts';

export function ListingTile({ listing }: { listing: ListingSummary }): ReactNode {
  const navigation = useNavigation();
  const colours = useColours();
  const getFileUrl = useFileUrl(downloadListingPhotoEndpoint);
  const terms = useListingTerms(listing);
  const listingId = listing.id;
  const [photo] = listing.photos;
  return (
    <Touchable
      onPress={() => navigation.navigate('Listing', { listingId })}
      style={{ gap: spacing.sm }}
    >
      <View style={[styles.picture, { backgroundColor: colours.primaryMuted }]}>
        {photo === undefined ? (
          <Icon icon={listingTypeIcons[listing.type]} colour="primary" size={40} />
        ) : (
          <AuthorisedImage
            uri={getFileUrl({ listingId, fileId: photo.id, variant: 'thumbnail' })}
            style={StyleSheet.absoluteFill}
          />
        )}
        {listing.status !== 'active' && (
          <View style={styles.badge}>
            <ListingBadge listing={listing} />
          </View>
        )}
      </View>
      <Column>
        <Text variant="label" numberOfLines={2}>
          {listing.title}
        </Text>
        <Caption>{terms}</Caption>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
  },
});
