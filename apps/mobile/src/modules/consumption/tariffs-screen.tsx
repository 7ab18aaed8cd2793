import {
  getTariffsEndpoint,
  meterKindSchema,
  unitPriceOreSchema,
  updateTariffsEndpoint,
  type Tariffs,
} from '@brf/contract/modules/consumption';
import { formatPlainAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { Text } from '../../ui/content/text.tsx';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { AmountField, createAmountFieldSchema } from '../../ui/form/number-fields.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const priceFieldSchema = z
  .string()
  .trim()
  .transform((text) => text || null)
  .pipe(createAmountFieldSchema(unitPriceOreSchema).nullable());
const formSchema = z.object({
  waterPriceOre: priceFieldSchema,
  electricityPriceOre: priceFieldSchema,
});

function formatPrice(priceOre: number | null): string {
  return priceOre === null ? '' : formatPlainAmount(priceOre);
}

function TariffsForm({ tariffs }: { tariffs: Tariffs }): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const updateTariffs = useEndpointMutation(updateTariffsEndpoint);
  const form = useZodForm(formSchema, {
    waterPriceOre: formatPrice(tariffs.waterPriceOre),
    electricityPriceOre: formatPrice(tariffs.electricityPriceOre),
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(updateTariffs({ ...values, version: tariffs.version }))}
    >
      <Text colour="textMuted">{t('consumption.tariffsHint')}</Text>
      {meterKindSchema.options.map((kind) => (
        <AmountField
          key={kind}
          control={form.control}
          name={`${kind}PriceOre`}
          label={t(`consumption.unitPrices.${kind}`)}
          invalidMessage={t('consumption.unitPriceInvalid')}
        />
      ))}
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
