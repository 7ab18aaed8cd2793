import {
  assignSpaceEndpoint,
  getSpaceEndpoint,
  listConvertibleExtrasEndpoint,
  setContractEndEndpoint,
  type Space,
} from '@brf/contract/modules/spaces';
import { addDays } from '@brf/contract/values/dates';
import { dateSchema } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { apartmentChoiceSchema, ApartmentField } from '../../core/households/apartment-field.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { DateTimeField, OptionalDateField } from '../../ui/form/date-time-field.tsx';
import { FormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { RadioField } from '../../ui/form/radio-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { formatSpaceName } from './space-parts.tsx';

const assignmentSchema = assignSpaceEndpoint.input
  .pick({ startsOn: true, reason: true, replacedItemId: true })
  .extend({ apartment: apartmentChoiceSchema });
type Assignment = z.infer<typeof assignmentSchema>;

/** Renders nothing if the household has no recurring extra. */
function ReplacedExtraField({
  control,
  apartmentId,
}: {
  control: Control<Assignment, unknown, Assignment>;
  apartmentId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { data: extras = [] } = useEndpointQuery(listConvertibleExtrasEndpoint, { apartmentId });
  if (extras.length === 0) {
    return null;
  }
  return (
    <RadioField
      control={control}
      name="replacedItemId"
      label={t('spaces.replacedExtra')}
      hint={t('spaces.replacedExtraHint')}
      options={[
        { value: null, label: t('spaces.noExtra') },
        ...extras.map(({ id, description, amountOre }) => ({
          value: id,
          label: joinDetails(description, formatAmount(amountOre)),
        })),
      ]}
    />
  );
}

function AssignmentForm({ space }: { space: Space }): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDate } = useFormatters();
  const closeAfterSave = useCloseAfterSave();
  const assignSpace = useEndpointMutation(assignSpaceEndpoint);
  const setContractEnd = useEndpointMutation(setContractEndEndpoint);
  const firstFreeDay = space.contracts.at(-1)?.endsOn ?? getToday();
  const form = useZodForm(assignmentSchema, {
    startsOn: firstFreeDay,
    reason: '',
    replacedItemId: null,
  });
  const { control } = form;
  const apartmentId: string | undefined = useWatch({ control, name: 'apartment.id' });
  const { resetField } = form;
  useEffect(() => resetField('replacedItemId'), [apartmentId, resetField]);
  const storedStartsOn = useRef(firstFreeDay);
  const { submitRecord, firstAttempt } = useNewRecord<Assignment>({
    createRecord: ({ apartment, ...fields }, id) =>
      closeAfterSave(assignSpace({ ...fields, id, spaceId: space.id, apartmentId: apartment.id })),
    describeRecord(storedFields) {
      storedStartsOn.current = assignSpaceEndpoint.input.parse(storedFields).startsOn;
      return joinDetails(formatSpaceName(t, space), formatDate(storedStartsOn.current));
    },
    cancelRecord: (contractId) => setContractEnd({ contractId, endsOn: storedStartsOn.current }),
  });
  return (
    <FormScreen
      form={form}
      submitLabel={t('spaces.assign')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
    >
      <ApartmentField control={control} name="apartment" label={formatSpaceName(t, space)} />
      <DateTimeField
        control={control}
        name="startsOn"
        mode="date"
        label={t('spaces.firstDay')}
        hint={t('spaces.firstDayHint')}
      />
      {apartmentId !== undefined && (
        <ReplacedExtraField control={control} apartmentId={apartmentId} />
      )}
      <TextField
        control={control}
        name="reason"
        label={t('spaces.reason')}
        hint={t('spaces.reasonHint')}
      />
    </FormScreen>
  );
}

export function AssignSpaceScreen(): ReactNode {
  const { spaceId } = useRouteParams<'AssignSpace'>();
  const query = useEndpointQuery(getSpaceEndpoint, { spaceId });
  return <FormLoader query={query}>{(space) => <AssignmentForm space={space} />}</FormLoader>;
}

const endSchema = z.object({ lastDay: dateSchema.nullable() });

export function ContractEndScreen(): ReactNode {
  const { t } = useTranslation();
  const { contractId, startsOn, endsOn } = useRouteParams<'ContractEnd'>();
  const closeAfterSave = useCloseAfterSave();
  const setContractEnd = useEndpointMutation(setContractEndEndpoint);
  const form = useZodForm(endSchema, { lastDay: endsOn && addDays(endsOn, -1) });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={({ lastDay }) =>
        closeAfterSave(setContractEnd({ contractId, endsOn: lastDay && addDays(lastDay, 1) }))
      }
    >
      <OptionalDateField
        control={form.control}
        name="lastDay"
        switchLabel={t('spaces.hasEnd')}
        label={t('spaces.lastDay')}
        hint={t('spaces.endHint')}
      />
      <ConfirmationButton
        variant="danger"
        label={t('spaces.cancelContract')}
        question={t('spaces.cancelContractQuestion')}
        message={t('spaces.cancelContractHint')}
        onConfirm={() => closeAfterSave(setContractEnd({ contractId, endsOn: startsOn }))}
      />
    </FormScreen>
  );
}
