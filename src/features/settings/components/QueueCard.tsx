import { useTranslation } from 'react-i18next';
import { IconLabel, SectionCard } from '../../../shared/components';

interface Props {
  count: number;
  onRetryAll(): unknown;
}

export default function QueueCard({ count, onRetryAll }: Props) {
  const { t } = useTranslation('settings', { keyPrefix: 'queue' });
  if (count === 0) {
    return (
      <SectionCard title={t('title')}>
        <IconLabel
          icon="cloud-check-outline"
          tone="success"
          label={t('empty')}
        />
      </SectionCard>
    );
  }
  return (
    <SectionCard
      title={t('title')}
      action={{ label: t('retryAll'), onPress: onRetryAll }}
    >
      <IconLabel icon="cloud-upload-outline" label={t('count', { count })} />
    </SectionCard>
  );
}
