import { appointOfficerEndpoint, changeRoleEndpoint } from '@brf/contract/core/associations';
import { officeSchema } from '@brf/contract/protocol/access';
import { addDays } from '@brf/contract/values/dates';
import { dateSchema, emailSchema } from '@brf/contract/values/fields';
import type { ReactNode } from 'react';
import { FormProvider, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { EmailField } from '../../core/accounts/email-field.tsx';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Avatar } from '../../ui/content/avatar.tsx';
import { Text } from '../../ui/content/text.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { OptionalDateField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';

const termSchema = z.object({
  role: changeRoleEndpoint.input.shape.role,
  endsOn: dateSchema.nullable(),
});
const appointmentSchema = termSchema.extend({ email: emailSchema, role: officeSchema });
type Term = z.infer<typeof termSchema>;

const DEFAULT_TERM_DAYS = 365;

function getEndsOn({ role, endsOn }: Term): string | null {
  return role === 'resident' ? null : endsOn;
}

/** It requires a `FormProvider`. */
function TermFields({ roles }: { roles: Term['role'][] }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<Term>();
  const { getToday } = useFormatters();
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <ChoiceField
        control={control}
        name="role"
        label={t('memberships.role')}
        hint={t(`memberships.roleHints.${role}`)}
        options={roles.map((value) => ({
          value,
          label:
            value === 'resident' ? t('memberships.noOffice') : t(`associations.roles.${value}`),
        }))}
      />
      {role !== 'resident' && (
        <OptionalDateField
          control={control}
          name="endsOn"
          switchLabel={t('memberships.hasEndDate')}
          label={t('memberships.endDate')}
          initialDate={addDays(getToday(), DEFAULT_TERM_DAYS)}
        />
      )}
    </>
  );
}

export function ChangeRoleScreen(): ReactNode {
  const { t } = useTranslation();
  const {
    id: membershipId,
    name,
    email,
    role,
    roleEndsOn,
    apartmentNumber,
  } = useRouteParams<'ChangeRole'>();
  const closeAfterSave = useCloseAfterSave();
  const changeRole = useEndpointMutation(changeRoleEndpoint);
  const form = useZodForm(termSchema, {
    role: officeSchema.safeParse(role).data ?? 'resident',
    endsOn: roleEndsOn,
  });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(term) =>
        closeAfterSave(changeRole({ membershipId, role: term.role, endsOn: getEndsOn(term) }))
      }
    >
      <ListGroup>
        <ListRow
          leading={<Avatar name={email ?? name} />}
          title={email ?? name}
          subtitle={
            apartmentNumber === null
              ? t('memberships.externalHint')
              : t('common.apartment', { apartmentNumber })
          }
        />
      </ListGroup>
      <FormProvider {...form}>
        <TermFields roles={termSchema.shape.role.options} />
      </FormProvider>
    </FormScreen>
  );
}

export function AppointOfficerScreen(): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const appointOfficer = useEndpointMutation(appointOfficerEndpoint);
  const form = useZodForm(appointmentSchema, {
    email: '',
    role: 'auditor',
    endsOn: null,
  });
  return (
    <FormScreen
      form={form}
      submitLabel={t('memberships.sendAppointment')}
      onSubmit={(values) =>
        closeAfterSave(
          appointOfficer({ email: values.email, role: values.role, endsOn: getEndsOn(values) }),
        )
      }
    >
      <Text colour="textMuted">{t('memberships.appointHint')}</Text>
      <EmailField control={form.control} name="email" />
      <FormProvider {...form}>
        <TermFields roles={officeSchema.options} />
      </FormProvider>
    </FormScreen>
  );
}
