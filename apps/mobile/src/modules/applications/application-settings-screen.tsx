import {
  applicationSettingsSchema,
  getApplicationSettingsEndpoint,
  updateApplicationSettingsEndpoint,
} from '@brf/contract/modules/applications';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { formatAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useIsModuleEnabled } from '../../api/session-context.ts';
import { Section } from '../../ui/content/section.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  AmountField,
  createDecimalFieldSchema,
  createOptionalAmountFieldSchema,
  DecimalField,
  formatAmountInput,
  formatDecimal,
} from '../../ui/form/number-fields.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const { shape } = applicationSettingsSchema;
const formSchema = applicationSettingsSchema.omit({ version: true }).extend({
  subletFeePercent: createDecimalFieldSchema(shape.subletFeePercent.nullable()),
  transferFeePercent: createDecimalFieldSchema(shape.transferFeePercent.nullable()),
  netDebtOre: createOptionalAmountFieldSchema(shape.netDebtOre),
});

function SettingsForm({
  settings,
}: {
  settings: EndpointOutput<typeof getApplicationSettingsEndpoint>;
}): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const hasFees = useIsModuleEnabled('fees');
  const updateSettings = useEndpointMutation(updateApplicationSettingsEndpoint);
  const { version, priceBaseAmount, netDebtOre } = settings;
  const form = useZodForm(formSchema, {
    ...settings,
    subletFeePercent: formatDecimal(settings.subletFeePercent),
    transferFeePercent: formatDecimal(settings.transferFeePercent),
    netDebtOre: formatAmountInput(netDebtOre),
  });
  const { control } = form;
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) =>
        closeAfterSave(
          updateSettings({
            ...values,
            version,
            subletFeePercent: values.subletFeePercent ?? 0,
            transferFeePercent: values.transferFeePercent ?? 0,
          }),
        )
      }
    >
      <Notice
        message={t('applications.settings.feesHint', {
          year: priceBaseAmount.year,
          amount: formatAmount(priceBaseAmount.amountOre),
        })}
      />
      {!hasFees && <Notice tone="warning" message={t('applications.settings.needsFees')} />}
      <DecimalField
        control={control}
        name="subletFeePercent"
        label={t('applications.settings.subletFee')}
        hint={t('applications.settings.subletFeeHint')}
      />
      <DecimalField
        control={control}
        name="transferFeePercent"
        label={t('applications.settings.transferFee')}
        hint={t('applications.settings.transferFeeHint')}
      />
      <SwitchField
        control={control}
        name="isTransferFeeOnSeller"
        label={t('applications.settings.sellerPays')}
      />
      <Section title={t('apartmentTransfers.brokerStatement')} />
      <AmountField
        control={control}
        name="netDebtOre"
        label={t('applications.settings.netDebt')}
        hint={t('applications.settings.netDebtHint')}
      />
      <TextField
        control={control}
        name="brokerFacts"
        label={t('applications.settings.facts')}
        hint={t('applications.settings.factsHint')}
        multiline
      />
    </FormScreen>
  );
}

export function ApplicationSettingsScreen(): ReactNode {
  const query = useEndpointQuery(getApplicationSettingsEndpoint, {});
  return (
    <VersionedFormLoader query={query}>
      {(settings) => <SettingsForm settings={settings} />}
    </VersionedFormLoader>
  );
}
