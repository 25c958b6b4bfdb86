import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks';
import {
  useAppNavigation,
  useRouteParameters,
} from '../../../shared/navigation';
import { useCurrentUser } from '../../../shared/session';
import {
  hasFailed,
  useIsOnline,
  useProduct,
  useStaff,
} from '../../../shared/sync';
import { useErrorMessage } from '../../../shared/workshop';
import { buildHistory } from '../services/history';
import { getProductPermissions } from '../services/permissions';
import { useProductError } from './useProductError';

export interface HistoryNotice {
  message: string;
  onRetry?(): unknown;
}

export function useProductDetailViewModel() {
  const { t } = useTranslation('products');
  const { productId } = useRouteParameters<'ProductDetail'>();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const staff = useStaff();
  const getErrorMessage = useErrorMessage();
  const product = useProduct(productId);
  const { row, pendingChanges, detailQuery } = product;
  const { data: detail, error, refetch } = detailQuery;
  const isOffline = !useIsOnline() || hasErrorCode(error, 'unreachable');

  function getHistoryNotice(): HistoryNotice | null {
    if (detail && detail.row.rowVersion === row?.rowVersion) {
      return null;
    }
    if (isOffline) {
      return {
        message: t(detail ? 'history.outdated' : 'history.needsConnection'),
      };
    }
    if (error) {
      return { message: getErrorMessage(error), onRetry: refetch };
    }
    return detail ? null : { message: t('history.loading') };
  }

  const screenError = useProductError(product);
  return {
    productId,
    row,
    permissions: row && getProductPermissions(row, user),
    hasFooter: !row?.cancelledAt || pendingChanges.some(hasFailed),
    error: screenError,
    isLoading: !row && !screenError,
    isFetching: Boolean(row) && detailQuery.isFetching && !isOffline,
    refresh: refetch,
    history: buildHistory(detail, pendingChanges, staff),
    historyNotice: getHistoryNotice(),
    labelSheet: useDisclosure(),
    editProduct: () => navigation.navigate('ProductForm', { productId }),
    openOrder: (orderId: string) =>
      navigation.navigate('OrderDetail', { orderId }),
    openForm: (formId: string) =>
      navigation.navigate('Review', { productId, formId }),
  };
}
