import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ScreenBannerContext } from '../shared/components';
import { hasFailed, useIsOnline, useQueueSelector } from '../shared/sync';
import FailedChangesBanner from './FailedChangesBanner';

interface Props {
  children: ReactNode;
}

/** Gives every screen the offline banner, or the notice of changes that could not be sent. */
export default function SyncBannerProvider({ children }: Props) {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const offlineChangeCount = useQueueSelector(state =>
    isOnline ? 0 : state.changes.length,
  );
  const failedCount = useQueueSelector(
    state => state.changes.filter(hasFailed).length,
  );

  const banner = useMemo(() => {
    if (isOnline) {
      return failedCount > 0 ? (
        <FailedChangesBanner count={failedCount} />
      ) : null;
    }
    const message =
      offlineChangeCount > 0
        ? t('offline.pending', { count: offlineChangeCount })
        : t('offline.message');
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title={t('offline.title')}
        message={message}
      />
    );
  }, [isOnline, offlineChangeCount, failedCount, t]);

  return <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>;
}
