import { METER_UNITS, type MeterKind } from '@brf/contract/modules/consumption';
import { formatNumber } from '@brf/contract/values/numbers';
import { useTranslation } from 'react-i18next';

const FRACTION_DIGITS = 1;

/** Returns a function that gives `5,8 m³`, or `No data` for null. */
export function useReadingFormatter(): (value: number | null, kind: MeterKind) => string {
  const { t } = useTranslation();
  return (value, kind) =>
    value === null
      ? t('consumption.noData')
      : `${formatNumber(value, FRACTION_DIGITS)}\u00A0${METER_UNITS[kind]}`;
}
