import {
  apartmentDetailsSchema,
  getApartmentEndpoint,
  updateApartmentDetailsEndpoint,
} from '@brf/contract/core/households';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  AmountField,
  createDecimalFieldSchema,
  createOptionalAmountFieldSchema,
  DecimalField,
  formatAmountInput,
  formatDecimal,
} from '../../ui/form/number-fields.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const { shape } = apartmentDetailsSchema;
const detailsFormSchema = z.object({
  floor: createDecimalFieldSchema(shape.floor),
  roomCount: createDecimalFieldSchema(shape.roomCount),
  areaSquareMetres: createDecimalFieldSchema(shape.areaSquareMetres),
  participationShare: createDecimalFieldSchema(shape.participationShare),
  contributionOre: createOptionalAmountFieldSchema(shape.contributionOre),
});

function DetailsForm({
  id: apartmentId,
  version,
  ...details
}: EndpointOutput<typeof getApartmentEndpoint>): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const updateDetails = useEndpointMutation(updateApartmentDetailsEndpoint);
  const form = useZodForm(detailsFormSchema, {
    floor: formatDecimal(details.floor),
    roomCount: formatDecimal(details.roomCount),
    areaSquareMetres: formatDecimal(details.areaSquareMetres),
    participationShare: formatDecimal(details.participationShare),
    contributionOre: formatAmountInput(details.contributionOre),
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(updateDetails({ ...values, apartmentId, version }))}
    >
      <TextField
        control={control}
        name="floor"
        label={t('households.floor')}
        hint={t('households.floorHint')}
        keyboardType="numbers-and-punctuation"
      />
      <DecimalField control={control} name="roomCount" label={t('households.roomCount')} />
      <DecimalField control={control} name="areaSquareMetres" label={t('households.area')} />
      <DecimalField
        control={control}
        name="participationShare"
        label={t('households.participationShare')}
      />
      <AmountField
        control={control}
        name="contributionOre"
        label={t('households.contribution')}
        invalidMessage={t('validation.number')}
      />
    </FormScreen>
  );
}

export function ApartmentDetailsScreen(): ReactNode {
  const { apartmentId } = useRouteParams<'ApartmentDetails'>();
  const query = useEndpointQuery(getApartmentEndpoint, { apartmentId });
  return (
    <VersionedFormLoader query={query}>
      {(apartment) => <DetailsForm {...apartment} />}
    </VersionedFormLoader>
  );
}
