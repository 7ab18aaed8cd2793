import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { exportAccountsEndpoint } from '@brf/contract/workflows/accounting';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointDownload } from '../../api/mutations.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

export function ExportAccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const today = useFormatters().getToday();
  const downloadExport = useEndpointDownload(exportAccountsEndpoint);
  const form = useZodForm(exportAccountsEndpoint.input, {
    startDate: `${today.slice(0, 7)}-01`,
    endDate: today,
  });

  async function shareExport(period: ParsedInput<typeof exportAccountsEndpoint>): Promise<void> {
    await files.shareFile(await downloadExport(period, t('accounting.export.fileName', period)));
  }

  return (
    <FormScreen form={form} submitLabel={t('accounting.export.submit')} onSubmit={shareExport}>
      <Notice message={t('accounting.export.hint')} />
      <DateTimeField
        control={form.control}
        name="startDate"
        label={t('accounting.export.startDate')}
        mode="date"
      />
      <DateTimeField
        control={form.control}
        name="endDate"
        label={t('accounting.export.endDate')}
        mode="date"
      />
    </FormScreen>
  );
}
