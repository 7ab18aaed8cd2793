import { MAX_GUEST_DAYS_AHEAD, MAX_GUEST_DURATION_DAYS } from '@brf/contract/modules/locks';
import { addDays } from '@brf/contract/values/dates';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import type { GuestFormValues } from './guest-form-schema.ts';

const HOUR_COUNTS = [1, 2, 4, 8];
const DAY_COUNTS = [1, 3, 7];

export function GuestTimeFields({ control }: { control: Control<GuestFormValues> }): ReactNode {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const [startsNow, date, duration] = useWatch({
    control,
    name: ['startsNow', 'date', 'duration'],
  });
  const startDate = startsNow ? today : date;
  return (
    <>
      <ChoiceField
        control={control}
        name="startsNow"
        label={t('locks.starts')}
        options={[
          { value: true, label: t('locks.now') },
          { value: false, label: t('locks.later') },
        ]}
      />
      {!startsNow && (
        <>
          <DateTimeField
            control={control}
            name="date"
            mode="date"
            label={t('locks.startDate')}
            minDate={today}
            maxDate={addDays(today, MAX_GUEST_DAYS_AHEAD)}
          />
          <DateTimeField control={control} name="time" mode="time" label={t('locks.startTime')} />
        </>
      )}
      <ChoiceField
        control={control}
        name="duration"
        label={t('locks.duration')}
        options={[
          ...HOUR_COUNTS.map((count) => ({ value: count, label: t('locks.hours', { count }) })),
          ...DAY_COUNTS.map((count) => ({ value: count * 24, label: t('locks.days', { count }) })),
          { value: 'untilEnd', label: t('locks.chooseEnd') },
        ]}
      />
      {duration === 'untilEnd' && (
        <>
          <DateTimeField
            control={control}
            name="endDate"
            mode="date"
            label={t('locks.endDate')}
            minDate={startDate}
            maxDate={addDays(startDate, MAX_GUEST_DURATION_DAYS)}
          />
          <DateTimeField control={control} name="endTime" mode="time" label={t('locks.endTime')} />
        </>
      )}
    </>
  );
}
