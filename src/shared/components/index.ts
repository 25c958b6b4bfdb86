export { default as Column } from './base/Column';
export { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from './base/fontScale';
export { default as Grid } from './base/Grid';
export { default as Icon, type IconName } from './base/Icon';
export { default as Row } from './base/Row';
export { default as Text } from './base/Text';
export { default as Touchable } from './base/Touchable';
export { default as Button, type ButtonAction } from './controls/Button';
export { default as Chip } from './controls/Chip';
export { default as ChipRow } from './controls/ChipRow';
export { default as FilterChip } from './controls/FilterChip';
export { default as IconButton } from './controls/IconButton';
export { default as SegmentedControl } from './controls/SegmentedControl';
export { default as SelectableRow } from './controls/SelectableRow';
export { default as SelectionMark } from './controls/SelectionMark';
export { useConfirm } from './dialog/ConfirmContext';
export { useConfirmDiscard } from './dialog/useConfirmDiscard';
export { useLeaveGuard } from './dialog/useLeaveGuard';
export { default as Avatar } from './display/Avatar';
export { default as Badge } from './display/Badge';
export { default as BarChart, type Bar } from './display/BarChart';
export { default as Card } from './display/Card';
export { default as CountTile } from './display/CountTile';
export { default as DataTable, type TableColumn } from './display/DataTable';
export { default as IconDisc } from './display/IconDisc';
export { default as IconLabel } from './display/IconLabel';
export { default as IdTag } from './display/IdTag';
export { default as LabeledValue } from './display/LabeledValue';
export { default as LegendItem } from './display/LegendItem';
export { default as ListRow } from './display/ListRow';
export { default as Logo } from './display/Logo';
export { default as ProgressBar } from './display/ProgressBar';
export { default as SectionCard } from './display/SectionCard';
export { statusAppearance } from './display/statusAppearance';
export { default as StatusBadge } from './display/StatusBadge';
export { default as Banner } from './feedback/Banner';
export {
  default as EmptyState,
  type EmptyStateProps,
} from './feedback/EmptyState';
export { default as ErrorBoundary } from './feedback/ErrorBoundary';
export {
  default as ErrorState,
  type ErrorStateProps,
} from './feedback/ErrorState';
export { default as Skeleton } from './feedback/Skeleton';
export { default as DateField } from './fields/DateField';
export { default as Field } from './fields/Field';
export { default as FormTextField } from './fields/FormTextField';
export { default as PickerField } from './fields/PickerField';
export { default as SearchField } from './fields/SearchField';
export { default as SelectField } from './fields/SelectField';
export { default as TextField } from './fields/TextField';
export { default as Footer } from './layouts/Footer';
export { default as FormLayout } from './layouts/FormLayout';
export { default as GradientBackground } from './layouts/GradientBackground';
export type { HeaderAction } from './layouts/GradientHeader';
export { default as ListLayout } from './layouts/ListLayout';
export { default as Screen } from './layouts/Screen';
export {
  default as ScreenBanner,
  ScreenBannerContext,
} from './layouts/ScreenBanner';
export { default as ScreenLayout } from './layouts/ScreenLayout';
export { default as ListSheet } from './sheet/ListSheet';
export { filterOptions, type Option } from './sheet/options';
export { default as OptionSheet } from './sheet/OptionSheet';
export { default as Sheet } from './sheet/Sheet';
export { useToast, type ToastOptions } from './toast/ToastContext';
export { default as UiProvider } from './UiProvider';
