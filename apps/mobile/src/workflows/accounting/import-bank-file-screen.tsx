import { formatAmount } from '@brf/contract/values/money';
import { formatNumber } from '@brf/contract/values/numbers';
import { importBankFileEndpoint } from '@brf/contract/workflows/accounting';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointUpload } from '../../api/mutations.ts';
import { ImportScreen } from '../../core/spreadsheets/import-screen.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card, Divider } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';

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
      importFile={importBankFile}
      renderPreview={(preview) => (
        <>
          {preview.otherAccount !== null && (
            <Notice
              tone="danger"
              message={t('accounting.bankImport.otherAccount', { account: preview.otherAccount })}
            />
          )}
          <Card>
            {COUNT_NAMES.map((name) => (
              <DetailRow
                key={name}
                label={t(`accounting.bankImport.${name}`)}
                value={formatNumber(preview[name])}
              />
            ))}
            <Divider />
            <DetailRow
              isTotal
              label={t('accounting.bankImport.total')}
              value={formatAmount(preview.totalOre)}
            />
          </Card>
        </>
      )}
    />
  );
}
