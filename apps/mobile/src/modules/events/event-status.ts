import type { AssociationEvent } from '@brf/contract/modules/events';
import type { TFunction } from 'i18next';

export function formatParticipants(
  t: TFunction,
  { participantCount, capacity }: AssociationEvent,
): string {
  return capacity === null
    ? t('events.signedUpCount', { count: participantCount })
    : t('events.takenCount', { participantCount, capacity });
}

export function isEventOpen({ isCancelled, hasEnded }: AssociationEvent): boolean {
  return !isCancelled && !hasEnded;
}
