import {
  getResourceEndpoint,
  resourceFieldsSchema,
  type ResourceFields,
} from '@brf/contract/modules/bookings';
import {
  createResourceEndpoint,
  updateResourceEndpoint,
} from '@brf/contract/modules/bookings/admin';
import { RESOURCE_PRESETS } from '@brf/contract/modules/bookings/presets';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { VersionedFormLoader } from '../../../ui/form/form-loader.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { AmountField, IntegerField } from '../../../ui/form/number-fields.tsx';
import { SwitchField } from '../../../ui/form/switch-field.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../../ui/form/use-close-after-save.ts';
import { useNewRecord, type FirstAttempt } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { UnknownRecordScreen } from '../../../ui/screens/unknown-record-screen.tsx';
import { convertToFormValues, resourceFormSchema } from './resource-form-schema.ts';
import { ScheduleFields } from './schedule-fields.tsx';

interface ResourceFormProps {
  firstAttempt?: FirstAttempt;
  resource: ResourceFields;
  isExisting?: boolean;
  onSave: (fields: ResourceFields) => Promise<unknown>;
}

function ResourceForm({
  resource,
  isExisting = false,
  onSave,
  firstAttempt,
}: ResourceFormProps): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const form = useZodForm(resourceFormSchema, convertToFormValues(resource));
  const { control } = form;

  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={t('common.save')}
      onSubmit={(fields) => closeAfterSave(onSave(fields))}
    >
      {isExisting && <Notice message={t('bookings.admin.editHint')} />}
      <TextField control={control} name="name" label={t('bookings.admin.name')} />
      <TextField
        control={control}
        name="groupName"
        label={t('bookings.admin.groupName')}
        hint={t('bookings.admin.groupNameHint')}
      />
      <ScheduleFields control={control} />
      <AmountField
        control={control}
        name="priceOre"
        label={t('bookings.price')}
        hint={t('bookings.admin.priceHint')}
      />
      <ChoiceField
        control={control}
        name="isBilledOnNotice"
        label={t('bookings.payment')}
        options={[
          { value: false, label: t('bookings.inApp') },
          { value: true, label: t('bookings.onNotice') },
        ]}
      />
      <IntegerField
        control={control}
        name="maxActivePerHousehold"
        label={t('bookings.admin.maxActive')}
      />
      <IntegerField
        control={control}
        name="maxAdvanceDays"
        label={t('bookings.admin.maxAdvanceDays')}
      />
      <IntegerField control={control} name="cancelHours" label={t('bookings.admin.cancelHours')} />
      <TextField control={control} name="houseRules" label={t('bookings.houseRules')} multiline />
      {isExisting && (
        <SwitchField
          control={control}
          name="isArchived"
          label={t('bookings.admin.archived')}
          hint={t('bookings.admin.archivedHint')}
        />
      )}
    </FormScreen>
  );
}

export function NewResourceScreen(): ReactNode {
  const { t } = useTranslation();
  const { kind } = useRouteParams<'NewResource'>();

  const createResource = useEndpointMutation(createResourceEndpoint);
  const updateResource = useEndpointMutation(updateResourceEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<ResourceFields>({
    createRecord: (fields, id) => createResource({ ...fields, id }),
    editRecord: (fields, resourceId) =>
      updateResource({ ...fields, resourceId, version: FIRST_VERSION }),
    describeRecord: (storedFields) => resourceFieldsSchema.parse(storedFields).name,
  });

  const name = kind === 'other' ? '' : t(`bookings.admin.kinds.${kind}`);
  return (
    <ResourceForm
      resource={{
        ...RESOURCE_PRESETS[kind],
        kind,
        name,
        groupName: '',
        priceOre: 0,
        isBilledOnNotice: false,
        houseRules: '',
        isArchived: false,
      }}
      onSave={submitRecord}
      firstAttempt={firstAttempt}
    />
  );
}

export function EditResourceScreen(): ReactNode {
  const { resourceId } = useRouteParams<'EditResource'>();
  const query = useEndpointQuery(getResourceEndpoint, { resourceId });
  const updateResource = useEndpointMutation(updateResourceEndpoint);
  return (
    <VersionedFormLoader query={query}>
      {({ kind, schedule, ...resource }) =>
        kind === 'unknown' || schedule.type === 'unknown' ? (
          <UnknownRecordScreen />
        ) : (
          <ResourceForm
            resource={{ ...resource, kind, schedule }}
            isExisting
            onSave={(fields) =>
              updateResource({ ...fields, resourceId, version: resource.version })
            }
          />
        )
      }
    </VersionedFormLoader>
  );
}
