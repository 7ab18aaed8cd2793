import {
  billingSettingsSchema,
  getBillingSettingsEndpoint,
  taxableAccountSchema,
  updateBillingSettingsEndpoint,
  VAT_PERCENTAGES,
  type BillingSettings,
} from '@brf/contract/core/billing-settings';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField, OptionalDateField } from '../../ui/form/date-time-field.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  AmountField,
  createAmountFieldSchema,
  createIntegerFieldSchema,
  formatAmountInput,
  IntegerField,
} from '../../ui/form/number-fields.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { UnknownRecordScreen } from '../../ui/screens/unknown-record-screen.tsx';

const { shape } = billingSettingsSchema;
const settingsFormSchema = billingSettingsSchema.omit({ version: true }).extend({
  graceDayCount: createIntegerFieldSchema(shape.graceDayCount),
  reminderFeeOre: createAmountFieldSchema(shape.reminderFeeOre),
});
type SettingsControl = Control<
  z.input<typeof settingsFormSchema>,
  unknown,
  z.output<typeof settingsFormSchema>
>;

function VatRateFields({ control }: { control: SettingsControl }): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const { fields, append, remove } = useFieldArray({ control, name: 'vatRates' });
  return (
    <>
      <Caption>{t('billing.rules.vatHint')}</Caption>
      {fields.map(({ id, account }, index) => (
        <Section
          key={id}
          title={t(`billing.ledgerAccounts.${account}`)}
          action={{ label: t('common.delete'), onPress: () => remove(index) }}
        >
          <ChoiceField
            control={control}
            name={`vatRates.${index}.percent`}
            label={t('billing.rules.percent')}
            options={VAT_PERCENTAGES.map((value) => ({ value, label: `${value}\u00A0%` }))}
          />
          <DateTimeField
            control={control}
            name={`vatRates.${index}.startsOn`}
            mode="date"
            label={t('billing.rules.from')}
          />
        </Section>
      ))}
      <Section title={t('billing.rules.addRate')}>
        <ListGroup>
          {taxableAccountSchema.options.map((account) => (
            <ListRow
              key={account}
              title={t(`billing.ledgerAccounts.${account}`)}
              onPress={() => append({ account, startsOn: getToday(), percent: 25 })}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

function SettingsForm({ version, ...settings }: BillingSettings): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const updateSettings = useEndpointMutation(updateBillingSettingsEndpoint);
  const form = useZodForm(settingsFormSchema, {
    ...settings,
    graceDayCount: String(settings.graceDayCount),
    reminderFeeOre: formatAmountInput(settings.reminderFeeOre),
  });
  const { control } = form;
  const isRegistered = useWatch({ control, name: 'vatRegisteredFrom' }) !== null;
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(updateSettings({ ...values, version }))}
    >
      <SwitchField
        control={control}
        name="acceptsCardsForFees"
        label={t('billing.rules.cards')}
        hint={t('billing.rules.cardsHint')}
      />
      <Section title={t('billing.rules.reminders')} />
      <IntegerField control={control} name="graceDayCount" label={t('billing.rules.graceDays')} />
      <AmountField
        control={control}
        name="reminderFeeOre"
        label={t('billing.rules.reminderFee')}
        hint={t('billing.rules.reminderFeeHint')}
        invalidMessage={t('validation.maximum', { limit: '60 kr' })}
      />
      <OptionalDateField
        control={control}
        name="interestFrom"
        switchLabel={t('billing.rules.interest')}
        label={t('billing.rules.interestFrom')}
      />
      <Section title={t('billing.rules.vat')} />
      <OptionalDateField
        control={control}
        name="vatRegisteredFrom"
        switchLabel={t('billing.rules.isRegistered')}
        label={t('billing.rules.from')}
      />
      {isRegistered && <VatRateFields control={control} />}
    </FormScreen>
  );
}

export function BillingSettingsScreen(): ReactNode {
  const query = useEndpointQuery(getBillingSettingsEndpoint, {});
  return (
    <VersionedFormLoader query={query}>
      {(storedSettings) => {
        // Saving would drop a rate whose account this app version cannot decode.
        const { data: settings } = billingSettingsSchema.safeParse(storedSettings);
        return settings ? <SettingsForm {...settings} /> : <UnknownRecordScreen />;
      }}
    </VersionedFormLoader>
  );
}
