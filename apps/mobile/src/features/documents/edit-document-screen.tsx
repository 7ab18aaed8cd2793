import { documentFieldsSchema, updateDocumentEndpoint } from '@brf/contract/documents';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { DocumentFields } from './document-fields.tsx';

export function EditDocumentScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { document, scope } = useRouteParams<'EditDocument'>();
  const updateDocument = useEndpointMutation(updateDocumentEndpoint);
  const form = useZodForm(documentFieldsSchema, document);

  async function saveDocument(fields: z.infer<typeof documentFieldsSchema>): Promise<void> {
    await updateDocument({ documentId: document.id, ...fields });
    navigation.goBack();
  }

  return (
    <FormScreen form={form} submitLabel={t('common.save')} onSubmit={saveDocument}>
      <FormProvider {...form}>
        <DocumentFields scope={scope} />
      </FormProvider>
    </FormScreen>
  );
}
