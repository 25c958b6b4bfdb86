import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api';
import type { ErrorStateProps } from '../../../shared/components';
import { useIsOnline, type useProduct } from '../../../shared/sync';
import { useErrorState } from '../../../shared/workshop';

/** Returns why the product cannot be shown, or null if it is loaded or loading. */
export function useProductError({
  row,
  isNotFound,
  detailQuery: { error, refetch },
}: ReturnType<typeof useProduct>): ErrorStateProps | null {
  const { t } = useTranslation('products');
  const isOnline = useIsOnline();
  const getErrorState = useErrorState();
  if (row) {
    return null;
  }
  if (isNotFound) {
    return {
      icon: 'magnify-close',
      title: t('detail.notFound.title'),
      message: t('detail.notFound.message'),
    };
  }
  if (!isOnline || hasErrorCode(error, 'unreachable')) {
    return {
      icon: 'cloud-off-outline',
      title: t('detail.unavailableOffline.title'),
      message: t('detail.unavailableOffline.message'),
    };
  }
  return getErrorState(error, refetch);
}
