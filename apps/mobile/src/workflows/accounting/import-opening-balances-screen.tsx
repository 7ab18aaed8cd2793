import { formatAmount } from '@brf/contract/values/money';
import { formatNumber } from '@brf/contract/values/numbers';
import { importOpeningBalancesEndpoint } from '@brf/contract/workflows/accounting/household-accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointUpload } from '../../api/mutations.ts';
import { ImportScreen } from '../../core/spreadsheets/import-screen.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';

export function ImportOpeningBalancesScreen(): ReactNode {
  const { t } = useTranslation();
  const importBalances = useEndpointUpload(importOpeningBalancesEndpoint);
  return (
    <ImportScreen
      title={t('spreadsheets.chooseSpreadsheet')}
      instructions={t('accounting.opening.hint')}
      importFile={importBalances}
      renderPreview={({ changeCount, debtOre, creditOre }) => (
        <Card>
          <DetailRow label={t('accounting.opening.count')} value={formatNumber(changeCount)} />
          <DetailRow label={t('accounting.opening.debts')} value={formatAmount(debtOre)} />
          <DetailRow label={t('accounting.opening.credits')} value={formatAmount(creditOre)} />
        </Card>
      )}
    />
  );
}
