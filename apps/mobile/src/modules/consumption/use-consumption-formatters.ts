import { METER_UNITS, type MeterKind } from '@brf/contract/modules/consumption';
import { formatNumber } from '@brf/contract/values/numbers';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';

const FRACTION_DIGITS = 2;

interface ConsumptionFormatters {
  /** `5,8 m³`, or `No data` for null. */
  formatReading: (value: number | null, kind: MeterKind) => string;
  /** `December 2026` */
  formatMonth: (month: string) => string;
}

export function useConsumptionFormatters(): ConsumptionFormatters {
  const { t } = useTranslation();
  const { formatMonthAndYear } = useFormatters();
  return {
    formatReading: (value, kind) =>
      value === null
        ? t('consumption.noData')
        : `${formatNumber(value, FRACTION_DIGITS)}\u00A0${METER_UNITS[kind]}`,
    formatMonth: formatMonthAndYear,
  };
}
