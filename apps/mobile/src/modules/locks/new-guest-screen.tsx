import {
  createGuestAccessEndpoint,
  getDoorEndpoint,
  MAX_GUEST_DAYS_AHEAD,
  type IssuedGuestAccess,
  type Lock,
} from '@brf/contract/modules/locks';
import { addDays } from '@brf/contract/values/dates';
import { dateSchema, timeSchema } from '@brf/contract/values/fields';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { DoorScreen } from './door-screen.tsx';
import { ShareGuestScreen } from './share-guest-screen.tsx';
import { useDeviceAuthentication } from './use-device-authentication.ts';

const HOUR_COUNTS = [1, 2, 4, 8];
const DAY_COUNTS = [1, 2, 3, 7];

const formSchema = createGuestAccessEndpoint.input
  .omit({ id: true, start: true })
  .extend({ startsNow: z.boolean(), date: dateSchema, time: timeSchema });

interface GuestFormProps {
  locks: Lock[];
  onCreated: (access: IssuedGuestAccess) => void;
}

function GuestForm({ locks, onCreated }: GuestFormProps): ReactNode {
  const { t } = useTranslation();
  const { getToday, getCurrentTime } = useFormatters();

  const authenticateUser = useDeviceAuthentication();
  const createGuestAccess = useEndpointMutation(createGuestAccessEndpoint);
  const today = getToday();
  const form = useZodForm(formSchema, {
    guestName: '',
    lockId: locks[0]?.id,
    startsNow: true,
    date: today,
    time: getCurrentTime(),
    durationHours: 2,
  });
  const { control } = form;
  const hasStartFields = !useWatch({ control, name: 'startsNow' });

  async function createAccess(
    { startsNow, date, time, ...fields }: z.output<typeof formSchema>,
    id: string,
  ): Promise<void> {
    onCreated(await createGuestAccess({ ...fields, id, start: startsNow ? null : { date, time } }));
  }

  // The server replaces an access whose id is repeated, so there is no first attempt to show.
  const { submitRecord } = useNewRecord({ createRecord: createAccess });

  async function authenticateAndSubmit(values: z.output<typeof formSchema>): Promise<void> {
    if (
      await authenticateUser(t('locks.authenticationReasons.guest', { name: values.guestName }))
    ) {
      await submitRecord(values);
    }
  }

  return (
    <FormScreen form={form} submitLabel={t('locks.createAccess')} onSubmit={authenticateAndSubmit}>
      <TextField
        control={control}
        name="guestName"
        label={t('locks.guestName')}
        hint={t('locks.guestNameHint')}
        autoCapitalize="words"
      />
      {locks.length > 1 && (
        <ChoiceField
          control={control}
          name="lockId"
          label={t('locks.title')}
          options={locks.map((lock) => ({ value: lock.id, label: lock.name }))}
        />
      )}
      <ChoiceField
        control={control}
        name="startsNow"
        label={t('locks.starts')}
        options={[
          { value: true, label: t('locks.now') },
          { value: false, label: t('locks.later') },
        ]}
      />
      {hasStartFields && (
        <>
          <DateTimeField
            control={control}
            name="date"
            mode="date"
            label={t('locks.date')}
            minDate={today}
            maxDate={addDays(today, MAX_GUEST_DAYS_AHEAD)}
          />
          <DateTimeField control={control} name="time" mode="time" label={t('locks.time')} />
        </>
      )}
      <ChoiceField
        control={control}
        name="durationHours"
        label={t('locks.duration')}
        options={[
          ...HOUR_COUNTS.map((count) => ({ value: count, label: t('locks.hours', { count }) })),
          ...DAY_COUNTS.map((count) => ({ value: count * 24, label: t('locks.days', { count }) })),
        ]}
      />
    </FormScreen>
  );
}

export function NewGuestScreen(): ReactNode {
  const locks = useEndpointQuery(getDoorEndpoint, {}).data?.locks ?? [];
  const [access, setAccess] = useState<IssuedGuestAccess | null>(null);
  if (access !== null) {
    return <ShareGuestScreen access={access} />;
  }
  // The Door screen shows why there are no locks: loading, none installed, or no approval.
  return locks.length === 0 ? <DoorScreen /> : <GuestForm locks={locks} onCreated={setAccess} />;
}
