export {
  formatDate,
  formatDateRange,
  formatDueLabel,
  formatShortDate,
  formatTime,
  formatTimestamp,
  type DateStyle,
} from './dates';
export { i18n } from './i18n';
export { formatDecimal, formatNumber, formatPercent } from './numbers';
