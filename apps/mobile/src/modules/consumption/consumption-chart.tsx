import type { MeterKind } from '@brf/contract/modules/consumption';
import { formatNumber } from '@brf/contract/values/numbers';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Touchable } from '../../ui/buttons/touchable.tsx';
import { Icon } from '../../ui/content/icon.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { spacing } from '../../ui/theme.ts';
import { getAxisMaximum } from './chart-axis.ts';
import { ChartPlot, PLOT_HEIGHT, type ChartData } from './chart-plot.tsx';
import { useReadingFormatter } from './use-reading-formatter.ts';

function Legend({ kind }: { kind: MeterKind }): ReactNode {
  const { t } = useTranslation();
  const items = [
    { icon: Square, colour: kind, label: t('consumption.yourHousehold') },
    { icon: Ellipsis, colour: 'text', label: t('consumption.median') },
    { icon: Minus, colour: 'textMuted', label: t('consumption.noData') },
  ] as const;
  return (
    <Row aria-hidden canWrap style={{ columnGap: spacing.md }}>
      {items.map(({ icon, colour, label }) => (
        <Row key={label} gap="xs">
          <Icon icon={icon} colour={colour} size={14} isFilled />
          <Caption>{label}</Caption>
        </Row>
      ))}
    </Row>
  );
}

export function ConsumptionChart({
  onSelectMonth,
  ...data
}: ChartData & { onSelectMonth: (month: string) => void }): ReactNode {
  const { formatDateWith, formatMonthAndYear } = useFormatters();
  const formatReading = useReadingFormatter();
  const { kind, months, selectedMonth } = data;
  const axisMaximum = getAxisMaximum(
    months.map(({ value, median }) => Math.max(value ?? 0, median ?? 0)),
  );
  return (
    <Column gap="sm">
      <Row gap="sm" style={{ alignItems: 'flex-start' }}>
        <Column aria-hidden style={styles.axis}>
          {[axisMaximum, axisMaximum / 2, 0].map((value) => (
            <Caption key={value} align="right" allowFontScaling={false}>
              {formatNumber(value, 2)}
            </Caption>
          ))}
        </Column>
        <Column isFlexible>
          <ChartPlot {...data} axisMaximum={axisMaximum} />
          <Row role="radiogroup" style={styles.columns}>
            {months.map(({ month, value }) => {
              const isSelected = month === selectedMonth;
              return (
                <Touchable
                  key={month}
                  role="radio"
                  aria-checked={isSelected}
                  aria-label={`${formatMonthAndYear(month)}, ${formatReading(value, kind)}`}
                  onPress={() => onSelectMonth(month)}
                  style={styles.column}
                >
                  <Caption
                    variant={isSelected ? 'captionLabel' : 'caption'}
                    colour={isSelected ? 'text' : 'textMuted'}
                    align="center"
                    maxFontSizeMultiplier={1.2}
                  >
                    {formatDateWith(`${month}-01`, { month: 'narrow' })}
                  </Caption>
                </Touchable>
              );
            })}
          </Row>
        </Column>
      </Row>
      <Legend kind={kind} />
    </Column>
  );
}

const styles = StyleSheet.create({
  axis: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  // The columns overlap the plot, so that each one covers its bar and its label.
  columns: { marginTop: -PLOT_HEIGHT },
  column: { flex: 1, minWidth: 0, paddingTop: PLOT_HEIGHT },
});
