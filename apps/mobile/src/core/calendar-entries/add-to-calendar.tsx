import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhoneCalendarEntry } from '../../device/calendar.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { Button } from '../../ui/buttons/button.tsx';

export function useAddToCalendar(): (entry: PhoneCalendarEntry) => Promise<void> {
  const { t } = useTranslation();
  const { calendar, system } = useDeviceServices();
  return async (entry) => {
    if ((await calendar.openNewEntryDialog(entry)) === 'permission-denied') {
      system.showAlert(t('calendarEntries.add'), t('calendarEntries.permissionDenied'));
    }
  };
}

export function AddToCalendarButton({ entry }: { entry: PhoneCalendarEntry }): ReactNode {
  const { t } = useTranslation();
  const addToCalendar = useAddToCalendar();
  return (
    <Button
      variant="secondary"
      icon={CalendarPlus}
      label={t('calendarEntries.add')}
      onPress={() => addToCalendar(entry)}
    />
  );
}
