import {
  createSupplierEndpoint,
  getSupplierEndpoint,
  serviceCategorySchema,
  supplierFieldsSchema,
  updateSupplierEndpoint,
  type SupplierFields,
} from '@brf/contract/core/suppliers';
import { formatPhone } from '@brf/contract/values/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useRecordId } from '../../api/use-record-id.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { Caption } from '../../ui/content/text.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { EmailField } from '../accounts/email-field.tsx';
import { PhoneField } from '../accounts/phone-field.tsx';

interface SupplierFormProps {
  defaultValues: SupplierFields;
  onSubmit: (fields: SupplierFields) => Promise<void>;
}

function SupplierForm({ defaultValues, onSubmit }: SupplierFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(supplierFieldsSchema, defaultValues);
  const { control } = form;
  return (
    <FormScreen form={form} submitLabel={t('common.save')} onSubmit={onSubmit}>
      <TextField control={control} name="name" label={t('suppliers.name')} autoCapitalize="words" />
      {defaultValues.category !== 'groceries' && (
        <ChoiceField
          control={control}
          name="category"
          label={t('suppliers.category')}
          options={serviceCategorySchema.options.map((value) => ({
            value,
            label: t(`suppliers.categories.${value}`),
          }))}
        />
      )}
      <TextField control={control} name="description" label={t('suppliers.description')} />
      <PhoneField control={control} name="phone" />
      <EmailField control={control} name="email" />
      <Caption>{t('suppliers.emailHint')}</Caption>
    </FormScreen>
  );
}

export function NewSupplierScreen(): ReactNode {
  const { closeScreen, replaceScreen } = useScreenExit();
  const { category } = useRouteParams<'NewSupplier'>();
  const [id] = useRecordId();
  const createSupplier = useEndpointMutation(createSupplierEndpoint);

  async function saveSupplier(fields: SupplierFields): Promise<void> {
    await createSupplier({ id, ...fields });
    if (category === 'groceries') {
      closeScreen();
    } else {
      replaceScreen('Supplier', { supplierId: id });
    }
  }

  return (
    <SupplierForm
      defaultValues={{ name: '', category, description: '', email: '', phone: '' }}
      onSubmit={saveSupplier}
    />
  );
}

export function EditSupplierScreen(): ReactNode {
  const { supplierId } = useRouteParams<'EditSupplier'>();
  const closeAfterSave = useCloseAfterSave();
  const query = useEndpointQuery(getSupplierEndpoint, { supplierId });
  const updateSupplier = useEndpointMutation(updateSupplierEndpoint);
  return (
    <FormLoader query={query}>
      {(supplier) => (
        <SupplierForm
          defaultValues={{ ...supplier, phone: formatPhone(supplier.phone) }}
          onSubmit={(fields) => closeAfterSave(updateSupplier({ supplierId, ...fields }))}
        />
      )}
    </FormLoader>
  );
}
