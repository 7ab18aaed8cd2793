import { switchMembershipEndpoint } from '@brf/contract/core/accounts';
import { markNotificationReadEndpoint, type PushTarget } from '@brf/contract/core/notifications';
import { APP_URL_PREFIX } from '@brf/contract/protocol/links';
import { useEffect, useEffectEvent, useState } from 'react';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useSession } from '../../api/session-context.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import type { LinkQueue } from '../../navigation/link-queue.ts';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';

export interface TappedPush {
  /** Null unless a tapped push is waiting to be opened. */
  target: PushTarget | null;
  clearTarget: () => void;
}

/** Call it above the query cache, so that the target outlives a change of membership. */
export function useTappedPush(): TappedPush {
  const { push } = useDeviceServices();
  const [target, setTarget] = useState<PushTarget | null>(null);
  useEffect(() => push.subscribeToTaps(setTarget), [push]);
  return { target, clearTarget: () => setTarget(null) };
}

/** Switches to the membership that the push concerns, then opens its screen. */
export function useOpenTappedPush({ target, clearTarget }: TappedPush, linkQueue: LinkQueue): void {
  const { showError } = useFeedback();
  const currentMembershipId = useSession().membership?.id;
  const switchMembership = useEndpointMutation(switchMembershipEndpoint);
  const markRead = useEndpointMutation(markNotificationReadEndpoint);

  const openTarget = useEffectEvent(({ notificationId, path }: PushTarget) => {
    clearTarget();
    linkQueue.pushUrl(`${APP_URL_PREFIX}${path}`);
    // The screen opens offline too. The notification then stays unread.
    void Promise.allSettled([markRead({ notificationId })]);
  });
  const switchToTarget = useEffectEvent(({ membershipId }: PushTarget) => {
    switchMembership({ membershipId }).catch((error: unknown) => {
      clearTarget();
      showError(error);
    });
  });

  useEffect(() => {
    if (target === null) {
      return;
    }
    if (target.membershipId === currentMembershipId) {
      openTarget(target);
    } else {
      switchToTarget(target);
    }
  }, [target, currentMembershipId]);
}
