import {
  createSupplierEndpoint,
  getSupplierEndpoint,
  serviceCategorySchema,
  supplierFieldsSchema,
  updateSupplierEndpoint,
  type SupplierFields,
} from '@brf/contract/core/suppliers';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { formatPhone } from '@brf/contract/values/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { Caption } from '../../ui/content/text.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord, type FirstAttempt } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { UnknownRecordScreen } from '../../ui/screens/unknown-record-screen.tsx';
import { EmailField } from '../accounts/email-field.tsx';
import { PhoneField } from '../accounts/phone-field.tsx';

interface SupplierFormProps {
  firstAttempt?: FirstAttempt;
  defaultValues: SupplierFields;
  onSubmit: (fields: SupplierFields) => Promise<void>;
}

function SupplierForm({ defaultValues, onSubmit, firstAttempt }: SupplierFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(supplierFieldsSchema, defaultValues);
  const { control } = form;
  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={t('common.save')}
      onSubmit={onSubmit}
    >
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
      <TextField
        control={control}
        name="organisationNumber"
        label={t('suppliers.organisationNumber')}
        invalidMessage={t('suppliers.organisationNumberInvalid')}
        inputMode="numeric"
      />
      <SwitchField
        control={control}
        name="isVatRegistered"
        label={t('suppliers.isVatRegistered')}
      />
      <PhoneField control={control} name="phone" />
      <EmailField control={control} name="email" />
      <Caption>
        {t(defaultValues.email === '' ? 'suppliers.emailHint' : 'suppliers.emailChangeHint')}
      </Caption>
    </FormScreen>
  );
}

export function NewSupplierScreen(): ReactNode {
  const { closeScreen, replaceScreen } = useScreenExit();
  const { category } = useRouteParams<'NewSupplier'>();

  const createSupplier = useEndpointMutation(createSupplierEndpoint);

  const updateSupplier = useEndpointMutation(updateSupplierEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<SupplierFields>({
    createRecord: (fields, id) => leaveAfterSave(createSupplier({ ...fields, id }), id),
    editRecord: (fields, id) =>
      leaveAfterSave(updateSupplier({ ...fields, supplierId: id, version: FIRST_VERSION }), id),
    describeRecord(storedFields) {
      const { name, email } = supplierFieldsSchema.parse(storedFields);
      return joinDetails(name, email);
    },
  });

  async function leaveAfterSave(request: Promise<unknown>, id: string): Promise<void> {
    await request;
    if (category === 'groceries') {
      closeScreen();
    } else {
      replaceScreen('Supplier', { supplierId: id });
    }
  }

  return (
    <SupplierForm
      defaultValues={{
        name: '',
        category,
        description: '',
        email: '',
        phone: '',
        organisationNumber: '',
        isVatRegistered: true,
      }}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
    />
  );
}

export function EditSupplierScreen(): ReactNode {
  const { supplierId } = useRouteParams<'EditSupplier'>();
  const closeAfterSave = useCloseAfterSave();
  const query = useEndpointQuery(getSupplierEndpoint, { supplierId });
  const updateSupplier = useEndpointMutation(updateSupplierEndpoint);
  return (
    <VersionedFormLoader query={query}>
      {({ category, ...supplier }) =>
        category === 'unknown' ? (
          <UnknownRecordScreen />
        ) : (
          <SupplierForm
            defaultValues={{ ...supplier, category, phone: formatPhone(supplier.phone) }}
            onSubmit={(fields) =>
              closeAfterSave(updateSupplier({ ...fields, supplierId, version: supplier.version }))
            }
          />
        )
      }
    </VersionedFormLoader>
  );
}
