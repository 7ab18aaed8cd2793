import {
  adjustFeesEndpoint,
  getFeeScheduleEndpoint,
  importFeesEndpoint,
  MAX_FEE_CHANGE_PERCENT,
  type FeeChanges,
} from '@brf/contract/modules/fees';
import { formatAmount } from '@brf/contract/values/money';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation, useEndpointUpload } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useInvoiceTexts } from '../../core/billing/use-invoice-texts.ts';
import { ImportScreen } from '../../core/spreadsheets/import-screen.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { StartMonthField } from './start-month-field.tsx';

// The sign is a separate choice, because the decimal keypad on iOS has no minus.
const adjustmentSchema = adjustFeesEndpoint.input.pick({ startMonth: true }).extend({
  sign: z.number(),
  percent: z
    .string()
    .trim()
    .min(1)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().min(0).max(MAX_FEE_CHANGE_PERCENT)),
});

function FeeChangesPreview({
  changes,
  changedCount,
  unchangedCount,
  differenceOre,
}: FeeChanges): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useInvoiceTexts();
  return (
    <>
      <Card>
        <DetailRow label={t('fees.changedCount')} value={String(changedCount)} />
        <DetailRow label={t('fees.unchangedCount')} value={String(unchangedCount)} />
        <DetailRow label={t('fees.difference')} value={formatAmount(differenceOre)} />
      </Card>
      <ListGroup>
        {changes.map(({ apartmentNumber, previousOre, amountOre, startMonth }) => (
          <ListRow
            key={apartmentNumber}
            title={`${t('common.apartment', { apartmentNumber })} ${t('fees.from', { month: formatMonth(startMonth) })}`}
            subtitle={`${formatAmount(previousOre)} → ${formatAmount(amountOre)}`}
          />
        ))}
      </ListGroup>
      {changedCount > changes.length && (
        <Caption align="center">
          {t('households.moreChanges', { count: changedCount - changes.length })}
        </Caption>
      )}
    </>
  );
}

export function ImportFeesScreen(): ReactNode {
  const { t } = useTranslation();
  const importFees = useEndpointUpload(importFeesEndpoint);
  return (
    <ImportScreen
      title={t('spreadsheets.chooseSpreadsheet')}
      instructions={t('fees.importHint')}
      importFile={importFees}
      renderPreview={(preview) => <FeeChangesPreview {...preview} />}
    />
  );
}

function AdjustFeesForm({ minMonth }: { minMonth: string }): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const adjustFees = useEndpointMutation(adjustFeesEndpoint);
  const form = useZodForm(adjustmentSchema, { sign: 1, percent: '', startMonth: minMonth });
  // A preview is valid only for the input that produced it.
  const valuesKey = JSON.stringify(useWatch({ control: form.control }));
  const [preview, setPreview] = useState<{ valuesKey: string; result: FeeChanges }>();
  const isPreviewed = preview?.valuesKey === valuesKey;

  async function submitAdjustment({
    sign,
    percent,
    startMonth,
  }: z.output<typeof adjustmentSchema>): Promise<void> {
    const adjustment = { percent: sign * percent, startMonth };
    if (isPreviewed) {
      await closeAfterSave(adjustFees({ ...adjustment, mode: 'save' }));
    } else {
      setPreview({ valuesKey, result: await adjustFees({ ...adjustment, mode: 'preview' }) });
    }
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t(isPreviewed ? 'common.save' : 'fees.preview')}
      onSubmit={submitAdjustment}
      canLeave={false}
    >
      <ChoiceField
        control={form.control}
        name="sign"
        label={t('fees.direction')}
        options={[
          { value: 1, label: t('fees.increase') },
          { value: -1, label: t('fees.decrease') },
        ]}
      />
      <TextField
        control={form.control}
        name="percent"
        label={t('fees.percent')}
        hint={t('fees.percentHint')}
        inputMode="decimal"
      />
      <StartMonthField control={form.control} name="startMonth" minMonth={minMonth} />
      {isPreviewed && <FeeChangesPreview {...preview.result} />}
    </FormScreen>
  );
}

export function AdjustFeesScreen(): ReactNode {
  const query = useEndpointQuery(getFeeScheduleEndpoint, {});
  return (
    <FormLoader query={query}>
      {(schedule) => <AdjustFeesForm minMonth={schedule.firstUninvoicedMonth} />}
    </FormLoader>
  );
}
