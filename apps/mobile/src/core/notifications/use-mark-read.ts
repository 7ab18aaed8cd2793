import { markAllNotificationsReadEndpoint } from '@brf/contract/core/notifications';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useEndpointMutation } from '../../api/mutations.ts';

/**
 * Marks the notifications that open `path` as read while the calling screen is focused, and again
 * whenever `newestItemId` changes. It does nothing until the screen has loaded an item.
 */
export function useMarkRead(path: string, newestItemId: string | undefined): void {
  const isFocused = useIsFocused();
  const markRead = useEffectEvent(useEndpointMutation(markAllNotificationsReadEndpoint));
  useEffect(() => {
    if (isFocused && newestItemId !== undefined) {
      // The screen opens offline too. The notifications then stay unread.
      void Promise.allSettled([markRead({ path })]);
    }
  }, [isFocused, path, newestItemId]);
}
