import { openListingThreadEndpoint } from '@brf/contract/modules/marketplace/threads';
import { useNavigation } from '@react-navigation/native';
import { useEndpointMutation } from '../../../api/mutations.ts';

/** Returns a function that opens the thread between the listing's owner and one neighbour. */
export function useOpenThread(
  listingId: string,
  neighbourMembershipId: string,
): () => Promise<void> {
  const navigation = useNavigation();
  const openThread = useEndpointMutation(openListingThreadEndpoint);
  return async () => {
    const thread = await openThread({ listingId, neighbourMembershipId });
    navigation.navigate('ListingThread', { threadId: thread.id });
  };
}
