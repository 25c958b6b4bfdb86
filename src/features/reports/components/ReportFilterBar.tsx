import { useTranslation } from 'react-i18next';
import {
  ChipRow,
  DateField,
  FilterChip,
  Grid,
  OptionSheet,
} from '../../../shared/components';
import type { ReportFiltersModel } from '../viewmodels/useReportFilters';

interface Props {
  filters: ReportFiltersModel;
}

export default function ReportFilterBar({ filters }: Props) {
  const { t } = useTranslation('reports');
  return (
    <>
      <ChipRow isWrapping>
        <FilterChip
          label={t('range.label')}
          valueLabel={t(`range.options.${filters.rangeOption}`)}
          onPress={filters.rangeSheet.open}
        />
        <FilterChip
          label={t('department')}
          valueLabel={filters.departmentName}
          onPress={filters.departmentSheet.open}
        />
      </ChipRow>
      {filters.rangeOption === 'custom' && (
        <Grid>
          {(['startDate', 'endDate'] as const).map(bound => (
            <DateField
              key={bound}
              isCompact
              label={t(`range.${bound}`)}
              value={filters.range[bound]}
              maximumDate={filters.today}
              error={bound === 'endDate' ? filters.rangeError : undefined}
              onChange={date => filters.setBound(bound, date)}
            />
          ))}
        </Grid>
      )}
      <OptionSheet
        isOpen={filters.rangeSheet.isOpen}
        onClose={filters.rangeSheet.close}
        title={t('range.label')}
        options={filters.rangeOptions}
        value={filters.rangeOption}
        onSelect={filters.selectRangeOption}
      />
      <OptionSheet
        isOpen={filters.departmentSheet.isOpen}
        onClose={filters.departmentSheet.close}
        title={t('department')}
        options={filters.departmentOptions}
        value={filters.departmentId}
        onSelect={filters.setDepartmentId}
      />
    </>
  );
}
