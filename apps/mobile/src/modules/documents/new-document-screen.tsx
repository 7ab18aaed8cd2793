import {
  createApartmentDocumentEndpoint,
  createAssociationDocumentEndpoint,
  createBoardDocumentEndpoint,
  createHouseholdDocumentEndpoint,
  deleteDocumentEndpoint,
  documentFieldsSchema,
  documentSchema,
  MAX_DOCUMENT_TITLE_LENGTH,
} from '@brf/contract/modules/documents';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { draftFilesSchema, useFileUploader } from '../../core/files/use-file-uploader.ts';
import { apartmentChoiceSchema, ApartmentField } from '../../core/households/apartment-field.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { DocumentFields } from './document-fields.tsx';
import { DocumentFileField } from './document-file-field.tsx';

const formSchema = documentFieldsSchema.extend({
  file: draftFilesSchema.element,
  apartment: apartmentChoiceSchema.optional(),
});
const managedFormSchema = formSchema.required({ apartment: true });
const storedDocumentSchema = documentSchema.pick({ title: true, apartmentNumber: true });
type FormValues = z.infer<typeof formSchema>;

export function NewDocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const { scope, apartment: initialApartment } = useRouteParams<'NewDocument'>();
  const deleteDocument = useEndpointMutation(deleteDocumentEndpoint);
  const createAssociationDocument = useEndpointMutation(createAssociationDocumentEndpoint);
  const createApartmentDocument = useEndpointMutation(createApartmentDocumentEndpoint);
  const createHouseholdDocument = useEndpointMutation(createHouseholdDocumentEndpoint);
  const createBoardDocument = useEndpointMutation(createBoardDocumentEndpoint);
  const { uploadDocuments, uploadBoardFiles, uploadProgress } = useFileUploader();
  const form = useZodForm<FormValues, FormValues>(
    scope === 'managed' ? managedFormSchema : formSchema,
    { title: '', folder: '', staysWithApartment: false, apartment: initialApartment },
  );

  function suggestTitle(fileName: string): void {
    if (form.getValues('title') === '') {
      const title = fileName.replace(/\.\w+$/, '').slice(0, MAX_DOCUMENT_TITLE_LENGTH);
      form.setValue('title', title, { shouldValidate: true });
    }
  }

  async function saveDocument(
    { file, apartment, ...fields }: FormValues,
    id: string,
  ): Promise<void> {
    const uploadFiles = scope === 'board' ? uploadBoardFiles : uploadDocuments;
    const [fileId = ''] = await uploadFiles([file], id);
    const document = { id, fileId, ...fields };
    if (apartment !== undefined) {
      await createApartmentDocument({ ...document, apartmentId: apartment.id });
    } else if (scope === 'association') {
      await createAssociationDocument(document);
    } else if (scope === 'board') {
      await createBoardDocument(document);
    } else {
      await createHouseholdDocument(document);
    }
  }

  const { submitRecord, firstAttempt } = useNewRecord<FormValues>({
    createRecord: (values, id) => closeAfterSave(saveDocument(values, id)),
    cancelRecord: (documentId) => deleteDocument({ documentId }),
    describeRecord(storedFields) {
      const { title, apartmentNumber } = storedDocumentSchema.parse(storedFields);
      return joinDetails(title, apartmentNumber && t('common.apartment', { apartmentNumber }));
    },
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
      uploadProgress={uploadProgress}
    >
      <Notice message={t(`documents.accessHints.${scope}`)} />
      {scope === 'managed' && (
        <ApartmentField control={form.control} name="apartment" label={t('households.apartment')} />
      )}
      <DocumentFileField
        control={form.control}
        name="file"
        isForBoard={scope === 'board'}
        onFileName={suggestTitle}
      />
      <FormProvider {...form}>
        <DocumentFields scope={scope} />
      </FormProvider>
    </FormScreen>
  );
}
