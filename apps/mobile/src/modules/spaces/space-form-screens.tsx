import {
  createSpaceEndpoint,
  getSpaceEndpoint,
  spaceFieldsSchema,
  updateSpaceEndpoint,
  type SpaceFields,
} from '@brf/contract/modules/spaces';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  AmountField,
  createAmountFieldSchema,
  formatAmountInput,
} from '../../ui/form/number-fields.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord, type FirstAttempt } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { UnknownRecordScreen } from '../../ui/screens/unknown-record-screen.tsx';
import { formatSpaceName, listTypeOptions } from './space-parts.tsx';

const formSchema = spaceFieldsSchema.extend({
  monthlyPriceOre: createAmountFieldSchema(spaceFieldsSchema.shape.monthlyPriceOre),
});

interface SpaceFormProps {
  initialValues: z.input<typeof formSchema>;
  onSave: (values: SpaceFields) => Promise<unknown>;
  firstAttempt?: FirstAttempt;
}

function SpaceForm({ initialValues, onSave, firstAttempt }: SpaceFormProps): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const form = useZodForm(formSchema, initialValues);
  const { control } = form;
  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(onSave(values))}
    >
      <ChoiceField
        control={control}
        name="type"
        label={t('spaces.type')}
        options={listTypeOptions(t)}
      />
      <TextField
        control={control}
        name="spaceNumber"
        label={t('spaces.number')}
        autoCorrect={false}
      />
      <AmountField
        control={control}
        name="monthlyPriceOre"
        label={t('spaces.monthlyPrice')}
        hint={t('spaces.priceHint')}
      />
      <SwitchField control={control} name="isOffered" label={t('spaces.isOffered')} />
    </FormScreen>
  );
}

export function NewSpaceScreen(): ReactNode {
  const { t } = useTranslation();
  const createSpace = useEndpointMutation(createSpaceEndpoint);
  const updateSpace = useEndpointMutation(updateSpaceEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<SpaceFields>({
    createRecord: (fields, id) => createSpace({ ...fields, id }),
    editRecord: (fields, spaceId) => updateSpace({ ...fields, spaceId, version: FIRST_VERSION }),
    describeRecord: (storedFields) => formatSpaceName(t, spaceFieldsSchema.parse(storedFields)),
  });
  return (
    <SpaceForm
      initialValues={{ type: 'outdoor', spaceNumber: '', monthlyPriceOre: '', isOffered: true }}
      onSave={submitRecord}
      firstAttempt={firstAttempt}
    />
  );
}

export function EditSpaceScreen(): ReactNode {
  const { spaceId } = useRouteParams<'EditSpace'>();
  const query = useEndpointQuery(getSpaceEndpoint, { spaceId });
  const updateSpace = useEndpointMutation(updateSpaceEndpoint);
  return (
    <VersionedFormLoader query={query}>
      {({ type, spaceNumber, monthlyPriceOre, isOffered, version }) =>
        type === 'unknown' ? (
          <UnknownRecordScreen />
        ) : (
          <SpaceForm
            initialValues={{
              type,
              spaceNumber,
              isOffered,
              monthlyPriceOre: formatAmountInput(monthlyPriceOre),
            }}
            onSave={(values) => updateSpace({ ...values, spaceId, version })}
          />
        )
      }
    </VersionedFormLoader>
  );
}
