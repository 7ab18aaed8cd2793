import type { TFunction } from 'i18next';

export function formatInterval(t: TFunction, monthCount: number): string {
  return monthCount % 12 === 0
    ? t('duties.years', { count: monthCount / 12 })
    : t('duties.months', { count: monthCount });
}
