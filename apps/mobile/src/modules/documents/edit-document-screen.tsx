import {
  documentFieldsSchema,
  getEditableDocumentEndpoint,
  updateDocumentEndpoint,
  type BinderDocument,
  type DocumentScope,
} from '@brf/contract/modules/documents';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { DocumentFields } from './document-fields.tsx';

function DocumentForm({
  document,
  scope,
}: {
  document: BinderDocument;
  scope: DocumentScope;
}): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();

  const updateDocument = useEndpointMutation(updateDocumentEndpoint);
  const form = useZodForm(documentFieldsSchema, document);

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(fields) =>
        closeAfterSave(
          updateDocument({ ...fields, documentId: document.id, version: document.version }),
        )
      }
    >
      <FormProvider {...form}>
        <DocumentFields scope={scope} />
      </FormProvider>
    </FormScreen>
  );
}

export function EditDocumentScreen(): ReactNode {
  const { documentId, scope } = useRouteParams<'EditDocument'>();
  const query = useEndpointQuery(getEditableDocumentEndpoint, { documentId });
  return (
    <VersionedFormLoader query={query}>
      {(document) => <DocumentForm document={document} scope={scope} />}
    </VersionedFormLoader>
  );
}
