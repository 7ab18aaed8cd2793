import {
  listDocumentFoldersEndpoint,
  type DocumentScope,
  type DocumentFields as FieldValues,
} from '@brf/contract/modules/documents';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { Chips } from '../../ui/inputs/chips.tsx';
import { Column } from '../../ui/layout.tsx';

/** The fields that the upload form and the edit form share. It requires a `FormProvider`. */
export function DocumentFields({ scope }: { scope: DocumentScope }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<FieldValues>();
  const { field: folderField } = useController({ control, name: 'folder' });
  const { data: folders = [] } = useEndpointQuery(listDocumentFoldersEndpoint, { scope });
  return (
    <>
      <TextField control={control} name="title" label={t('documents.documentTitle')} />
      <Column gap="xs">
        <TextField
          control={control}
          name="folder"
          label={t('documents.folder')}
          hint={t('documents.folderHint')}
        />
        {folders.length > 0 && (
          <Chips
            options={folders.map((name) => ({ value: name, label: name }))}
            value={folderField.value}
            onChange={folderField.onChange}
          />
        )}
      </Column>
      {(scope === 'apartment' || scope === 'managed') && (
        <SwitchField
          control={control}
          name="staysWithApartment"
          label={t('documents.staysWithApartment')}
          hint={t('documents.staysWithApartmentHint')}
        />
      )}
    </>
  );
}
