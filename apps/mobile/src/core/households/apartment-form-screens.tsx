import {
  apartmentFieldsSchema,
  createApartmentEndpoint,
  getApartmentEndpoint,
  updateApartmentEndpoint,
  type ApartmentFields,
} from '@brf/contract/core/households';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord, type FirstAttempt } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

interface ApartmentFormProps {
  firstAttempt?: FirstAttempt;
  defaultValues: ApartmentFields;
  onSave: (values: ApartmentFields) => Promise<unknown>;
}

function ApartmentForm({ defaultValues, onSave, firstAttempt }: ApartmentFormProps): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const form = useZodForm(apartmentFieldsSchema, defaultValues);

  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(onSave(values))}
    >
      <TextField
        control={form.control}
        name="apartmentNumber"
        label={t('households.apartmentNumber')}
        hint={t('households.ownNumberHint')}
        invalidMessage={t('households.apartmentNumberInvalid')}
        keyboardType="numbers-and-punctuation"
      />
      <TextField
        control={form.control}
        name="streetAddress"
        label={t('households.streetAddress')}
        autoComplete="street-address"
      />
      <TextField
        control={form.control}
        name="nationalApartmentNumber"
        label={t('households.nationalNumber')}
        hint={t('households.nationalNumberHint')}
        invalidMessage={t('households.nationalNumberInvalid')}
        inputMode="numeric"
        maxLength={4}
      />
      <DateTimeField
        control={form.control}
        name="moveInDate"
        mode="date"
        label={t('households.moveInDate')}
      />
    </FormScreen>
  );
}

export function NewApartmentScreen(): ReactNode {
  const { getToday } = useFormatters();

  const createApartment = useEndpointMutation(createApartmentEndpoint);
  const updateApartment = useEndpointMutation(updateApartmentEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<ApartmentFields>({
    createRecord: (fields, id) => createApartment({ ...fields, id }),
    editRecord: (fields, apartmentId) =>
      updateApartment({ ...fields, apartmentId, version: FIRST_VERSION }),
    describeRecord: (storedFields) => apartmentFieldsSchema.parse(storedFields).apartmentNumber,
  });

  return (
    <ApartmentForm
      defaultValues={{
        apartmentNumber: '',
        streetAddress: '',
        nationalApartmentNumber: '',
        moveInDate: getToday(),
      }}
      onSave={submitRecord}
      firstAttempt={firstAttempt}
    />
  );
}

export function EditApartmentScreen(): ReactNode {
  const { apartmentId } = useRouteParams<'EditApartment'>();
  const query = useEndpointQuery(getApartmentEndpoint, { apartmentId });
  const updateApartment = useEndpointMutation(updateApartmentEndpoint);
  return (
    <VersionedFormLoader query={query}>
      {(apartment) => (
        <ApartmentForm
          defaultValues={apartment}
          onSave={(values) =>
            updateApartment({ ...values, apartmentId, version: apartment.version })
          }
        />
      )}
    </VersionedFormLoader>
  );
}
