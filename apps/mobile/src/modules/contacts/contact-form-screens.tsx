import {
  contactFieldsSchema,
  createContactEndpoint,
  editableContactKindSchema,
  getContactEndpoint,
  hasRequiredPhone,
  updateContactEndpoint,
  type ContactFields,
} from '@brf/contract/modules/contacts';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import { createIssueParams } from '@brf/contract/values/issue-causes';
import { formatPhone } from '@brf/contract/values/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { EmailField } from '../../core/accounts/email-field.tsx';
import { PhoneField } from '../../core/accounts/phone-field.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord, type FirstAttempt } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { UnknownRecordScreen } from '../../ui/screens/unknown-record-screen.tsx';

const formSchema = contactFieldsSchema.refine(hasRequiredPhone, {
  path: ['phone'],
  params: createIssueParams('emergencyPhoneMissing'),
});

interface ContactFormProps {
  firstAttempt?: FirstAttempt;
  defaultValues: ContactFields;
  onSave: (fields: ContactFields) => Promise<unknown>;
}

function ContactForm({ defaultValues, onSave, firstAttempt }: ContactFormProps): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const form = useZodForm(formSchema, defaultValues);

  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={t('common.save')}
      onSubmit={(fields) => closeAfterSave(onSave(fields))}
    >
      <ChoiceField
        control={form.control}
        name="kind"
        label={t('contacts.kind')}
        hint={t('contacts.kindHint')}
        options={editableContactKindSchema.options.map((value) => ({
          value,
          label: t(`contacts.kinds.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="name"
        label={t('accounts.name')}
        autoCapitalize="words"
      />
      <TextField control={form.control} name="description" label={t('contacts.description')} />
      <PhoneField control={form.control} name="phone" />
      <EmailField control={form.control} name="email" />
    </FormScreen>
  );
}

export function NewContactScreen(): ReactNode {
  const createContact = useEndpointMutation(createContactEndpoint);
  const updateContact = useEndpointMutation(updateContactEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<ContactFields>({
    createRecord: (fields, id) => createContact({ ...fields, id }),
    editRecord: (fields, contactId) =>
      updateContact({ ...fields, contactId, version: FIRST_VERSION }),
    describeRecord(storedFields) {
      const { name, phone, email } = contactFieldsSchema.parse(storedFields);
      return joinDetails(name, formatPhone(phone), email);
    },
  });

  return (
    <ContactForm
      defaultValues={{ kind: 'board', name: '', description: '', phone: '', email: '' }}
      onSave={submitRecord}
      firstAttempt={firstAttempt}
    />
  );
}

export function EditContactScreen(): ReactNode {
  const { contactId } = useRouteParams<'EditContact'>();
  const query = useEndpointQuery(getContactEndpoint, { contactId });
  const updateContact = useEndpointMutation(updateContactEndpoint);
  return (
    <VersionedFormLoader query={query}>
      {({ kind, ...contact }) =>
        kind === 'unknown' ? (
          <UnknownRecordScreen />
        ) : (
          <ContactForm
            defaultValues={{ ...contact, kind, phone: formatPhone(contact.phone) }}
            onSave={(fields) => updateContact({ ...fields, contactId, version: contact.version })}
          />
        )
      }
    </VersionedFormLoader>
  );
}
