import {
  setWaitlistEntryEndpoint,
  type Slot,
  type TimeRange,
} from '@brf/contract/modules/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { Sheet } from '../../ui/screens/sheet.tsx';
import { useBookingFormatters } from './use-booking-formatters.ts';

interface WaitlistSheetProps {
  /** The same hours in each room that is taken. */
  slots: Slot[];
  range: TimeRange;
  onClose: () => void;
}

export function WaitlistSheet({ slots, range, onClose }: WaitlistSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useBookingFormatters();
  const setWaitlistEntry = useEndpointMutation(setWaitlistEntryEndpoint);
  const isWaitlisted = slots.some((slot) => slot.isWaitlisted);

  async function toggleEntry(): Promise<void> {
    for (const { resourceId, startsAt, endsAt } of slots) {
      await setWaitlistEntry({ resourceId, startsAt, endsAt, isWaitlisted: !isWaitlisted });
    }
    onClose();
  }

  return (
    <Sheet title={formatRange(range)} onClose={onClose}>
      <Text colour="textMuted">{t('bookings.waitlistHint')}</Text>
      <Button
        label={t(isWaitlisted ? 'bookings.leaveWaitlist' : 'bookings.joinWaitlist')}
        onPress={toggleEntry}
        requiresConnection
      />
    </Sheet>
  );
}
