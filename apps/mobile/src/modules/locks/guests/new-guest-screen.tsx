import {
  createGuestAccessEndpoint,
  getDoorEndpoint,
  type IssuedGuestAccess,
  type Lock,
} from '@brf/contract/modules/locks';
import { addDays } from '@brf/contract/values/dates';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { ChoiceField } from '../../../ui/form/choice-field.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useFollowingEndDate } from '../../../ui/form/use-following-end-date.ts';
import { useNewRecord } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { DoorScreen } from '../door-screen.tsx';
import { useDeviceAuthentication } from '../use-device-authentication.ts';
import { guestFormSchema, type GuestFormValues } from './guest-form-schema.ts';
import { GuestTimeFields } from './guest-time-fields.tsx';
import { ShareGuestScreen } from './share-guest-screen.tsx';

/** Undefined if the resident must choose, because no name identifies the front door. */
function getDefaultLockId(locks: Lock[]): string | undefined {
  return (locks.length === 1 ? locks[0] : locks.find((lock) => lock.isFrontDoor))?.id;
}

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
  const form = useZodForm(guestFormSchema, {
    guestName: '',
    lockId: getDefaultLockId(locks),
    startsNow: true,
    date: today,
    time: getCurrentTime(),
    duration: 2,
    endDate: addDays(today, 1),
    endTime: '12:00',
    hasKeypadCode: false,
  });
  const { control } = form;
  useFollowingEndDate(form, 'date', 'endDate');
  const lockId = useWatch({ control, name: 'lockId' });
  const hasKeypad = locks.some((lock) => lock.id === lockId && lock.hasKeypad);

  async function createAccess(values: GuestFormValues, id: string): Promise<void> {
    const { guestName, date, time, duration, endDate, endTime } = values;
    const access = await createGuestAccess({
      id,
      guestName,
      lockId: values.lockId,
      start: values.startsNow ? null : { date, time },
      end: duration === 'untilEnd' ? { date: endDate, time: endTime } : { durationHours: duration },
      hasKeypadCode: hasKeypad && values.hasKeypadCode,
    });
    onCreated(access);
  }

  // The server replaces an access whose id is repeated, so there is no first attempt to show.
  const { submitRecord } = useNewRecord({ createRecord: createAccess });

  async function authenticateAndSubmit(values: GuestFormValues): Promise<void> {
    if (
      await authenticateUser(t('locks.authenticationReasons.guest', { name: values.guestName }))
    ) {
      await submitRecord(values);
    }
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('locks.createAccess')}
      onSubmit={authenticateAndSubmit}
      canLeave={false}
    >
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
      <GuestTimeFields control={control} />
      {hasKeypad && (
        <ChoiceField
          control={control}
          name="hasKeypadCode"
          label={t('locks.guestOpensWith')}
          options={[
            { value: false, label: t('locks.linkOnly') },
            { value: true, label: t('locks.linkAndKeypad') },
          ]}
        />
      )}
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
