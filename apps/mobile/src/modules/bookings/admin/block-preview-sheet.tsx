import type { PreviewedBooking } from '@brf/contract/modules/bookings/admin';
import { formatAmount } from '@brf/contract/values/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n/join-details.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { Text } from '../../../ui/content/text.tsx';
import { FirstAttemptNotice } from '../../../ui/form/first-attempt-notice.tsx';
import type { FirstAttempt } from '../../../ui/form/use-new-record.ts';
import { SwitchRow } from '../../../ui/inputs/switch-row.tsx';
import { Column } from '../../../ui/layout.tsx';
import { ListGroup } from '../../../ui/lists/list-row.tsx';
import { Sheet } from '../../../ui/screens/sheet.tsx';
import { useBookingFormatters } from '../use-booking-formatters.ts';
import { HouseholdContacts } from './affected-bookings.tsx';

interface PreviewRowProps {
  booking: PreviewedBooking;
  isIncluded: boolean;
  onChange: (isIncluded: boolean) => void;
}

function PreviewRow({ booking, isIncluded, onChange }: PreviewRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useBookingFormatters();
  const { apartmentNumber, chargedNightCount, repayableOre, priceOre } = booking;
  const effectText = joinDetails(
    chargedNightCount > 0
      ? t('bookings.admin.chargedNights', { count: chargedNightCount })
      : t('bookings.admin.willBeCancelled'),
    priceOre > 0 && t('bookings.admin.repayable', { amount: formatAmount(repayableOre) }),
  );
  return (
    <Column gap="xs">
      <ListGroup>
        <SwitchRow
          title={t('common.apartment', { apartmentNumber })}
          subtitle={`${formatRange(booking)}\n${isIncluded ? effectText : t('bookings.admin.excluded')}`}
          value={isIncluded}
          onChange={onChange}
        />
      </ListGroup>
      {isIncluded && <HouseholdContacts booking={booking} />}
    </Column>
  );
}

export interface BookingSelection {
  confirmedBookingIds: string[];
  excludedBookingIds: string[];
}

interface BlockPreviewSheetProps {
  bookings: PreviewedBooking[];
  firstAttempt: FirstAttempt | undefined;
  onConfirm: (selection: BookingSelection) => Promise<void>;
  onClose: () => void;
}

export function BlockPreviewSheet({
  bookings,
  firstAttempt,
  onConfirm,
  onClose,
}: BlockPreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const [excludedBookingIds, setExcludedBookingIds] = useState<string[]>([]);
  const confirmedBookingIds = bookings
    .map(({ id }) => id)
    .filter((id) => !excludedBookingIds.includes(id));

  function setIncluded(bookingId: string, isIncluded: boolean): void {
    const otherIds = excludedBookingIds.filter((id) => id !== bookingId);
    setExcludedBookingIds(isIncluded ? otherIds : [...otherIds, bookingId]);
  }

  return (
    <Sheet title={t('bookings.admin.block')} onClose={onClose}>
      <Text>{t('bookings.admin.affected', { count: bookings.length })}</Text>
      {bookings.map((booking) => (
        <PreviewRow
          key={booking.id}
          booking={booking}
          isIncluded={confirmedBookingIds.includes(booking.id)}
          onChange={(isIncluded) => setIncluded(booking.id, isIncluded)}
        />
      ))}
      {firstAttempt && <FirstAttemptNotice {...firstAttempt} />}
      <Button
        variant={confirmedBookingIds.length > 0 ? 'danger' : 'primary'}
        label={t(firstAttempt ? 'firstAttempt.replace' : 'bookings.admin.confirmBlock')}
        onPress={() => onConfirm({ confirmedBookingIds, excludedBookingIds })}
        requiresConnection
      />
    </Sheet>
  );
}
