import {
  applicationFieldsSchema,
  applicationKindSchema,
  createOwnApplicationEndpoint,
  createPaperApplicationEndpoint,
  getSubletFeeEndpoint,
  withdrawApplicationEndpoint,
  workTypeSchema,
} from '@brf/contract/modules/applications';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import { formatAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { AttachmentsField } from '../../core/files/attachments-field.tsx';
import { PhotosField } from '../../core/files/photos-field.tsx';
import { draftFilesSchema, useFileUploader } from '../../core/files/use-file-uploader.ts';
import { apartmentChoiceSchema, ApartmentField } from '../../core/households/apartment-field.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { Caption } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FieldFrame } from '../../ui/form/field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useFollowingEndDate } from '../../ui/form/use-following-end-date.ts';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { CheckboxList } from '../../ui/inputs/checkbox-list.tsx';

const ownFormSchema = applicationFieldsSchema.extend({
  photos: draftFilesSchema,
  attachments: draftFilesSchema,
  apartment: apartmentChoiceSchema.optional(),
});
const paperFormSchema = ownFormSchema.required({ apartment: true });
type FormValues = z.infer<typeof ownFormSchema>;
type FormControl = Control<FormValues, unknown, FormValues>;

function WorkChecklist({ control }: { control: FormControl }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'workTypes' });
  const needsPermission = field.value.length > 0;
  return (
    <FieldFrame label={t('applications.workQuestion')}>
      <CheckboxList
        options={workTypeSchema.options.map((value) => ({
          value,
          label: t(`applications.workTypes.${value}`),
        }))}
        values={field.value}
        onToggle={({ value }) =>
          field.onChange(
            workTypeSchema.options.filter(
              (type) => field.value.includes(type) !== (type === value),
            ),
          )
        }
      />
      <Notice
        tone={needsPermission ? 'warning' : 'primary'}
        message={t(
          needsPermission ? 'applications.needsPermission' : 'applications.needsNoPermission',
        )}
      />
    </FieldFrame>
  );
}

function SubletTerms({ control }: { control: FormControl }): ReactNode {
  const { t } = useTranslation();
  const feeOre = useEndpointQuery(getSubletFeeEndpoint, {}).data?.monthlyFeeOre ?? 0;
  return (
    <>
      <SwitchField
        control={control}
        name="isWholeApartment"
        label={t('sublets.wholeApartment')}
        hint={t('sublets.wholeApartmentHint')}
      />
      {feeOre > 0 && (
        <Notice message={t('applications.subletFee', { amount: formatAmount(feeOre) })} />
      )}
    </>
  );
}

interface ApplicationFormProps {
  channel: 'app' | 'paper';
  initialValues: Partial<FormValues>;
  onCreate: (
    application: EndpointInput<typeof createOwnApplicationEndpoint>,
    apartment: FormValues['apartment'],
  ) => Promise<unknown>;
}

function ApplicationForm({ channel, initialValues, onCreate }: ApplicationFormProps): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDateRange } = useFormatters();
  const { replaceScreen } = useScreenExit();
  const { uploadPhotos, uploadDocuments, uploadProgress } = useFileUploader();
  const withdrawApplication = useEndpointMutation(withdrawApplicationEndpoint);
  const firstDay = initialValues.firstDay ?? addDays(getToday(), 30);
  const form = useZodForm<FormValues, FormValues>(
    channel === 'app' ? ownFormSchema : paperFormSchema,
    {
      kind: 'sublet',
      description: '',
      partyName: '',
      firstDay,
      lastDay: addDays(firstDay, initialValues.kind === 'renovation' ? 30 : 364),
      isWholeApartment: true,
      workTypes: [],
      photos: [],
      attachments: [],
      ...initialValues,
    },
  );
  const { control } = form;
  useFollowingEndDate(form, 'firstDay', 'lastDay');
  const [kind, workTypes] = useWatch({ control, name: ['kind', 'workTypes'] });
  const needsApplication = kind === 'sublet' || workTypes.length > 0;

  const { submitRecord, firstAttempt } = useNewRecord<FormValues>({
    async createRecord({ photos, attachments, apartment, ...fields }, id) {
      const photoIds = await uploadPhotos(photos, id);
      const attachmentIds = await uploadDocuments(attachments, id);
      await onCreate({ ...fields, id, photoIds, attachmentIds }, apartment);
      replaceScreen('Application', { applicationId: id });
    },
    cancelRecord: (applicationId) => withdrawApplication({ applicationId }),
    describeRecord(storedFields) {
      const stored = applicationFieldsSchema.parse(storedFields);
      return joinDetails(stored.partyName, formatDateRange(stored.firstDay, stored.lastDay));
    },
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t(channel === 'app' ? 'applications.send' : 'common.save')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
      uploadProgress={uploadProgress}
      isSubmitDisabled={!needsApplication}
    >
      {channel === 'app' ? (
        <ScreenHeader title={t(`applications.kinds.${kind}`)} />
      ) : (
        <>
          <ApartmentField control={control} name="apartment" label={t('applications.apartment')} />
          <ChoiceField
            control={control}
            name="kind"
            label={t('applications.application')}
            options={applicationKindSchema.options.map((value) => ({
              value,
              label: t(`applications.kinds.${value}`),
            }))}
          />
        </>
      )}
      {kind === 'renovation' && <WorkChecklist control={control} />}
      {needsApplication && (
        <>
          <TextField
            control={control}
            name="description"
            label={t(`applications.descriptions.${kind}`)}
            multiline
          />
          <TextField
            control={control}
            name="partyName"
            label={t(`applications.parties.${kind}`)}
            autoCapitalize="words"
          />
          <DateTimeField
            control={control}
            name="firstDay"
            mode="date"
            label={t('sublets.firstDay')}
          />
          <DateTimeField
            control={control}
            name="lastDay"
            mode="date"
            label={t('sublets.lastDay')}
          />
          {kind === 'sublet' && <SubletTerms control={control} />}
          <Caption>{t(`applications.fileHints.${kind}`)}</Caption>
          <PhotosField control={control} name="photos" />
          <AttachmentsField control={control} name="attachments" />
        </>
      )}
    </FormScreen>
  );
}

export function NewApplicationScreen(): ReactNode {
  const { kind, extendedApplication: previous } = useRouteParams<'NewApplication'>();
  const createApplication = useEndpointMutation(createOwnApplicationEndpoint);
  const extension = previous?.sublet && {
    partyName: previous.partyName,
    isWholeApartment: previous.isWholeApartment,
    firstDay: previous.sublet.endsOn,
  };
  return (
    <ApplicationForm
      channel="app"
      initialValues={{ kind: applicationKindSchema.catch('sublet').parse(kind), ...extension }}
      onCreate={(application) => createApplication(application)}
    />
  );
}

export function PaperApplicationScreen(): ReactNode {
  const createApplication = useEndpointMutation(createPaperApplicationEndpoint);
  return (
    <ApplicationForm
      channel="paper"
      initialValues={{}}
      onCreate={(application, apartment) =>
        createApplication({
          ...application,
          apartmentId: apartmentChoiceSchema.parse(apartment).id,
        })
      }
    />
  );
}
