import { importSpaceQueueEndpoint, importSpacesEndpoint } from '@brf/contract/modules/spaces';
import { formatAmount } from '@brf/contract/values/money';
import { formatNumber } from '@brf/contract/values/numbers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointUpload } from '../../api/mutations.ts';
import { ImportScreen } from '../../core/spreadsheets/import-screen.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';

export function ImportSpacesScreen(): ReactNode {
  const { t } = useTranslation();
  const importSpaces = useEndpointUpload(importSpacesEndpoint);
  return (
    <ImportScreen
      title={t('spreadsheets.chooseSpreadsheet')}
      instructions={t('spaces.import.spacesHint')}
      importFile={importSpaces}
      renderPreview={({ remainingExtras, ...counts }) => (
        <>
          <Card>
            {(
              [
                'newSpaceCount',
                'newHolderCount',
                'changedPriceCount',
                'convertedExtraCount',
              ] as const
            ).map((name) => (
              <DetailRow
                key={name}
                label={t(`spaces.import.${name}`)}
                value={formatNumber(counts[name])}
              />
            ))}
          </Card>
          {remainingExtras.length > 0 && (
            <>
              <Notice tone="warning" message={t('spaces.import.remainingExtras')} />
              <Card>
                {remainingExtras.map((extra) => (
                  <DetailRow
                    key={extra.id}
                    label={joinDetails(t('common.apartment', extra), extra.description)}
                    value={formatAmount(extra.amountOre)}
                  />
                ))}
              </Card>
            </>
          )}
        </>
      )}
    />
  );
}

export function ImportSpaceQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const importQueue = useEndpointUpload(importSpaceQueueEndpoint);
  return (
    <ImportScreen
      title={t('spreadsheets.chooseSpreadsheet')}
      instructions={t('spaces.import.queueHint')}
      importFile={importQueue}
      renderPreview={({ changeCount }) => (
        <Card>
          <DetailRow label={t('spaces.import.entryCount')} value={formatNumber(changeCount)} />
        </Card>
      )}
    />
  );
}
