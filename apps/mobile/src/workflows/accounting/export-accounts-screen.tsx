import { addDays } from '@brf/contract/values/dates';
import {
  closePeriodEndpoint,
  exportAccountsEndpoint,
  exportSieEndpoint,
  getLedgerSettingsEndpoint,
} from '@brf/contract/workflows/accounting/exports';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { useOpenFile } from '../../core/files/use-open-file.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { useFollowingEndDate } from '../../ui/form/use-following-end-date.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const exportFormSchema = exportAccountsEndpoint.input.extend({
  extension: z.enum(['si', 'csv']),
  closesPeriod: z.boolean(),
});

function ExportForm({ closedThrough }: { closedThrough: string | null }): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDate } = useFormatters();
  const today = getToday();
  const canManage = useHasAccess('manage_finance');
  const openFiles = {
    si: useOpenFile(exportSieEndpoint),
    csv: useOpenFile(exportAccountsEndpoint),
  };
  const closePeriod = useEndpointMutation(closePeriodEndpoint);
  const previousMonthEnd = addDays(`${today.slice(0, 7)}-01`, -1);
  const defaultStartDate =
    closedThrough === null ? `${previousMonthEnd.slice(0, 7)}-01` : addDays(closedThrough, 1);
  const form = useZodForm(exportFormSchema, {
    startDate: defaultStartDate,
    endDate: defaultStartDate <= previousMonthEnd ? previousMonthEnd : today,
    extension: 'si',
    closesPeriod: false,
  });
  const { control } = form;
  useFollowingEndDate(form, 'startDate', 'endDate');
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const canClose =
    canManage && startDate <= endDate && endDate < today && endDate > (closedThrough ?? '');

  async function exportPeriod({
    extension,
    closesPeriod,
    ...period
  }: z.output<typeof exportFormSchema>): Promise<void> {
    // Closing comes first, so that nothing can enter the period after the file is written.
    if (canClose && closesPeriod) {
      await closePeriod({ endDate });
    }
    await openFiles[extension](period, `${t('accounting.export.fileName', period)}.${extension}`);
  }

  return (
    <FormScreen form={form} submitLabel={t('accounting.export.submit')} onSubmit={exportPeriod}>
      {closedThrough !== null && (
        <Notice
          message={t('accounting.export.closedThrough', { date: formatDate(closedThrough) })}
        />
      )}
      <ChoiceField
        control={control}
        name="extension"
        label={t('accounting.export.format')}
        options={exportFormSchema.shape.extension.options.map((value) => ({
          value,
          label: t(`accounting.export.formats.${value}`),
        }))}
      />
      <DateTimeField
        control={control}
        name="startDate"
        label={t('accounting.export.startDate')}
        mode="date"
      />
      <DateTimeField
        control={control}
        name="endDate"
        label={t('accounting.export.endDate')}
        mode="date"
      />
      {canClose && (
        <SwitchField
          control={control}
          name="closesPeriod"
          label={t('accounting.export.close')}
          hint={t('accounting.export.closeHint')}
        />
      )}
    </FormScreen>
  );
}

export function ExportAccountsScreen(): ReactNode {
  const query = useEndpointQuery(getLedgerSettingsEndpoint, {});
  return (
    <FormLoader query={query}>
      {({ closedThrough }) => <ExportForm closedThrough={closedThrough} />}
    </FormLoader>
  );
}
