import type { ReactNode } from 'react';
import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { SwitchField } from '../../../ui/form/switch-field.tsx';
import { useFollowingEndDate } from '../../../ui/form/use-following-end-date.ts';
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
  const { control } = form;
  const { t } = useTranslation();
  const hasPeriod = useWatch({ control, name: 'hasPeriod' });
  useFollowingEndDate(form, 'period.start.date', 'period.end.date');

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
