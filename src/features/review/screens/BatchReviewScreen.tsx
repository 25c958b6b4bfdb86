import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScreenLayout } from '../../../shared/components';
import FormReview from '../components/FormReview';
import { useBatchReviewViewModel } from '../viewmodels/useBatchReviewViewModel';

export default function BatchReviewScreen() {
  const { t } = useTranslation(['review', 'common']);
  const model = useBatchReviewViewModel();
  const { review, position, total, remainingCount } = model;

  if (review) {
    return (
      <FormReview
        key={review.formId}
        {...review}
        batch={{ position, total, onNext: model.showNextForm }}
      />
    );
  }
  const remainingAction = {
    label: t('batch.remaining', { count: remainingCount }),
    onPress: model.reviewRemaining,
  };
  return (
    <ScreenLayout
      title={t('title')}
      footer={
        <Button label={t('common:actions.done')} onPress={model.finish} />
      }
    >
      <EmptyState
        icon="check-all"
        tone="approved"
        title={total > 0 ? t('batch.doneTitle') : t('batch.emptyTitle')}
        message={
          total > 0
            ? t('batch.summary', model.summary)
            : t('batch.emptyMessage')
        }
        secondaryAction={remainingCount > 0 ? remainingAction : undefined}
      />
    </ScreenLayout>
  );
}
