import {
  createRegisterEntryEndpoint,
  editableRelationSchema,
  getRegisterEntryEndpoint,
  personKindSchema,
  registerEntryFieldsSchema,
  updateRegisterEntryEndpoint,
  type RegisterEntryFields,
} from '@brf/contract/core/registers';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { formatPhone } from '@brf/contract/values/phone';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { OptionalDateField } from '../../ui/form/date-time-field.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  createDecimalFieldSchema,
  DecimalField,
  formatDecimal,
} from '../../ui/form/number-fields.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord, type FirstAttempt } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { UnknownRecordScreen } from '../../ui/screens/unknown-record-screen.tsx';
import { EmailField } from '../accounts/email-field.tsx';
import { PhoneField } from '../accounts/phone-field.tsx';

const entryFormSchema = registerEntryFieldsSchema.extend({
  ownershipShare: createDecimalFieldSchema(registerEntryFieldsSchema.shape.ownershipShare),
});

const newEntry: RegisterEntryFields = {
  kind: 'individual',
  name: '',
  postalAddress: '',
  email: '',
  phone: '',
  prefersPaper: false,
  isProtected: false,
  relation: 'owner',
  ownershipShare: null,
  startsOn: null,
  endsOn: null,
};

interface EntryFormProps {
  entry: RegisterEntryFields;
  onSave: (values: RegisterEntryFields) => Promise<unknown>;
  firstAttempt?: FirstAttempt;
}

function EntryForm({ entry, onSave, firstAttempt }: EntryFormProps): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const form = useZodForm(entryFormSchema, {
    ...entry,
    phone: formatPhone(entry.phone),
    ownershipShare: formatDecimal(entry.ownershipShare),
  });
  const { control } = form;
  const relation = useWatch({ control, name: 'relation' });
  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(onSave(values))}
    >
      <TextField control={control} name="name" label={t('registers.name')} autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="kind"
        label={t('registers.kind')}
        options={personKindSchema.options.map((value) => ({
          value,
          label: t(`registers.kinds.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="relation"
        label={t('registers.relation')}
        options={editableRelationSchema.options.map((value) => ({
          value,
          label: t(`registers.relations.${value}`),
        }))}
      />
      {relation === 'owner' && (
        <DecimalField
          control={control}
          name="ownershipShare"
          label={t('registers.ownershipShare')}
          hint={t('registers.ownershipShareHint')}
        />
      )}
      <EmailField control={control} name="email" />
      <PhoneField control={control} name="phone" />
      <TextField
        control={control}
        name="postalAddress"
        label={t('registers.postalAddress')}
        hint={t('registers.postalAddressHint')}
      />
      <SwitchField control={control} name="prefersPaper" label={t('registers.prefersPaper')} />
      <SwitchField
        control={control}
        name="isProtected"
        label={t('registers.protectedIdentity')}
        hint={t('registers.protectedHint')}
      />
      <OptionalDateField
        control={control}
        name="startsOn"
        switchLabel={t('registers.hasOwnStart')}
        label={t('registers.startsOn')}
      />
      <OptionalDateField
        control={control}
        name="endsOn"
        switchLabel={t('registers.hasOwnEnd')}
        label={t('registers.endsOn')}
        hint={t('registers.endsOnHint')}
      />
    </FormScreen>
  );
}

export function NewRegisterEntryScreen(): ReactNode {
  const { householdId } = useRouteParams<'NewRegisterEntry'>();
  const createEntry = useEndpointMutation(createRegisterEntryEndpoint);
  const updateEntry = useEndpointMutation(updateRegisterEntryEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<RegisterEntryFields>({
    createRecord: (fields, id) => createEntry({ ...fields, id, householdId }),
    editRecord: (fields, entryId) => updateEntry({ ...fields, entryId, version: FIRST_VERSION }),
    describeRecord: (storedFields) => registerEntryFieldsSchema.parse(storedFields).name,
  });
  return <EntryForm entry={newEntry} onSave={submitRecord} firstAttempt={firstAttempt} />;
}

export function EditRegisterEntryScreen(): ReactNode {
  const { entryId } = useRouteParams<'EditRegisterEntry'>();
  const query = useEndpointQuery(getRegisterEntryEndpoint, { entryId });
  const updateEntry = useEndpointMutation(updateRegisterEntryEndpoint);
  return (
    <VersionedFormLoader query={query}>
      {({ kind, relation, ...entry }) =>
        kind === 'unknown' || relation === 'unknown' ? (
          <UnknownRecordScreen />
        ) : (
          <EntryForm
            entry={{
              ...entry,
              kind,
              relation: editableRelationSchema.catch('co_resident').parse(relation),
            }}
            onSave={(values) => updateEntry({ ...values, entryId, version: entry.version })}
          />
        )
      }
    </VersionedFormLoader>
  );
}
