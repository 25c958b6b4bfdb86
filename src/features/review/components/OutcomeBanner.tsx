import { useTranslation } from 'react-i18next';
import type { ProductRow, Review } from '../../../shared/api';
import { Banner, statusAppearance } from '../../../shared/components';
import { formatTimestamp } from '../../../shared/i18n';

interface Props {
  row: ProductRow;
  review: Review | null;
  hasPendingDecision: boolean;
}

/** Says why a form takes no decision. */
export default function OutcomeBanner({
  row,
  review,
  hasPendingDecision,
}: Props) {
  const { t } = useTranslation('review');
  if (review) {
    return (
      <Banner
        tone={review.decision === 'approved' ? 'success' : 'warning'}
        icon={statusAppearance[review.decision].icon}
        title={t(`outcome.${review.decision}`, {
          name: review.reviewerName,
          time: formatTimestamp(review.at),
        })}
        message={review.comment}
      />
    );
  }
  if (hasPendingDecision) {
    return (
      <Banner
        icon={statusAppearance.pending_sync.icon}
        message={t('outcome.pending')}
      />
    );
  }
  return (
    <Banner
      message={row.cancelledAt ? t('outcome.cancelled') : t('outcome.handled')}
    />
  );
}
