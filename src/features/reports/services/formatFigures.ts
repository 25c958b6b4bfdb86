import { formatDecimal, formatPercent, i18n } from '../../../shared/i18n';

export function formatHours(hours: number | null): string {
  return hours === null
    ? i18n.t('reports:noValue')
    : i18n.t('reports:hours', { hours: formatDecimal(hours) });
}

export function formatRate(rate: number | null): string {
  return rate === null ? i18n.t('reports:noValue') : formatPercent(rate);
}
