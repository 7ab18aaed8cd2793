import { addDays } from '@brf/contract/values/dates';
import { dateSchema } from '@brf/contract/values/fields';
import { createSubletEndpoint, setSubletEndEndpoint } from '@brf/contract/workflows/sublets';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useFollowingEndDate } from '../../ui/form/use-following-end-date.ts';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const endFormSchema = z.object({ lastDay: dateSchema });
const subletFormSchema = createSubletEndpoint.input
  .pick({ subtenantName: true, startsOn: true, isWholeApartment: true })
  .extend(endFormSchema.shape);

export function NewSubletScreen(): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDateRange } = useFormatters();
  const today = getToday();
  const { apartmentId } = useRouteParams<'NewSublet'>();

  const closeAfterSave = useCloseAfterSave();
  const createSublet = useEndpointMutation(createSubletEndpoint);
  const setSubletEnd = useEndpointMutation(setSubletEndEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<z.output<typeof subletFormSchema>>({
    createRecord: ({ lastDay, ...fields }, id) =>
      closeAfterSave(createSublet({ ...fields, id, apartmentId, endsOn: addDays(lastDay, 1) })),
    cancelRecord: (subletId) => setSubletEnd({ subletId, endsOn: today }),
    describeRecord(storedFields) {
      const { subtenantName, startsOn, endsOn } = createSubletEndpoint.input.parse(storedFields);
      return joinDetails(subtenantName, formatDateRange(startsOn, addDays(endsOn, -1)));
    },
  });
  const form = useZodForm(subletFormSchema, {
    subtenantName: '',
    startsOn: today,
    lastDay: addDays(today, 364),
    isWholeApartment: true,
  });
  const { control } = form;
  useFollowingEndDate(form, 'startsOn', 'lastDay');
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
    >
      <Notice message={t('sublets.boardHint')} />
      <TextField
        control={control}
        name="subtenantName"
        label={t('sublets.subtenantName')}
        autoCapitalize="words"
      />
      <DateTimeField control={control} name="startsOn" mode="date" label={t('sublets.firstDay')} />
      <DateTimeField control={control} name="lastDay" mode="date" label={t('sublets.lastDay')} />
      <SwitchField
        control={control}
        name="isWholeApartment"
        label={t('sublets.wholeApartment')}
        hint={t('sublets.wholeApartmentHint')}
      />
    </FormScreen>
  );
}

export function SubletEndScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const { id: subletId, subtenantName, startsOn, endsOn } = useRouteParams<'SubletEnd'>();
  const closeAfterSave = useCloseAfterSave();
  const setSubletEnd = useEndpointMutation(setSubletEndEndpoint);
  const form = useZodForm(endFormSchema, { lastDay: addDays(endsOn, -1) });
  const lastDay = useWatch({ control: form.control, name: 'lastDay' });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={() => closeAfterSave(setSubletEnd({ subletId, endsOn: addDays(lastDay, 1) }))}
    >
      <DateTimeField
        control={form.control}
        name="lastDay"
        mode="date"
        label={t('sublets.lastDay')}
        hint={subtenantName}
      />
      {(lastDay < today || lastDay < startsOn) && (
        <Notice tone="danger" message={t('sublets.endsNow')} />
      )}
      <ConfirmationButton
        variant="danger"
        label={t('sublets.cancel')}
        question={t('sublets.cancelQuestion')}
        message={t('sublets.endsNow')}
        onConfirm={() => closeAfterSave(setSubletEnd({ subletId, endsOn: startsOn }))}
      />
    </FormScreen>
  );
}
