import { useTranslation } from 'react-i18next';
import type { FormDetail } from '../../../shared/api';
import { Banner } from '../../../shared/components';
import { useCurrentUser } from '../../../shared/session';

export default function ReworkBanner({ form, previousForm }: FormDetail) {
  const { t } = useTranslation('review');
  const user = useCurrentUser();
  if (!previousForm?.review) {
    return null;
  }
  const { reviewerId, reviewerName: name, comment } = previousForm.review;
  return (
    <Banner
      tone="warning"
      icon="arrow-u-left-top"
      title={t('rework.attempt', { attempt: form.attempt })}
      message={
        reviewerId === user.id
          ? t('rework.youAsked', { comment })
          : t('rework.otherAsked', { name, comment })
      }
    />
  );
}
