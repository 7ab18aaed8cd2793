import { importMeterReadingsEndpoint, type MeterImport } from '@brf/contract/modules/consumption';
import { formatNumber } from '@brf/contract/values/numbers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointUpload } from '../../api/mutations.ts';
import { ImportScreen } from '../../core/spreadsheets/import-screen.tsx';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { useReadingFormatter } from './use-reading-formatter.ts';

const MAX_LISTED_APARTMENT_COUNT = 20;
const COUNT_NAMES = ['createdCount', 'replacedCount', 'removedCount', 'unchangedCount'] as const;
const WARNING_NAMES = ['skippedApartments', 'apartmentsWithHiddenMonths'] as const;

function ImportPreview({ preview }: { preview: MeterImport }): ReactNode {
  const { t } = useTranslation();
  const { formatMonthAndYear } = useFormatters();
  const formatReading = useReadingFormatter();

  function formatApartments(apartmentNumbers: string[]): string {
    const list = apartmentNumbers.slice(0, MAX_LISTED_APARTMENT_COUNT).join(', ');
    const otherCount = apartmentNumbers.length - MAX_LISTED_APARTMENT_COUNT;
    return otherCount > 0 ? t('consumption.listWithOthers', { list, otherCount }) : list;
  }

  return (
    <>
      {WARNING_NAMES.filter((name) => preview[name].length > 0).map((name) => (
        <Notice
          key={name}
          tone="warning"
          message={t(`consumption.importWarnings.${name}`, {
            list: formatApartments(preview[name]),
          })}
        />
      ))}
      {preview.totals.map(({ kind, value, apartmentCount, firstMonth, lastMonth }) => (
        <Card key={kind}>
          <DetailRow
            label={t(getLabelKey(`consumption.kinds.${kind}`))}
            value={kind === 'unknown' ? formatNumber(value) : formatReading(value, kind)}
            isTotal
          />
          <DetailRow
            label={t('consumption.period')}
            value={[...new Set([firstMonth, lastMonth])].map(formatMonthAndYear).join(' – ')}
          />
          <DetailRow label={t('households.apartments')} value={formatNumber(apartmentCount)} />
        </Card>
      ))}
      <Card>
        {COUNT_NAMES.map((name) => (
          <DetailRow
            key={name}
            label={t(`consumption.importCounts.${name}`)}
            value={formatNumber(preview[name])}
          />
        ))}
      </Card>
    </>
  );
}

export function ImportMeterReadingsScreen(): ReactNode {
  const { t } = useTranslation();
  const importReadings = useEndpointUpload(importMeterReadingsEndpoint);
  return (
    <ImportScreen
      title={t('consumption.chooseMeterFile')}
      instructions={t('consumption.importHint')}
      importFile={importReadings}
      renderPreview={(preview) => <ImportPreview preview={preview} />}
    />
  );
}
