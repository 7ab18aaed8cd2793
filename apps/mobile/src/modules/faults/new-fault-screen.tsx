import {
  createFaultEndpoint,
  faultCategorySchema,
  faultLocationSchema,
  listCommonFaultsEndpoint,
  withdrawFaultEndpoint,
  type FaultCategory,
} from '@brf/contract/modules/faults';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { useMembership } from '../../api/session-context.ts';
import { PhoneField } from '../../core/accounts/phone-field.tsx';
import { DraftLoader, useDraftAutosave, type Draft } from '../../core/files/form-draft.tsx';
import { PhotosField } from '../../core/files/photos-field.tsx';
import { draftFilesSchema, useFileUploader } from '../../core/files/use-file-uploader.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { Column } from '../../ui/layout.tsx';
import { CommonFaultCard } from './common-fault-card.tsx';
import { EmergencyNotice } from './emergency-notice.tsx';
import { listCategoryOptions } from './list-category-options.ts';

const formSchema = createFaultEndpoint.input
  .omit({ id: true, photoIds: true })
  .extend({ photos: draftFilesSchema });

const draftSchema = formSchema.extend({
  category: faultCategorySchema.optional(),
  locationDetail: z.string(),
  description: z.string(),
  contactPhone: z.string().optional(),
});

function SimilarFaults({ category }: { category: FaultCategory }): ReactNode {
  const { t } = useTranslation();
  const { data: faults = [] } = usePagedQuery(listCommonFaultsEndpoint, { category });
  if (faults.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <Notice message={t('faults.alreadyReported')} />
      {faults.map((fault) => (
        <CommonFaultCard key={fault.id} fault={fault} />
      ))}
    </Column>
  );
}

function FaultForm({ draft }: { draft: Draft<z.infer<typeof draftSchema>> }): ReactNode {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const { showSuccess } = useFeedback();
  const hasHousehold = useMembership().householdId !== null;
  const withdrawFault = useEndpointMutation(withdrawFaultEndpoint);
  const createFault = useEndpointMutation(createFaultEndpoint);
  const { uploadPhotos, uploadProgress } = useFileUploader();
  const form = useZodForm(formSchema, {
    location: hasHousehold ? 'apartment' : 'common',
    locationDetail: '',
    description: '',
    contactPhone: '',
    isUrgent: false,
    allowsServiceKey: false,
    photos: [],
    ...draft.restored?.values,
  });
  const { control } = form;
  const [location, category] = useWatch({ control, name: ['location', 'category'] });

  async function sendReport(
    { photos, ...fields }: z.infer<typeof formSchema>,
    id: string,
  ): Promise<void> {
    await createFault({ id, ...fields, photoIds: await uploadPhotos(photos, id) });
    await draft.closeDraft();
    showSuccess(t('faults.sent'));
    replaceScreen('Fault', { faultId: id });
  }

  const newFault = useNewRecord({
    initialId: draft.restored?.id,
    createRecord: sendReport,
    cancelRecord: (faultId) => withdrawFault({ faultId }),
    describeRecord(storedFields) {
      const fault = createFaultEndpoint.input.parse(storedFields);
      return joinDetails(
        t(`faults.categories.${fault.category}`),
        fault.isUrgent && t('faults.urgent'),
        fault.description,
      );
    },
  });
  useDraftAutosave(form, newFault.id, draft);

  return (
    <FormScreen
      form={form}
      submitLabel={t('faults.send')}
      onSubmit={newFault.submitRecord}
      firstAttempt={newFault.firstAttempt}
      onDiscard={draft.closeDraft}
      uploadProgress={uploadProgress}
    >
      <EmergencyNotice />
      {hasHousehold && (
        <ChoiceField
          control={control}
          name="location"
          label={t('faults.location')}
          options={faultLocationSchema.options.map((value) => ({
            value,
            label: t(`faults.locations.${value}`),
          }))}
        />
      )}
      <ChoiceField
        control={control}
        name="category"
        label={t('faults.category')}
        options={listCategoryOptions(t)}
      />
      {location === 'common' && category !== undefined && <SimilarFaults category={category} />}
      <TextField
        control={control}
        name="locationDetail"
        label={t('faults.locationDetail')}
        hint={t(`faults.locationDetailHints.${location}`)}
      />
      <TextField
        control={control}
        name="description"
        label={t('faults.description')}
        hint={t('faults.descriptionHint')}
        multiline
      />
      <PhotosField control={control} name="photos" />
      <PhoneField
        control={control}
        name="contactPhone"
        hint={t('faults.contactPhoneHint')}
        autoComplete="tel"
      />
      <SwitchField
        control={control}
        name="isUrgent"
        label={t('faults.urgent')}
        hint={t('faults.urgentHint')}
      />
      {location === 'apartment' && (
        <SwitchField
          control={control}
          name="allowsServiceKey"
          label={t('faults.allowServiceKey')}
          hint={t('faults.allowServiceKeyHint')}
        />
      )}
    </FormScreen>
  );
}

export function NewFaultScreen(): ReactNode {
  return (
    <DraftLoader name="fault-draft" schema={draftSchema}>
      {(draft) => <FaultForm draft={draft} />}
    </DraftLoader>
  );
}
