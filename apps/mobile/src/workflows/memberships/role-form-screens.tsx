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
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';

const termSchema = z.object({
  role: changeRoleEndpoint.input.shape.role,
  hasEndDate: z.boolean(),
  endDate: dateSchema,
});
const appointmentSchema = termSchema.extend({ email: emailSchema, role: officeSchema });
type Term = z.infer<typeof termSchema>;

const DEFAULT_TERM_DAYS = 365;

function getEndsOn({ role, hasEndDate, endDate }: Term): string | null {
  return role !== 'resident' && hasEndDate ? endDate : null;
}

/** It requires a `FormProvider`. */
function TermFields({ roles }: { roles: Term['role'][] }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<Term>();
  const [role, hasEndDate] = useWatch({ control, name: ['role', 'hasEndDate'] });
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
        <SwitchField control={control} name="hasEndDate" label={t('memberships.hasEndDate')} />
      )}
      {role !== 'resident' && hasEndDate && (
        <DateTimeField
          control={control}
          name="endDate"
          mode="date"
          label={t('memberships.endDate')}
        />
      )}
    </>
  );
}

export function ChangeRoleScreen(): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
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
    hasEndDate: roleEndsOn !== null,
    endDate: roleEndsOn ?? addDays(getToday(), DEFAULT_TERM_DAYS),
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
  const { getToday } = useFormatters();
  const closeAfterSave = useCloseAfterSave();
  const appointOfficer = useEndpointMutation(appointOfficerEndpoint);
  const form = useZodForm(appointmentSchema, {
    email: '',
    role: 'auditor',
    hasEndDate: false,
    endDate: addDays(getToday(), DEFAULT_TERM_DAYS),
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
