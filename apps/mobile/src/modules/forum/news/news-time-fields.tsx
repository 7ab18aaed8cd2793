import { useEffect, type ReactNode } from 'react';
import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { SwitchField } from '../../../ui/form/switch-field.tsx';
import type { NewsFormValues } from './news-form-values.ts';

interface TimeFieldProps {
  control: Control<NewsFormValues>;
}

interface LocalTimeFieldsProps extends TimeFieldProps {
  name: 'period.start' | 'period.end' | 'publicationTime';
  dateLabel: string;
  timeLabel: string;
}

function LocalTimeFields({ control, name, dateLabel, timeLabel }: LocalTimeFieldsProps): ReactNode {
  return (
    <>
      <DateTimeField control={control} name={`${name}.date`} label={dateLabel} mode="date" />
      <DateTimeField control={control} name={`${name}.time`} label={timeLabel} mode="time" />
    </>
  );
}

export function PeriodField({ form }: { form: UseFormReturn<NewsFormValues> }): ReactNode {
  const { control, getValues, setValue } = form;
  const { t } = useTranslation();
  const [hasPeriod, startDate] = useWatch({ control, name: ['hasPeriod', 'period.start.date'] });

  // Most periods are one day, so the end date follows a later start date.
  useEffect(() => {
    if (getValues('period.end.date') < startDate) {
      setValue('period.end.date', startDate);
    }
  }, [startDate, getValues, setValue]);

  return (
    <>
      <SwitchField
        control={control}
        name="hasPeriod"
        label={t('forum.period.label')}
        hint={t('forum.period.hint')}
      />
      {hasPeriod && (
        <>
          <LocalTimeFields
            control={control}
            name="period.start"
            dateLabel={t('forum.period.startDate')}
            timeLabel={t('forum.period.startTime')}
          />
          <LocalTimeFields
            control={control}
            name="period.end"
            dateLabel={t('forum.period.endDate')}
            timeLabel={t('forum.period.endTime')}
          />
        </>
      )}
    </>
  );
}

export function PublicationTimeField({ control }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const isScheduled = useWatch({ control, name: 'isScheduled' });
  return (
    <>
      <SwitchField
        control={control}
        name="isScheduled"
        label={t('forum.schedule.label')}
        hint={t('forum.schedule.hint')}
      />
      {isScheduled && (
        <LocalTimeFields
          control={control}
          name="publicationTime"
          dateLabel={t('forum.schedule.date')}
          timeLabel={t('forum.schedule.time')}
        />
      )}
    </>
  );
}
