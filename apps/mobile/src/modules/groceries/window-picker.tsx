import type { GroceryWindow } from '@brf/contract/modules/groceries/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { FieldFrame } from '../../ui/form/field.tsx';
import { Chips, FilterChips } from '../../ui/inputs/chips.tsx';

interface WindowPickerProps {
  windows: GroceryWindow[];
  value: GroceryWindow | undefined;
  onChange: (windowStart: string | undefined) => void;
}

/** Choosing a day selects its first window. */
export function WindowPicker({ windows, value, onChange }: WindowPickerProps): ReactNode {
  const { t } = useTranslation();
  const { getLocalDate, formatDay, formatDayAndTime, formatTimeRange } = useFormatters();
  if (windows.length === 0) {
    return <Notice tone="warning" message={t('groceries.noWindows')} />;
  }

  function listWindowsOn(date: string | undefined): GroceryWindow[] {
    return windows.filter(({ windowStart }) => getLocalDate(windowStart) === date);
  }

  const dates = [...new Set(windows.map(({ windowStart }) => getLocalDate(windowStart)))];
  const selectedDate = value && getLocalDate(value.windowStart);
  return (
    <FieldFrame
      label={t('groceries.window')}
      hint={value && t('groceries.orderDeadline', { time: formatDayAndTime(value.orderDeadline) })}
    >
      <FilterChips
        options={dates.map((date) => ({ value: date, label: formatDay(date) }))}
        value={selectedDate}
        onChange={(date) => onChange(listWindowsOn(date)[0]?.windowStart)}
      />
      {value && (
        <Chips
          options={listWindowsOn(selectedDate).map(({ windowStart, windowEnd }) => ({
            value: windowStart,
            label: formatTimeRange(windowStart, windowEnd),
          }))}
          value={value.windowStart}
          onChange={onChange}
        />
      )}
    </FieldFrame>
  );
}
