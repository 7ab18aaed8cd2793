import {
  getTariffsEndpoint,
  unitPriceOreSchema,
  updateTariffsEndpoint,
  type Tariffs,
} from '@brf/contract/modules/consumption';
import { addMonths } from '@brf/contract/values/dates';
import { monthSchema } from '@brf/contract/values/fields';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useIsModuleEnabled } from '../../api/session-context.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Text } from '../../ui/content/text.tsx';
import { FieldFrame } from '../../ui/form/field.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  AmountField,
  createOptionalAmountFieldSchema,
  formatAmountInput,
} from '../../ui/form/number-fields.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { MonthStepper } from '../../ui/inputs/month-stepper.tsx';

const priceFieldSchema = createOptionalAmountFieldSchema(unitPriceOreSchema.nullable());
const formSchema = z.object({
  waterPriceOre: priceFieldSchema,
  hotWaterPriceOre: priceFieldSchema,
  electricityPriceOre: priceFieldSchema,
  startMonth: monthSchema,
  isBilled: z.boolean(),
});

function TariffsForm({ tariffs }: { tariffs: Tariffs }): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const hasFees = useIsModuleEnabled('fees');
  const updateTariffs = useEndpointMutation(updateTariffsEndpoint);
  const currentMonth = useFormatters().getToday().slice(0, 7);
  const form = useZodForm(formSchema, {
    hotWaterPriceOre: formatAmountInput(tariffs.hotWaterPriceOre),
    isBilled: tariffs.isBilled,
    // A change must not reprice earlier months by default.
    startMonth:
      tariffs.startMonth !== null && tariffs.startMonth > currentMonth
        ? tariffs.startMonth
        : currentMonth,
    waterPriceOre: formatAmountInput(tariffs.waterPriceOre),
    electricityPriceOre: formatAmountInput(tariffs.electricityPriceOre),
  });

  const { field: monthField } = useController({ control: form.control, name: 'startMonth' });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(updateTariffs({ ...values, version: tariffs.version }))}
    >
      <Text colour="textMuted">{t('consumption.tariffsHint')}</Text>
      {(['water', 'hotWater', 'electricity'] as const).map((kind) => (
        <AmountField
          key={kind}
          control={form.control}
          name={`${kind}PriceOre`}
          label={t(`consumption.unitPrices.${kind}`)}
          invalidMessage={t('consumption.unitPriceInvalid')}
        />
      ))}
      <FieldFrame label={t('consumption.tariffStart')} hint={t('consumption.tariffStartHint')}>
        <MonthStepper
          month={monthField.value}
          minMonth={addMonths(currentMonth, -12)}
          onChange={monthField.onChange}
        />
      </FieldFrame>
      {hasFees && (
        <SwitchField
          control={form.control}
          name="isBilled"
          label={t('consumption.isBilled')}
          hint={t('consumption.isBilledHint')}
        />
      )}
    </FormScreen>
  );
}

export function TariffsScreen(): ReactNode {
  const query = useEndpointQuery(getTariffsEndpoint, {});
  return (
    <VersionedFormLoader query={query}>
      {(tariffs) => <TariffsForm tariffs={tariffs} />}
    </VersionedFormLoader>
  );
}
