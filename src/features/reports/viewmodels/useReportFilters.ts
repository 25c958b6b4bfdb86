import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../shared/hooks';
import { formatDateRange } from '../../../shared/i18n';
import { useStaff } from '../../../shared/sync';
import {
  getPresetRange,
  isRangeTooLong,
  MAX_RANGE_DAYS,
  RANGE_PRESETS,
  setRangeBound,
  type DateRange,
  type RangePreset,
} from '../services/dateRanges';

type RangeOption = RangePreset | 'custom';

export function useReportFilters(today: string) {
  const { t } = useTranslation('reports');
  const { departments, departmentsById } = useStaff();
  const rangeSheet = useDisclosure();
  const departmentSheet = useDisclosure();
  const [selection, setSelection] = useState<RangePreset | DateRange>(
    'last30Days',
  );
  const [departmentId, setDepartmentId] = useState<string | null>(null);

  const isPreset = typeof selection === 'string';
  const range = isPreset ? getPresetRange(selection, today) : selection;
  const rangeOption: RangeOption = isPreset ? selection : 'custom';

  return {
    today,
    range,
    rangeOption,
    rangeOptions: [
      ...RANGE_PRESETS.map(preset => {
        const { startDate, endDate } = getPresetRange(preset, today);
        return {
          value: preset,
          label: t(`range.options.${preset}`),
          description: formatDateRange(startDate, endDate),
        };
      }),
      { value: 'custom' as const, label: t('range.options.custom') },
    ],
    rangeError: isRangeTooLong(range)
      ? t('range.tooLong', { count: MAX_RANGE_DAYS })
      : undefined,
    rangeSheet,
    selectRangeOption: (option: RangeOption) =>
      setSelection(option === 'custom' ? range : option),
    setBound: (bound: keyof DateRange, date: string) =>
      setSelection(setRangeBound(range, bound, date)),
    departmentId,
    departmentName: departmentId
      ? departmentsById.get(departmentId)?.name
      : undefined,
    departmentOptions: [
      { value: null, label: t('allDepartments') },
      ...departments.map(({ id, name }) => ({ value: id, label: name })),
    ],
    departmentSheet,
    setDepartmentId,
  };
}

export type ReportFiltersModel = ReturnType<typeof useReportFilters>;
