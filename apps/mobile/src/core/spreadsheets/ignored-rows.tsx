import type { ImportResult } from '@brf/contract/core/spreadsheets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Card } from '../../ui/layout.tsx';

const COLLAPSED_ROW_COUNT = 3;

export function IgnoredRows({
  result: { ignoredRows, ignoredRowCount },
}: {
  result: ImportResult;
}): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (ignoredRowCount === 0) {
    return null;
  }
  const visibleRows = isExpanded ? ignoredRows : ignoredRows.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = ignoredRowCount - visibleRows.length;
  const expandAction = {
    label: t('spreadsheets.showMoreRows'),
    onPress: () => setIsExpanded(true),
  };
  return (
    <Section
      title={t('spreadsheets.ignoredRows')}
      action={visibleRows.length < ignoredRows.length ? expandAction : undefined}
    >
      <Card gap="sm">
        {visibleRows.map((row) => (
          <Caption key={row.rowNumber}>{t('spreadsheets.ignoredRow', row)}</Caption>
        ))}
        {hiddenCount > 0 && <Caption>{t('spreadsheets.otherRows', { hiddenCount })}</Caption>}
      </Card>
    </Section>
  );
}
