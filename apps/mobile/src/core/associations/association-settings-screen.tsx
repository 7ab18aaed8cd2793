import { getSessionEndpoint, type ActiveMembership } from '@brf/contract/core/accounts';
import { updateAssociationEndpoint } from '@brf/contract/core/associations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const SUGGESTED_TIME_ZONES = ['Europe/Stockholm', 'Europe/Helsinki', 'Europe/London'];

function AssociationForm({ association }: Pick<ActiveMembership, 'association'>): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();

  const updateAssociation = useEndpointMutation(updateAssociationEndpoint);
  const form = useZodForm(updateAssociationEndpoint.input, association);
  const timeZones = [...new Set([...SUGGESTED_TIME_ZONES, association.timeZone])];

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(updateAssociation(values))}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('associations.name')}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="organisationNumber"
        label={t('associations.organisationNumber')}
        invalidMessage={t('associations.organisationNumberInvalid')}
        inputMode="numeric"
      />
      <ChoiceField
        control={form.control}
        name="timeZone"
        label={t('associations.timeZone')}
        options={timeZones.map((value) => ({
          value,
          label: t(`associations.timeZones.${value}`, { defaultValue: value }),
        }))}
      />
    </FormScreen>
  );
}

export function AssociationSettingsScreen(): ReactNode {
  const query = useEndpointQuery(getSessionEndpoint, {});
  return (
    <VersionedFormLoader query={query}>
      {({ membership }) => membership && <AssociationForm association={membership.association} />}
    </VersionedFormLoader>
  );
}
