import { documentFieldsSchema, updateDocumentEndpoint } from '@brf/contract/modules/documents';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { DocumentFields } from './document-fields.tsx';

export function EditDocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const { document, scope } = useRouteParams<'EditDocument'>();
  const updateDocument = useEndpointMutation(updateDocumentEndpoint);
  const form = useZodForm(documentFieldsSchema, document);

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(fields) => closeAfterSave(updateDocument({ documentId: document.id, ...fields }))}
    >
      <FormProvider {...form}>
        <DocumentFields scope={scope} />
      </FormProvider>
    </FormScreen>
  );
}
