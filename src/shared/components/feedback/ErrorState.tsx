import { useTranslation } from 'react-i18next';
import type { IconName } from '../base/Icon';
import EmptyState from './EmptyState';

export interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: IconName;
  onRetry?(): unknown;
}

export default function ErrorState({
  title,
  message,
  icon = 'alert-circle-outline',
  onRetry,
}: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      tone="overdue"
      title={title ?? t('loadError.title')}
      message={message}
      action={
        onRetry && {
          label: t('actions.retry'),
          icon: 'refresh',
          onPress: onRetry,
        }
      }
    />
  );
}
