import {
  createStaffFaultEndpoint,
  faultLocationSchema,
  withdrawFaultEndpoint,
} from '@brf/contract/modules/faults';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { PhoneField } from '../../../core/accounts/phone-field.tsx';
import { PhotosField } from '../../../core/files/photos-field.tsx';
import { draftFilesSchema, useFileUploader } from '../../../core/files/use-file-uploader.ts';
import {
  householdChoiceSchema,
  HouseholdField,
} from '../../../core/households/household-field.tsx';
import { useScreenExit } from '../../../navigation/use-screen-exit.ts';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { SwitchField } from '../../../ui/form/switch-field.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useNewRecord } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { listCategoryOptions } from '../list-category-options.ts';

const formSchema = createStaffFaultEndpoint.input
  .omit({ id: true, householdId: true, photoIds: true })
  .extend({
    location: faultLocationSchema,
    household: householdChoiceSchema.optional(),
    photos: draftFilesSchema,
  })
  .superRefine(({ location, household }, context) => {
    if (location === 'apartment' && household === undefined) {
      context.addIssue({
        code: 'invalid_type',
        expected: 'object',
        input: undefined,
        path: ['household'],
      });
    }
  });

export function NewStaffFaultScreen(): ReactNode {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const createFault = useEndpointMutation(createStaffFaultEndpoint);
  const withdrawFault = useEndpointMutation(withdrawFaultEndpoint);
  const { uploadPhotos, uploadProgress } = useFileUploader();
  const form = useZodForm(formSchema, {
    location: 'common',
    locationDetail: '',
    description: '',
    callerName: '',
    contactPhone: '',
    isUrgent: false,
    allowsServiceKey: false,
    photos: [],
  });
  const { control } = form;
  const selectedLocation = useWatch({ control, name: 'location' });

  const { submitRecord, firstAttempt } = useNewRecord<z.infer<typeof formSchema>>({
    async createRecord({ location, household, photos, ...fields }, id) {
      const householdId =
        location === 'apartment' ? householdChoiceSchema.parse(household).id : null;
      await createFault({ ...fields, id, householdId, photoIds: await uploadPhotos(photos, id) });
      replaceScreen('Fault', { faultId: id });
    },
    cancelRecord: (faultId) => withdrawFault({ faultId }),
    describeRecord: (storedFields) =>
      createStaffFaultEndpoint.input.parse(storedFields).description,
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('faults.send')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
      uploadProgress={uploadProgress}
    >
      <ChoiceField
        control={control}
        name="location"
        label={t('faults.location')}
        options={faultLocationSchema.options.map((value) => ({
          value,
          label: t(`faults.staffLocations.${value}`),
        }))}
      />
      {selectedLocation === 'apartment' && (
        <HouseholdField control={control} name="household" label={t('faults.household')} />
      )}
      <ChoiceField
        control={control}
        name="category"
        label={t('faults.category')}
        options={listCategoryOptions(t)}
      />
      <TextField
        control={control}
        name="locationDetail"
        label={t('faults.locationDetail')}
        hint={t(`faults.staffLocationHints.${selectedLocation}`)}
      />
      <TextField control={control} name="description" label={t('faults.description')} multiline />
      <PhotosField control={control} name="photos" />
      <TextField
        control={control}
        name="callerName"
        label={t('faults.callerName')}
        autoCapitalize="words"
      />
      <PhoneField control={control} name="contactPhone" hint={t('faults.callerPhoneHint')} />
      <SwitchField control={control} name="isUrgent" label={t('faults.urgent')} />
      {selectedLocation === 'apartment' && (
        <SwitchField
          control={control}
          name="allowsServiceKey"
          label={t('faults.householdAllowsKey')}
          hint={t('faults.recordDecisionHint')}
        />
      )}
    </FormScreen>
  );
}
