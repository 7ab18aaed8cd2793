import {
  roundFieldsSchema,
  windowFieldsSchema,
  type RoundFields,
} from '@brf/contract/modules/inspections';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import type { FirstAttempt } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { Column } from '../../ui/layout.tsx';

const entranceSchema = windowFieldsSchema.safeExtend({
  streetAddress: z.string(),
  isIncluded: z.boolean(),
});
export type EntranceValues = z.input<typeof entranceSchema>;

const formSchema = roundFieldsSchema
  .omit({ windows: true })
  .extend({ entrances: z.array(entranceSchema) });
type FormValues = z.input<typeof formSchema>;

interface RoundFormProps {
  initialValues: FormValues;
  submitLabel: string;
  /** Describes who is notified. */
  hint: string;
  onSave: (fields: RoundFields) => Promise<unknown>;
  firstAttempt?: FirstAttempt;
}

export function RoundForm({
  initialValues,
  submitLabel,
  hint,
  onSave,
  firstAttempt,
}: RoundFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const closeAfterSave = useCloseAfterSave();
  const form = useZodForm(formSchema, initialValues);
  const { control } = form;
  const entrances = useWatch({ control, name: 'entrances' });
  const [firstEntrance, ...otherEntrances] = entrances.filter(({ isIncluded }) => isIncluded);

  function copyPeriod({ date, startTime, endTime }: EntranceValues): void {
    form.setValue(
      'entrances',
      entrances.map((entrance) => ({ ...entrance, date, startTime, endTime })),
      { shouldDirty: true },
    );
  }

  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={submitLabel}
      isSubmitDisabled={firstEntrance === undefined}
      footerNote={
        <Caption>{firstEntrance === undefined ? t('inspections.chooseEntrance') : hint}</Caption>
      }
      onSubmit={({ entrances: values, ...fields }) =>
        closeAfterSave(
          onSave({ ...fields, windows: values.filter(({ isIncluded }) => isIncluded) }),
        )
      }
    >
      <TextField
        control={control}
        name="title"
        label={t('inspections.roundTitle')}
        placeholder={t('inspections.titleExample')}
      />
      <TextField
        control={control}
        name="instructions"
        label={t('inspections.instructions')}
        multiline
      />
      <TextField
        control={control}
        name="inspectorEmail"
        label={t('inspections.inspectorEmail')}
        hint={t('inspections.inspectorEmailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {entrances.map((entrance, index) => (
        <Column key={entrance.entranceId} gap="md">
          <SwitchField
            control={control}
            name={`entrances.${index}.isIncluded`}
            label={entrance.streetAddress || t('inspections.noAddress')}
          />
          {entrance.isIncluded && (
            <>
              <DateTimeField
                control={control}
                name={`entrances.${index}.date`}
                mode="date"
                minDate={today}
                label={t('inspections.date')}
              />
              <DateTimeField
                control={control}
                name={`entrances.${index}.startTime`}
                mode="time"
                label={t('inspections.startTime')}
              />
              <DateTimeField
                control={control}
                name={`entrances.${index}.endTime`}
                mode="time"
                label={t('inspections.endTime')}
              />
            </>
          )}
          {entrance === firstEntrance && otherEntrances.length > 0 && (
            <TextButton label={t('inspections.copyPeriod')} onPress={() => copyPeriod(entrance)} />
          )}
        </Column>
      ))}
    </FormScreen>
  );
}
