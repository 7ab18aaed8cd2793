import {
  getMinuteRange,
  MAX_PERIOD_COUNT,
  MINUTES_PER_DAY,
} from '@brf/contract/modules/bookings/schedules';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { get, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/buttons/button.tsx';
import { IconButton } from '../../../ui/buttons/icon-button.tsx';
import { Text } from '../../../ui/content/text.tsx';
import { ErrorText } from '../../../ui/feedback/error-text.tsx';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { IntegerField } from '../../../ui/form/number-fields.tsx';
import { WeekdaysField } from '../../../ui/form/weekdays-field.tsx';
import { Card, Column, Row } from '../../../ui/layout.tsx';
import type { ResourceFormControl } from './resource-form-schema.ts';

const scheduleTypes = ['equalSlots', 'fixedPeriods', 'nights'] as const;

function PeriodsField({
  control,
  type,
}: {
  control: ResourceFormControl;
  type: 'equalSlots' | 'fixedPeriods';
}): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'schedule.periods' });
  const periods = useWatch({ control, name: 'schedule.periods' });
  const { errors } = useFormState({ control });
  const hasOverlap = Boolean(
    get(errors, 'schedule.periods.root') ?? get(errors, 'schedule.periods.message'),
  );
  return (
    <>
      {fields.map(({ id }, index) => {
        const title = t(`bookings.admin.periodTitles.${type}`, { number: index + 1 });
        const period = periods[index];
        const endsNextDay =
          period !== undefined && getMinuteRange(period).endMinute > MINUTES_PER_DAY;
        return (
          <Card key={id}>
            <Row style={{ justifyContent: 'space-between' }}>
              <Text variant="heading">{title}</Text>
              {fields.length > 1 && (
                <IconButton
                  icon={Trash}
                  label={t('bookings.admin.removePeriod', { title })}
                  onPress={() => remove(index)}
                />
              )}
            </Row>
            <DateTimeField
              control={control}
              name={`schedule.periods.${index}.openFrom`}
              mode="time"
              label={t('bookings.admin.from')}
            />
            <DateTimeField
              control={control}
              name={`schedule.periods.${index}.openTo`}
              mode="time"
              label={t('bookings.admin.to')}
              hint={endsNextDay ? t('bookings.admin.endsNextDay') : undefined}
            />
            <WeekdaysField
              control={control}
              name={`schedule.periods.${index}.weekdays`}
              label={t('bookings.admin.weekdays')}
            />
          </Card>
        );
      })}
      {hasOverlap && <ErrorText message={t('bookings.admin.periodsOverlap')} />}
      {fields.length < MAX_PERIOD_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('bookings.admin.addPeriod')}
          onPress={() => append({ weekdays: [6, 7], openFrom: '10:00', openTo: '18:00' })}
        />
      )}
    </>
  );
}

export function ScheduleFields({ control }: { control: ResourceFormControl }): ReactNode {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'schedule.type' });
  return (
    <Column gap="lg">
      <ChoiceField
        control={control}
        name="schedule.type"
        label={t('bookings.admin.scheduleType')}
        options={scheduleTypes.map((value) => ({
          value,
          label: t(`bookings.admin.scheduleTypes.${value}`),
        }))}
      />
      {type === 'equalSlots' && (
        <IntegerField
          control={control}
          name="schedule.slotMinutes"
          label={t('bookings.admin.slotMinutes')}
          hint={t('bookings.admin.slotMinutesHint')}
        />
      )}
      {type === 'nights' ? (
        <>
          <DateTimeField
            control={control}
            name="schedule.checkIn"
            mode="time"
            label={t('bookings.admin.checkIn')}
          />
          <DateTimeField
            control={control}
            name="schedule.checkOut"
            mode="time"
            label={t('bookings.admin.checkOut')}
            hint={t('bookings.admin.checkOutHint')}
          />
          <IntegerField
            control={control}
            name="schedule.maxNightCount"
            label={t('bookings.admin.maxNightCount')}
          />
        </>
      ) : (
        <PeriodsField control={control} type={type} />
      )}
    </Column>
  );
}
