import {
  createPledgeEndpoint,
  deletePledgeEndpoint,
  getPledgeEndpoint,
  pledgeFieldsSchema,
  updatePledgeEndpoint,
  type PledgeFields,
} from '@brf/contract/core/registers';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { DateTimeField, OptionalDateField } from '../../ui/form/date-time-field.tsx';
import { DeleteButton } from '../../ui/form/delete-button.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord, type FirstAttempt } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

interface PledgeFormProps {
  pledge: PledgeFields;
  onSave: (values: PledgeFields) => Promise<unknown>;
  onDelete?: () => Promise<unknown>;
  firstAttempt?: FirstAttempt;
}

function PledgeForm({ pledge, onSave, onDelete, firstAttempt }: PledgeFormProps): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const form = useZodForm(pledgeFieldsSchema, pledge);
  const { control } = form;
  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(onSave(values))}
    >
      <TextField
        control={control}
        name="lender"
        label={t('registers.lender')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="reference"
        label={t('registers.reference')}
        autoCorrect={false}
      />
      <DateTimeField
        control={control}
        name="pledgedOn"
        mode="date"
        label={t('registers.pledgedOn')}
      />
      <OptionalDateField
        control={control}
        name="releasedOn"
        switchLabel={t('registers.isReleased')}
        label={t('registers.releasedOn')}
      />
      {onDelete && (
        <DeleteButton
          question={t('registers.deletePledgeQuestion')}
          message={t('registers.deletePledgeHint')}
          onDelete={onDelete}
        />
      )}
    </FormScreen>
  );
}

export function NewPledgeScreen(): ReactNode {
  const { getToday } = useFormatters();
  const { apartmentId } = useRouteParams<'NewPledge'>();
  const createPledge = useEndpointMutation(createPledgeEndpoint);
  const updatePledge = useEndpointMutation(updatePledgeEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<PledgeFields>({
    createRecord: (fields, id) => createPledge({ ...fields, id, apartmentId }),
    editRecord: (fields, pledgeId) => updatePledge({ ...fields, pledgeId, version: FIRST_VERSION }),
    describeRecord: (storedFields) => pledgeFieldsSchema.parse(storedFields).lender,
  });
  return (
    <PledgeForm
      pledge={{ lender: '', reference: '', pledgedOn: getToday(), releasedOn: null }}
      onSave={submitRecord}
      firstAttempt={firstAttempt}
    />
  );
}

export function EditPledgeScreen(): ReactNode {
  const { pledgeId } = useRouteParams<'EditPledge'>();
  const query = useEndpointQuery(getPledgeEndpoint, { pledgeId });
  const updatePledge = useEndpointMutation(updatePledgeEndpoint);
  const deletePledge = useEndpointMutation(deletePledgeEndpoint);
  return (
    <VersionedFormLoader query={query}>
      {(pledge) => (
        <PledgeForm
          pledge={pledge}
          onSave={(values) => updatePledge({ ...values, pledgeId, version: pledge.version })}
          onDelete={() => deletePledge({ pledgeId })}
        />
      )}
    </VersionedFormLoader>
  );
}
