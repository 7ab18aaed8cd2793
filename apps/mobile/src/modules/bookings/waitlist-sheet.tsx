import { setWaitlistEntryEndpoint, type Slot } from '@brf/contract/modules/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { Sheet } from '../../ui/screens/sheet.tsx';
import { useBookingFormatters } from './use-booking-formatters.ts';

interface WaitlistSheetProps {
  resourceId: string;
  slot: Slot;
  onClose: () => void;
}

export function WaitlistSheet({ resourceId, slot, onClose }: WaitlistSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useBookingFormatters();
  const setWaitlistEntry = useEndpointMutation(setWaitlistEntryEndpoint);
  const { startsAt, endsAt, isWaitlisted } = slot;

  async function toggleEntry(): Promise<void> {
    await setWaitlistEntry({ resourceId, startsAt, endsAt, isWaitlisted: !isWaitlisted });
    onClose();
  }

  return (
    <Sheet title={formatRange(slot)} onClose={onClose}>
      <Text colour="textMuted">{t('bookings.waitlistHint')}</Text>
      <Button
        label={t(isWaitlisted ? 'bookings.leaveWaitlist' : 'bookings.joinWaitlist')}
        onPress={toggleEntry}
        requiresConnection
      />
    </Sheet>
  );
}
