import { METER_UNITS, type MeterKind } from '@brf/contract/modules/consumption';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';

const numberFormats = {
  sv: new Intl.NumberFormat('sv-SE', { maximumFractionDigits: 2 }),
  en: new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 }),
};

interface ConsumptionFormatters {
  formatNumber: (value: number) => string;
  /** `5.8 m³`, or `No data` for null. */
  formatReading: (value: number | null, kind: MeterKind) => string;
  /** `December 2026` */
  formatMonth: (month: string) => string;
}

export function useConsumptionFormatters(): ConsumptionFormatters {
  const { t, i18n } = useTranslation();
  const { formatMonthAndYear } = useFormatters();
  const numberFormat = numberFormats[i18n.language === 'sv' ? 'sv' : 'en'];
  return {
    formatNumber: (value) => numberFormat.format(value),
    formatReading: (value, kind) =>
      value === null
        ? t('consumption.noData')
        : `${numberFormat.format(value)}\u00A0${METER_UNITS[kind]}`,
    formatMonth: formatMonthAndYear,
  };
}
