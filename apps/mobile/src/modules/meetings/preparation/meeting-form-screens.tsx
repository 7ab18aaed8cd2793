import {
  createMeetingEndpoint,
  getMeetingEndpoint,
  meetingFieldsSchema,
  updateMeetingEndpoint,
  type MeetingFields,
} from '@brf/contract/modules/meetings';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { addDays } from '@brf/contract/values/dates';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { VersionedFormLoader } from '../../../ui/form/form-loader.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { SwitchField } from '../../../ui/form/switch-field.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useNewRecord, type FirstAttempt } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { UnknownRecordScreen } from '../../../ui/screens/unknown-record-screen.tsx';

const DEFAULT_LEAD_DAYS = 90;

interface MeetingFormProps {
  defaultValues: MeetingFields;
  firstAttempt?: FirstAttempt;
  onSave: (fields: MeetingFields) => Promise<unknown>;
}

function MeetingForm({ defaultValues, firstAttempt, onSave }: MeetingFormProps): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const closeAfterSave = useCloseAfterSave();
  const form = useZodForm(meetingFieldsSchema, defaultValues);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={t('common.save')}
      onSubmit={(fields) => closeAfterSave(onSave(fields))}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('meetings.kind')}
        options={meetingFieldsSchema.shape.kind.options.map((value) => ({
          value,
          label: t(`meetings.kinds.${value}`),
        }))}
      />
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        minDate={getToday()}
        label={t('meetings.date')}
      />
      <DateTimeField
        control={control}
        name="startTime"
        mode="time"
        label={t('meetings.startTime')}
      />
      <TextField control={control} name="location" label={t('meetings.location')} />
      {kind === 'extra' && (
        <SwitchField
          control={control}
          name="changesBylaws"
          label={t('meetings.changesBylaws')}
          hint={t('meetings.changesBylawsHint')}
        />
      )}
      <Notice message={t('meetings.planHint')} />
    </FormScreen>
  );
}

export function NewMeetingScreen(): ReactNode {
  const { getToday, formatDate } = useFormatters();
  const createMeeting = useEndpointMutation(createMeetingEndpoint);
  const updateMeeting = useEndpointMutation(updateMeetingEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<MeetingFields>({
    createRecord: (fields, id) => createMeeting({ ...fields, id }),
    editRecord: (fields, meetingId) =>
      updateMeeting({ ...fields, meetingId, version: FIRST_VERSION }),
    describeRecord(storedFields) {
      const { date, location } = meetingFieldsSchema.parse(storedFields);
      return joinDetails(formatDate(date), location);
    },
  });
  const defaultValues: MeetingFields = {
    kind: 'ordinary',
    date: addDays(getToday(), DEFAULT_LEAD_DAYS),
    startTime: '18:30',
    location: '',
    changesBylaws: false,
  };
  return (
    <MeetingForm defaultValues={defaultValues} firstAttempt={firstAttempt} onSave={submitRecord} />
  );
}

export function EditMeetingScreen(): ReactNode {
  const { meetingId } = useRouteParams<'EditMeeting'>();
  const query = useEndpointQuery(getMeetingEndpoint, { meetingId });
  const updateMeeting = useEndpointMutation(updateMeetingEndpoint);
  return (
    <VersionedFormLoader query={query}>
      {({ kind, date, startTime, location, changesBylaws, version }) =>
        kind === 'unknown' ? (
          <UnknownRecordScreen />
        ) : (
          <MeetingForm
            defaultValues={{ kind, date, startTime, location, changesBylaws }}
            onSave={(fields) => updateMeeting({ ...fields, meetingId, version })}
          />
        )
      }
    </VersionedFormLoader>
  );
}
