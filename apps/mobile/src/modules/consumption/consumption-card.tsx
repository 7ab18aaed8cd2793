import {
  MIN_MEDIAN_APARTMENT_COUNT,
  type ConsumptionMonth,
  type MeterKind,
} from '@brf/contract/modules/consumption';
import { addMonths } from '@brf/contract/values/dates';
import { formatAmount } from '@brf/contract/values/money';
import { formatNumber } from '@brf/contract/values/numbers';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasAccess } from '../../api/session-context.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Badge } from '../../ui/content/badge.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card, Column, Divider, Row } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { spacing } from '../../ui/theme.ts';
import { ConsumptionChart } from './consumption-chart.tsx';
import { useReadingFormatter } from './use-reading-formatter.ts';

/** The chart's columns are narrower than the minimum touch target, so these buttons also select. */
const monthSteps = [
  { monthCount: -1, icon: ChevronLeft, labelKey: 'time.previousMonth' },
  { monthCount: 1, icon: ChevronRight, labelKey: 'time.nextMonth' },
] as const;

function MedianBadge({ value, median }: ConsumptionMonth): ReactNode {
  const { t } = useTranslation();
  if (value === null || median === null || median === 0) {
    return null;
  }
  const difference = Math.round((Math.abs(value - median) / median) * 100);
  if (difference === 0) {
    return <Badge tone="neutral" label={t('consumption.nearMedian')} />;
  }
  const percent = formatNumber(difference, 2);
  return value < median ? (
    <Badge label={t('consumption.percentBelow', { percent })} />
  ) : (
    <Badge tone="warning" label={t('consumption.percentAbove', { percent })} />
  );
}

function MonthDetails({ kind, entry }: { kind: MeterKind; entry: ConsumptionMonth }): ReactNode {
  const { t } = useTranslation();
  const formatReading = useReadingFormatter();
  if (!entry.isVisible) {
    return <Notice message={t('consumption.hiddenMonth')} />;
  }
  return (
    <Column gap="sm">
      {entry.isMedianWithheld ? (
        <Notice
          message={t('consumption.medianWithheld', { minCount: MIN_MEDIAN_APARTMENT_COUNT })}
        />
      ) : (
        <DetailRow label={t('consumption.median')} value={formatReading(entry.median, kind)} />
      )}
      <DetailRow
        label={t('consumption.previousYear')}
        value={formatReading(entry.previousYearValue, kind)}
      />
      {entry.estimatedCostOre !== null && (
        <DetailRow
          label={t('consumption.estimatedCost')}
          value={formatAmount(entry.estimatedCostOre)}
        />
      )}
    </Column>
  );
}

function NoReadings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_facilities');
  const importAction = {
    label: t('consumption.importReadings'),
    onPress: () => navigation.navigate('ImportMeterReadings'),
  };
  return (
    <EmptyState
      icon={Gauge}
      title={t('consumption.noReadings')}
      message={t('consumption.noReadingsHint')}
      action={canManage ? importAction : undefined}
    />
  );
}

export function ConsumptionCard({
  kind,
  months,
}: {
  kind: MeterKind;
  months: ConsumptionMonth[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatMonthAndYear } = useFormatters();
  const formatReading = useReadingFormatter();
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const latestEntry = months.filter(({ value }) => value !== null).at(-1);
  if (latestEntry === undefined) {
    return <NoReadings />;
  }

  const entry = months.find(({ month }) => month === selectedMonth) ?? latestEntry;
  return (
    <Card style={{ paddingTop: spacing.xs }}>
      <Column>
        <Row style={{ marginRight: -spacing.md }}>
          <Caption style={{ flexGrow: 1 }}>{formatMonthAndYear(entry.month)}</Caption>
          {monthSteps.map(({ monthCount, icon, labelKey }) => {
            const targetMonth = addMonths(entry.month, monthCount);
            const isDisabled = !months.some(({ month }) => month === targetMonth);
            return (
              <IconButton
                key={labelKey}
                icon={icon}
                label={t(labelKey)}
                colour="primary"
                isDisabled={isDisabled}
                onPress={() => setSelectedMonth(targetMonth)}
              />
            );
          })}
        </Row>
        <Row gap="xs" canWrap aria-live="polite" style={{ justifyContent: 'space-between' }}>
          <Text variant="title">{formatReading(entry.value, kind)}</Text>
          <MedianBadge {...entry} />
        </Row>
      </Column>
      <ConsumptionChart
        kind={kind}
        months={months}
        selectedMonth={entry.month}
        onSelectMonth={setSelectedMonth}
      />
      <Divider />
      <MonthDetails kind={kind} entry={entry} />
    </Card>
  );
}
