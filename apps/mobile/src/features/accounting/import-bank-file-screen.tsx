import { importBankFileEndpoint } from '@brf/contract/accounting';
import { formatAmount } from '@brf/contract/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointUpload } from '../../api/mutations.ts';
import { DetailRow } from '../../ui/detail-row.tsx';
import { Card, Divider } from '../../ui/layout.tsx';
import { ImportScreen } from '../spreadsheets/import-screen.tsx';

const COUNT_NAMES = [
  'paymentCount',
  'matchedCount',
  'unmatchedCount',
  'duplicateCount',
  'reversalCount',
  'ignoredCount',
] as const;

export function ImportBankFileScreen(): ReactNode {
  const { t } = useTranslation();
  const importBankFile = useEndpointUpload(importBankFileEndpoint);
  return (
    <ImportScreen
      title={t('accounting.bankImport.choose')}
      instructions={t('accounting.bankImport.hint')}
      importFile={(file, mode) => importBankFile({ mode }, file)}
      renderPreview={(preview) => (
        <Card>
          {COUNT_NAMES.map((name) => (
            <DetailRow
              key={name}
              label={t(`accounting.bankImport.${name}`)}
              value={String(preview[name])}
            />
          ))}
          <Divider />
          <DetailRow
            isTotal
            label={t('accounting.bankImport.total')}
            value={formatAmount(preview.totalOre)}
          />
        </Card>
      )}
    />
  );
}
