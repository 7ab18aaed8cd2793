import { importApartmentsEndpoint, type ApartmentImport } from '@brf/contract/core/households';
import { formatNumber } from '@brf/contract/values/numbers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointUpload } from '../../api/mutations.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { ImportScreen } from '../spreadsheets/import-screen.tsx';

function ImportPreview({ preview }: { preview: ApartmentImport }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const hiddenCount = preview.createdCount + preview.updatedCount - preview.changes.length;
  return (
    <>
      <Card>
        <DetailRow
          label={t('households.importCounts.created')}
          value={formatNumber(preview.createdCount)}
        />
        <DetailRow
          label={t('households.importCounts.updated')}
          value={formatNumber(preview.updatedCount)}
        />
        <DetailRow
          label={t('households.importCounts.unchanged')}
          value={formatNumber(preview.unchangedCount)}
        />
        <DetailRow
          label={t('households.importCounts.owners')}
          value={formatNumber(preview.ownerCount)}
        />
      </Card>
      {preview.ownerConflicts.length > 0 && (
        <Notice
          tone="warning"
          message={t('households.ownerConflicts', { numbers: preview.ownerConflicts.join(', ') })}
        />
      )}
      {preview.duplicateNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('households.duplicateNames', { names: preview.duplicateNames.join(', ') })}
        />
      )}
      <ListGroup>
        {preview.changes.map(
          ({ apartmentNumber, streetAddress, nationalApartmentNumber, moveInDate, action }) => (
            <ListRow
              key={apartmentNumber}
              title={t('common.apartment', { apartmentNumber })}
              subtitle={joinDetails(streetAddress, nationalApartmentNumber, formatDate(moveInDate))}
              trailing={
                <Badge
                  label={t(getLabelKey(`households.importActions.${action}`))}
                  tone={action === 'create' ? 'primary' : 'warning'}
                />
              }
            />
          ),
        )}
      </ListGroup>
      {hiddenCount > 0 && (
        <Caption align="center">{t('households.moreChanges', { count: hiddenCount })}</Caption>
      )}
    </>
  );
}

export function ImportApartmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const importApartments = useEndpointUpload(importApartmentsEndpoint);
  return (
    <ImportScreen
      title={t('spreadsheets.chooseSpreadsheet')}
      instructions={t('households.importHint')}
      importFile={importApartments}
      renderPreview={(preview) => <ImportPreview preview={preview} />}
    />
  );
}
