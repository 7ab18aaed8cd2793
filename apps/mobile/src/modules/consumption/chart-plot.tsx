import type { ConsumptionMonth, MeterKind } from '@brf/contract/modules/consumption';
import { curveMonotoneX, line } from 'd3-shape';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { useColours } from '../../ui/theme.ts';

export const PLOT_HEIGHT = 160;
/** Half the height of an axis label, which centres the labels on the grid lines. */
const PLOT_PADDING = 10;
const BAR_WIDTH_FRACTION = 0.7;
const BAR_RADIUS = 4;
/** Keeps a reading of 0 distinguishable from a missing one. */
const MIN_BAR_HEIGHT = 2;
const MISSING_MARK_WIDTH = 8;

export interface ChartData {
  kind: MeterKind;
  months: ConsumptionMonth[];
  selectedMonth: string;
}

/** A month without a median splits the line. An isolated median spans its own column. */
function createMedianPath(
  months: ConsumptionMonth[],
  columnWidth: number,
  getY: (value: number) => number,
): string {
  const points = months.flatMap(({ median }, index) => {
    const isIsolated = (months[index - 1]?.median ?? months[index + 1]?.median ?? null) === null;
    const offsets = isIsolated ? [0, 1] : [0.5];
    return offsets.map((offset) => ({ x: (index + offset) * columnWidth, median }));
  });
  const createPath = line<(typeof points)[number]>()
    .defined(({ median }) => median !== null)
    .x(({ x }) => x)
    .y(({ median }) => getY(median ?? 0))
    .curve(curveMonotoneX);
  return createPath(points) ?? '';
}

export function ChartPlot({
  kind,
  months,
  selectedMonth,
  axisMaximum,
}: ChartData & { axisMaximum: number }): ReactNode {
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const columnWidth = width / months.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;

  function getY(value: number): number {
    return Math.max(0, PLOT_PADDING + (1 - value / axisMaximum) * (PLOT_HEIGHT - 2 * PLOT_PADDING));
  }

  function renderMonth({ month, value }: ConsumptionMonth, index: number): ReactNode {
    const centreX = (index + 0.5) * columnWidth;
    if (value === null) {
      return (
        <Rect
          key={month}
          x={centreX - MISSING_MARK_WIDTH / 2}
          y={getY(0) - PLOT_PADDING}
          width={MISSING_MARK_WIDTH}
          height={1.5}
          fill={colours.textMuted}
        />
      );
    }
    const height = Math.max(MIN_BAR_HEIGHT, getY(0) - getY(value));
    return (
      <Rect
        key={month}
        x={centreX - barWidth / 2}
        y={getY(0) - height}
        width={barWidth}
        height={height}
        rx={Math.min(BAR_RADIUS, height / 2)}
        fill={colours[kind]}
        opacity={month === selectedMonth ? 1 : 0.55}
      />
    );
  }

  function renderAxisBreak({ month, value }: ConsumptionMonth, index: number): ReactNode {
    return (
      (value ?? 0) > axisMaximum && (
        <Line
          key={month}
          x1={index * columnWidth}
          x2={(index + 1) * columnWidth}
          y1={3 * PLOT_PADDING}
          y2={2 * PLOT_PADDING}
          stroke={colours.surface}
          strokeWidth={5}
        />
      )
    );
  }

  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={PLOT_HEIGHT}>
        {[0, axisMaximum / 2, axisMaximum].map((value) => (
          <Line
            key={value}
            x1={0}
            x2={width}
            y1={getY(value)}
            y2={getY(value)}
            stroke={colours.border}
          />
        ))}
        {months.map(renderMonth)}
        {months.map(renderAxisBreak)}
        <Path
          d={createMedianPath(months, columnWidth, getY)}
          fill="none"
          stroke={colours.text}
          strokeWidth={2}
          strokeDasharray="4 3"
        />
      </Svg>
    </View>
  );
}
