import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import type { ProductRow } from '../../../shared/api';
import { useToast } from '../../../shared/components';
import {
  useAppNavigation,
  useRouteParameters,
} from '../../../shared/navigation';
import { isAssignable } from '../../assignment';

interface Options {
  /** A selected row stays selected while a filter or a search hides it. */
  knownRows: readonly ProductRow[];
  visibleRows: readonly ProductRow[];
  /** With an employee's jobs on screen, "Select all" leaves the jobs of the employee's teams out. */
  skipsTeamJobs: boolean;
}

export function useSelection({
  knownRows,
  visibleRows,
  skipsTeamJobs,
}: Options) {
  const { t } = useTranslation('jobs');
  const toast = useToast();
  const navigation = useAppNavigation();
  const startsSelecting = useRouteParameters<'JobList'>()?.startSelecting;
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    () => (startsSelecting ? new Set(visibleRows.map(row => row.id)) : null),
  );
  const isSelecting = selectedIds !== null;

  // A live update can make a selected row unassignable.
  const selectedRows = useMemo(
    () =>
      selectedIds
        ? knownRows.filter(row => selectedIds.has(row.id) && isAssignable(row))
        : [],
    [knownRows, selectedIds],
  );
  const assignableRows = isSelecting ? visibleRows.filter(isAssignable) : [];
  const selectAllRows = assignableRows.filter(
    row => !skipsTeamJobs || row.job?.assigneeType !== 'team',
  );

  // A list that was opened for selecting closes with its selection.
  const stop = useCallback(() => {
    if (!startsSelecting) {
      setSelectedIds(null);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [startsSelecting, navigation]);

  const toggle = useCallback(
    (row: ProductRow) => {
      if (!isAssignable(row)) {
        toast.show({ tone: 'info', message: t('selection.notAssignable') });
        return;
      }
      setSelectedIds(previousIds => {
        const ids = new Set(previousIds);
        return ids.delete(row.id) ? ids : ids.add(row.id);
      });
    },
    [t, toast],
  );

  function selectAll(): void {
    const ids = new Set(selectedIds);
    selectAllRows.forEach(row => ids.add(row.id));
    setSelectedIds(ids);
    const count = assignableRows.filter(row => !ids.has(row.id)).length;
    if (count > 0) {
      toast.show({
        tone: 'info',
        message: t('selection.teamJobsSkipped', { count }),
      });
    }
  }

  // Android's back button leaves selection mode before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          stop();
          return true;
        },
      );
      return () => subscription.remove();
    }, [isSelecting, stop]),
  );

  return {
    isSelecting,
    selectedRows,
    isSelected: (row: ProductRow) =>
      selectedIds ? selectedIds.has(row.id) && isAssignable(row) : undefined,
    canSelectAll: assignableRows.length > 0,
    isAllSelected:
      selectedRows.length > 0 &&
      selectAllRows.every(row => selectedIds?.has(row.id)),
    /** Enters selection mode, or empties the selection. */
    reset: () => setSelectedIds(new Set()),
    stop,
    toggle,
    selectAll,
  };
}

export type SelectionModel = ReturnType<typeof useSelection>;
