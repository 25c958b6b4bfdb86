import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  ScreenLayout,
  SegmentedControl,
  Skeleton,
} from '../../../shared/components';
import ReportContent from '../components/ReportContent';
import ReportFilterBar from '../components/ReportFilterBar';
import { useReportsViewModel } from '../viewmodels/useReportsViewModel';

export default function ReportsScreen() {
  const { t } = useTranslation('reports');
  const model = useReportsViewModel();
  const { content } = model;
  const emptyKey = model.type === 'pending' ? 'pending' : 'approvals';

  // The selectors are not in the layout's pinned toolbar, where they would fill a small screen at
  // large text sizes. The loading and error states are therefore rendered here, below them.
  return (
    <ScreenLayout
      title={t('title')}
      subtitle={model.subtitle}
      isFetching={model.isFetching}
      onRefresh={model.refresh}
      footer={
        <Button
          icon="export-variant"
          label={t('export')}
          isDisabled={!content}
          onPress={model.exportCsv}
        />
      }
    >
      <SegmentedControl
        label={t('reportType')}
        options={model.typeOptions}
        value={model.type}
        onChange={model.selectType}
      />
      <ReportFilterBar filters={model.filters} />
      {model.isLoading && <Skeleton />}
      {model.error && <ErrorState {...model.error} />}
      {model.isEmpty && (
        <EmptyState
          icon="chart-box-outline"
          title={t(`empty.${emptyKey}Title`)}
          message={t(`empty.${emptyKey}Message`)}
          action={{
            label: t('empty.changeDates'),
            onPress: model.filters.rangeSheet.open,
          }}
        />
      )}
      {content && (
        <ReportContent
          key={content.key}
          report={content.report}
          summary={content.summary}
        />
      )}
    </ScreenLayout>
  );
}
