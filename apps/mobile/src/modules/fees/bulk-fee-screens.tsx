import type { ImportMode } from '@brf/contract/core/spreadsheets';
import {
  adjustFeesEndpoint,
  distributeFeesEndpoint,
  getFeeScheduleEndpoint,
  importFeesEndpoint,
  MAX_FEE_CHANGE_PERCENT,
  type FeeChanges,
} from '@brf/contract/modules/fees';
import { formatAmount } from '@brf/contract/values/money';
import { formatNumber } from '@brf/contract/values/numbers';
import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation, useEndpointUpload } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useInvoiceTexts } from '../../core/billing/use-invoice-texts.ts';
import { ImportScreen } from '../../core/spreadsheets/import-screen.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import {
  AmountField,
  createAmountFieldSchema,
  DecimalField,
} from '../../ui/form/number-fields.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { MonthField } from './month-field.tsx';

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

const distributionSchema = distributeFeesEndpoint.input.pick({ startMonth: true }).extend({
  yearlyTotalOre: createAmountFieldSchema(distributeFeesEndpoint.input.shape.yearlyTotalOre),
});

function FeeChangesPreview({
  changes,
  changedCount,
  unchangedCount,
  differenceOre,
  replacedCount,
}: FeeChanges): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useInvoiceTexts();
  return (
    <>
      <Card>
        <DetailRow label={t('fees.changedCount')} value={formatNumber(changedCount)} />
        <DetailRow label={t('fees.unchangedCount')} value={formatNumber(unchangedCount)} />
        <DetailRow label={t('fees.difference')} value={formatAmount(differenceOre)} />
      </Card>
      {replacedCount > 0 && (
        <Notice tone="warning" message={t('fees.replaced', { replacedCount })} />
      )}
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
      renderPreview={(preview) => (
        <>
          {preview.changedExtraCount > 0 && (
            <Card>
              <DetailRow
                label={t('fees.changedExtras')}
                value={formatNumber(preview.changedExtraCount)}
              />
            </Card>
          )}
          <FeeChangesPreview {...preview} />
        </>
      )}
    />
  );
}

interface PreviewedFormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  changeFees: (values: Output, mode: ImportMode) => Promise<FeeChanges>;
  children: ReactNode;
}

/** The first submit shows a preview, and the second saves. */
function PreviewedForm<Input extends FieldValues, Output>({
  form,
  changeFees,
  children,
}: PreviewedFormProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  // A preview is valid only for the input that produced it.
  const valuesKey = JSON.stringify(useWatch({ control: form.control }));
  const [preview, setPreview] = useState<{ valuesKey: string; result: FeeChanges }>();
  const isPreviewed = preview?.valuesKey === valuesKey;

  async function submitValues(values: Output): Promise<void> {
    if (isPreviewed) {
      await closeAfterSave(changeFees(values, 'save'));
    } else {
      setPreview({ valuesKey, result: await changeFees(values, 'preview') });
    }
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t(isPreviewed ? 'common.save' : 'fees.preview')}
      onSubmit={submitValues}
      canLeave={false}
    >
      {children}
      {isPreviewed && <FeeChangesPreview {...preview.result} />}
    </FormScreen>
  );
}

function DistributeFeesForm({ minMonth }: { minMonth: string }): ReactNode {
  const { t } = useTranslation();
  const distributeFees = useEndpointMutation(distributeFeesEndpoint);
  const form = useZodForm(distributionSchema, { yearlyTotalOre: '', startMonth: minMonth });
  return (
    <PreviewedForm form={form} changeFees={(values, mode) => distributeFees({ ...values, mode })}>
      <AmountField
        control={form.control}
        name="yearlyTotalOre"
        label={t('fees.yearlyTotal')}
        hint={t('fees.yearlyTotalHint')}
      />
      <MonthField control={form.control} name="startMonth" minMonth={minMonth} />
    </PreviewedForm>
  );
}

export function DistributeFeesScreen(): ReactNode {
  const query = useEndpointQuery(getFeeScheduleEndpoint, {});
  return (
    <FormLoader query={query}>
      {(schedule) => <DistributeFeesForm minMonth={schedule.firstUninvoicedMonth} />}
    </FormLoader>
  );
}

function AdjustFeesForm({ minMonth }: { minMonth: string }): ReactNode {
  const { t } = useTranslation();
  const adjustFees = useEndpointMutation(adjustFeesEndpoint);
  const form = useZodForm(adjustmentSchema, { sign: 1, percent: '', startMonth: minMonth });
  return (
    <PreviewedForm
      form={form}
      changeFees={({ sign, percent, startMonth }, mode) =>
        adjustFees({ percent: sign * percent, startMonth, mode })
      }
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
      <DecimalField
        control={form.control}
        name="percent"
        label={t('fees.percent')}
        hint={t('fees.percentHint')}
      />
      <MonthField control={form.control} name="startMonth" minMonth={minMonth} />
    </PreviewedForm>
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
