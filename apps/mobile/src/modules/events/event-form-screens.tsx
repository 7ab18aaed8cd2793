import {
  createEventEndpoint,
  eventFieldsSchema,
  getEventEndpoint,
  updateEventEndpoint,
  type AssociationEvent,
  type EventFields,
} from '@brf/contract/modules/events';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { addDays } from '@brf/contract/values/dates';
import { createIssueParams } from '@brf/contract/values/issue-causes';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import type { Formatters } from '../../i18n/formatters.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField, OptionalDateField } from '../../ui/form/date-time-field.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  createDecimalFieldSchema,
  formatDecimal,
  IntegerField,
} from '../../ui/form/number-fields.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord, type FirstAttempt } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const formSchema = eventFieldsSchema
  .extend({ capacity: createDecimalFieldSchema(eventFieldsSchema.shape.capacity) })
  .refine(
    ({ startDate, startTime, endDate, endTime }) =>
      startDate + startTime < (endDate ?? startDate) + endTime,
    { path: ['endTime'], params: createIssueParams('endsTooEarly') },
  );
type FormValues = z.input<typeof formSchema>;

const storedEventSchema = z.object({ title: z.string(), startsAt: z.string() });

interface EventFormProps {
  defaultValues: FormValues;
  /** Describes who is notified of the save. */
  hint: string;
  firstAttempt?: FirstAttempt;
  onSave: (fields: EventFields) => Promise<unknown>;
}

function EventForm({ defaultValues, hint, firstAttempt, onSave }: EventFormProps): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const form = useZodForm(formSchema, defaultValues);
  const { control } = form;
  const [hasSignUp, startDate] = useWatch({ control, name: ['hasSignUp', 'startDate'] });
  const hasCapacityError = useFormState({ control }).errors.capacity !== undefined;

  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={t('common.save')}
      onSubmit={(fields) => closeAfterSave(onSave(fields))}
    >
      <TextField control={control} name="title" label={t('events.name')} />
      <DateTimeField control={control} name="startDate" mode="date" label={t('events.date')} />
      <DateTimeField control={control} name="startTime" mode="time" label={t('events.startTime')} />
      <DateTimeField control={control} name="endTime" mode="time" label={t('events.endTime')} />
      <OptionalDateField
        control={control}
        name="endDate"
        switchLabel={t('events.lastsSeveralDays')}
        label={t('events.endDate')}
        initialDate={addDays(startDate, 1)}
      />
      <TextField control={control} name="location" label={t('events.location')} />
      <TextField control={control} name="description" label={t('events.description')} multiline />
      <SwitchField
        control={control}
        name="hasSignUp"
        label={t('events.signUpTitle')}
        hint={t('events.signUpHint')}
      />
      {(hasSignUp || hasCapacityError) && (
        <IntegerField
          control={control}
          name="capacity"
          label={t('events.capacity')}
          hint={t('events.capacityHint')}
        />
      )}
      <ChoiceField
        control={control}
        name="reminderHours"
        label={t('events.reminder')}
        hint={t(hasSignUp ? 'events.signUpReminderHint' : 'events.reminderHint')}
        options={[
          { value: null, label: t('events.reminders.none') },
          { value: 2, label: t('events.reminders.twoHours') },
          { value: 24, label: t('events.reminders.day') },
          { value: 7 * 24, label: t('events.reminders.week') },
        ]}
      />
      <Notice message={hint} />
    </FormScreen>
  );
}

export function NewEventScreen(): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDayAndTime } = useFormatters();
  const createEvent = useEndpointMutation(createEventEndpoint);
  const updateEvent = useEndpointMutation(updateEventEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<EventFields>({
    createRecord: (fields, id) => createEvent({ ...fields, id }),
    editRecord: (fields, eventId) => updateEvent({ ...fields, eventId, version: FIRST_VERSION }),
    describeRecord(storedFields) {
      const { title, startsAt } = storedEventSchema.parse(storedFields);
      return joinDetails(title, formatDayAndTime(startsAt));
    },
  });
  const defaultValues: FormValues = {
    title: '',
    description: '',
    location: '',
    startDate: addDays(getToday(), 7),
    startTime: '10:00',
    endDate: null,
    endTime: '12:00',
    hasSignUp: false,
    capacity: '',
    reminderHours: 24,
  };
  return (
    <EventForm
      defaultValues={defaultValues}
      hint={t('events.newHint')}
      firstAttempt={firstAttempt}
      onSave={submitRecord}
    />
  );
}

function getFormValues(
  { getLocalDate, formatTime }: Formatters,
  event: AssociationEvent,
): FormValues {
  const { title, description, location, hasSignUp, reminderHours, startsAt, endsAt } = event;
  const startDate = getLocalDate(startsAt);
  const endDate = getLocalDate(endsAt);
  return {
    title,
    description,
    location,
    hasSignUp,
    reminderHours,
    startDate,
    startTime: formatTime(startsAt),
    endDate: endDate === startDate ? null : endDate,
    endTime: formatTime(endsAt),
    capacity: formatDecimal(event.capacity),
  };
}

export function EditEventScreen(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { eventId } = useRouteParams<'EditEvent'>();
  const query = useEndpointQuery(getEventEndpoint, { eventId });
  const updateEvent = useEndpointMutation(updateEventEndpoint);
  return (
    <VersionedFormLoader query={query}>
      {(event) => (
        <EventForm
          defaultValues={getFormValues(formatters, event)}
          hint={t('events.editHint')}
          onSave={(fields) => updateEvent({ ...fields, eventId, version: event.version })}
        />
      )}
    </VersionedFormLoader>
  );
}
