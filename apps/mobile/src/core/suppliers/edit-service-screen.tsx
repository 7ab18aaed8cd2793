import {
  deleteServiceEndpoint,
  getSupplierEndpoint,
  saveServiceEndpoint,
  serviceFieldsSchema,
  serviceSchema,
  type Service,
  type Supplier,
} from '@brf/contract/core/suppliers';
import { UNSAVED_VERSION } from '@brf/contract/protocol/record-version';
import { deductionTypeSchema, grossOreSchema } from '@brf/contract/values/tax-deduction';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DeleteButton } from '../../ui/form/delete-button.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  AmountField,
  createIntegerFieldSchema,
  createOptionalAmountFieldSchema,
  formatAmountInput,
  IntegerField,
} from '../../ui/form/number-fields.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const formSchema = serviceFieldsSchema.extend({
  priceOre: createOptionalAmountFieldSchema(grossOreSchema.nullable()),
  labourPercent: createIntegerFieldSchema(serviceSchema.shape.labourPercent),
});

function createEmptyService(id: string, category: Supplier['category']): Service {
  return {
    id,
    name: '',
    priceOre: null,
    labourPercent: 100,
    deductionType: category === 'cleaning' ? 'rut' : 'none',
    allowsRecurrence: false,
    version: UNSAVED_VERSION,
  };
}

function ServiceForm({ service }: { service: Service }): ReactNode {
  const { t } = useTranslation();
  const { supplierId, serviceId } = useRouteParams<'EditService'>();
  const closeAfterSave = useCloseAfterSave();
  const saveService = useEndpointMutation(saveServiceEndpoint);
  const deleteService = useEndpointMutation(deleteServiceEndpoint);
  const form = useZodForm(formSchema, {
    ...service,
    deductionType: service.deductionType === 'unknown' ? undefined : service.deductionType,
    priceOre: formatAmountInput(service.priceOre),
    labourPercent: String(service.labourPercent),
  });
  const { control } = form;
  const hasFixedPrice = useWatch({ control, name: 'priceOre' }) !== '';
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(fields) =>
        closeAfterSave(saveService({ ...fields, supplierId, version: service.version }))
      }
    >
      <TextField control={control} name="name" label={t('suppliers.service')} />
      <AmountField
        control={control}
        name="priceOre"
        label={t('suppliers.fixedPrice')}
        hint={t('suppliers.priceHint')}
        invalidMessage={t('suppliers.priceInvalid')}
      />
      <ChoiceField
        control={control}
        name="deductionType"
        label={t('suppliers.deductionType')}
        options={deductionTypeSchema.options.map((value) => ({
          value,
          label: t(`suppliers.deductionTypes.${value}`),
        }))}
      />
      <IntegerField
        control={control}
        name="labourPercent"
        label={t('suppliers.labourPercent')}
        hint={t('suppliers.labourHint')}
      />
      {hasFixedPrice && (
        <SwitchField
          control={control}
          name="allowsRecurrence"
          label={t('suppliers.allowsRecurrence')}
        />
      )}
      {serviceId !== undefined && (
        <DeleteButton
          label={t('suppliers.deleteService')}
          question={t('suppliers.deleteServiceQuestion')}
          onDelete={() => deleteService({ supplierId, id: serviceId })}
        />
      )}
    </FormScreen>
  );
}

export function EditServiceScreen(): ReactNode {
  const [newId] = useState(useDeviceServices().system.createUuid);
  const { supplierId, serviceId = newId } = useRouteParams<'EditService'>();
  const query = useEndpointQuery(getSupplierEndpoint, { supplierId });
  return (
    <VersionedFormLoader query={query}>
      {({ services, category }) => (
        <ServiceForm
          service={
            services.find(({ id }) => id === serviceId) ?? createEmptyService(serviceId, category)
          }
        />
      )}
    </VersionedFormLoader>
  );
}
