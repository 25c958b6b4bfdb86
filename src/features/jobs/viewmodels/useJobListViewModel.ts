import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductRow } from '../../../shared/api';
import type { EmptyStateProps, HeaderAction } from '../../../shared/components';
import { isManagerOrAdmin } from '../../../shared/domain';
import { useDisclosure } from '../../../shared/hooks';
import {
  useAppNavigation,
  useRouteParameters,
} from '../../../shared/navigation';
import { useCurrentUser } from '../../../shared/session';
import { useWorkingSetStatus } from '../../../shared/sync';
import { useErrorState } from '../../../shared/workshop';
import { hasFilters } from '../services/filterChoices';
import { buildListItems } from '../services/listItems';
import { useSearchCriteria } from './useSearchCriteria';
import { useSearchResults } from './useSearchResults';
import { useSelection } from './useSelection';

export function useJobListViewModel() {
  const { t } = useTranslation('jobs');
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const getErrorState = useErrorState();
  const sync = useWorkingSetStatus();
  const criteria = useSearchCriteria();
  const { filters, query } = criteria;
  const { knownRows, rows, staff, today, history } = useSearchResults(criteria);
  const selection = useSelection({
    knownRows,
    visibleRows: rows,
    // A team job needs reassigning only if its team has no active member left.
    skipsTeamJobs:
      Boolean(filters.employeeId) && criteria.status !== 'needs_reassigning',
  });
  const { hasNextPage, canLoadMore, loadMore } = history;

  const items = useMemo(
    () => buildListItems(rows, { today, hasNextPage }),
    [rows, today, hasNextPage],
  );

  // A page can hold only rows that the list skips, and an empty list has no end to reach.
  useEffect(() => {
    if (items.length === 0 && canLoadMore) {
      void loadMore();
    }
  }, [items, canLoadMore, loadMore]);

  const openProduct = useCallback(
    (row: ProductRow) =>
      navigation.navigate('ProductDetail', { productId: row.id }),
    [navigation],
  );

  const scanAction: HeaderAction = {
    icon: 'qrcode-scan',
    label: t('scan'),
    onPress: () => navigation.navigate('Scan'),
  };
  const selectAction: HeaderAction = {
    icon: 'checkbox-multiple-marked-outline',
    label: t('selection.start'),
    isDisabled: rows.length === 0,
    onPress: selection.reset,
  };
  const createAction: HeaderAction = {
    icon: 'plus',
    label: t('addProduct'),
    onPress: () =>
      navigation.navigate('ProductForm', { orderId: filters.orderId }),
  };

  function getSubtitle(): string | undefined {
    if (!sync.isLoaded) {
      return undefined;
    }
    const count = rows.length;
    const department = staff.departmentsById.get(
      (isManagerOrAdmin(user) ? filters.departmentId : user.departmentId) ?? '',
    );
    return [
      t(hasNextPage ? 'partialGarmentCount' : 'garmentCount', { count }),
      department?.name,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function getEmptyState(): EmptyStateProps {
    if (criteria.status === 'needs_reassigning' && !query) {
      return {
        icon: 'check',
        tone: 'approved',
        title: t('empty.nothingToReassign'),
        action: { label: t('empty.showOpen'), onPress: criteria.resetFilters },
      };
    }
    const isFiltered = hasFilters(filters) || !criteria.isDefaultStatus;
    if (isFiltered) {
      return {
        icon: 'filter-off-outline',
        title: t(query ? 'empty.noResults' : 'empty.noMatches'),
        message: query
          ? t('empty.noFilteredResultsHint', { query })
          : t('empty.noMatchesHint'),
        action: {
          label: t(query ? 'empty.searchEverything' : 'empty.showOpen'),
          onPress: criteria.resetFilters,
        },
      };
    }
    if (query) {
      return {
        icon: 'magnify',
        title: t('empty.noResults'),
        message: t('empty.noResultsHint', { query }),
      };
    }
    return { icon: 'hanger', title: t('empty.noJobs'), action: scanAction };
  }

  const isLoading = sync.isLoaded ? history.isFetching : !sync.loadError;

  return {
    criteria,
    selection,
    assignSheet: useDisclosure(),
    focusesSearch: Boolean(useRouteParameters<'JobList'>()?.focusSearch),
    subtitle: getSubtitle(),
    headerActions: isManagerOrAdmin(user)
      ? [selectAction, createAction]
      : [selectAction],
    scanAction,
    knownRows,
    items,
    staff,
    today,
    isLoading,
    isLoadingMore: items.length > 0 && history.isFetching,
    isSyncing: sync.isSyncing,
    isHistoryOffline: sync.isLoaded && history.isOffline,
    emptyState: getEmptyState(),
    error:
      getErrorState(sync.loadError, sync.refresh) ??
      getErrorState(history.error, () => history.retry()),
    refresh: sync.refresh,
    loadMore: () => canLoadMore && void loadMore(),
    pressRow: selection.isSelecting ? selection.toggle : openProduct,
  };
}
