import {
  getStoreEndpoint,
  groceryModeSchema,
  MAX_WINDOW_RULE_COUNT,
  storeSettingsSchema,
  updateStoreSettingsEndpoint,
  windowRuleSchema,
  type Store,
} from '@brf/contract/modules/groceries/store';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { ErrorText } from '../../ui/feedback/error-text.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  AmountField,
  createAmountFieldSchema,
  createIntegerFieldSchema,
  formatAmountInput,
  IntegerField,
} from '../../ui/form/number-fields.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { WeekdaysField } from '../../ui/form/weekdays-field.tsx';
import { Card } from '../../ui/layout.tsx';

const ruleFormSchema = windowRuleSchema.extend({
  capacity: createIntegerFieldSchema(windowRuleSchema.shape.capacity),
  deadlineHours: createIntegerFieldSchema(windowRuleSchema.shape.deadlineHours),
});

const formSchema = z.object({
  deliveryFeeOre: createAmountFieldSchema(storeSettingsSchema.shape.deliveryFeeOre),
  windowRules: z.array(ruleFormSchema).pipe(storeSettingsSchema.shape.windowRules),
});

const NEW_RULE: z.input<typeof ruleFormSchema> = {
  mode: 'delivery',
  weekdays: [1, 2, 3, 4, 5],
  startTime: '17:00',
  endTime: '19:00',
  capacity: '10',
  deadlineHours: '4',
};

interface RuleFieldsProps {
  control: Control<z.input<typeof formSchema>, unknown, z.output<typeof formSchema>>;
  index: number;
}

function RuleFields({ control, index }: RuleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const path = `windowRules.${index}` as const;
  return (
    <Card>
      <ChoiceField
        control={control}
        name={`${path}.mode`}
        label={t('groceries.admin.mode')}
        options={groceryModeSchema.options.map((value) => ({
          value,
          label: t(`groceries.modes.${value}`),
        }))}
      />
      <WeekdaysField
        control={control}
        name={`${path}.weekdays`}
        label={t('groceries.admin.weekdays')}
      />
      {(['startTime', 'endTime'] as const).map((name) => (
        <DateTimeField
          key={name}
          control={control}
          name={`${path}.${name}`}
          mode="time"
          label={t(`groceries.admin.${name}`)}
        />
      ))}
      {(['capacity', 'deadlineHours'] as const).map((name) => (
        <IntegerField
          key={name}
          control={control}
          name={`${path}.${name}`}
          label={t(`groceries.admin.${name}`)}
        />
      ))}
    </Card>
  );
}

function StoreSettingsForm({ supplierId, deliveryFeeOre, windowRules, version }: Store): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const updateSettings = useEndpointMutation(updateStoreSettingsEndpoint);
  const form = useZodForm(formSchema, {
    deliveryFeeOre: formatAmountInput(deliveryFeeOre),
    windowRules: windowRules.map((rule) => ({
      ...rule,
      mode: rule.mode === 'unknown' ? undefined : rule.mode,
      capacity: String(rule.capacity),
      deadlineHours: String(rule.deadlineHours),
    })),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'windowRules' });
  const rulesError = useFormState({ control }).errors.windowRules;
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(settings) => closeAfterSave(updateSettings({ ...settings, supplierId, version }))}
    >
      <AmountField
        control={control}
        name="deliveryFeeOre"
        label={t('groceries.deliveryFee')}
        invalidMessage={t('groceries.admin.feeInvalid')}
      />
      {fields.map(({ id }, index) => (
        <Section
          key={id}
          title={t('groceries.admin.windowRule', { number: index + 1 })}
          action={{ label: t('common.delete'), onPress: () => remove(index) }}
        >
          <RuleFields control={control} index={index} />
        </Section>
      ))}
      {(rulesError?.root ?? rulesError)?.type === 'custom' && (
        <ErrorText message={t('groceries.admin.duplicateStart')} />
      )}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('groceries.admin.addWindowRule')}
        onPress={() => append(NEW_RULE, { shouldFocus: false })}
        isDisabled={fields.length >= MAX_WINDOW_RULE_COUNT}
      />
    </FormScreen>
  );
}

export function StoreSettingsScreen(): ReactNode {
  const query = useEndpointQuery(getStoreEndpoint, {});
  return (
    <VersionedFormLoader query={query}>
      {({ store }) => store && <StoreSettingsForm {...store} />}
    </VersionedFormLoader>
  );
}
