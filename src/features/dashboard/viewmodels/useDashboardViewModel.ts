import { isSameDay } from 'date-fns';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getRecentApprovalCutoff,
  isAdmin,
  type ProductFilters,
} from '../../../shared/domain';
import { useDisclosure } from '../../../shared/hooks';
import { formatTime, formatTimestamp } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { useCurrentUser } from '../../../shared/session';
import {
  useNow,
  useProducts,
  useStaff,
  useToday,
  useWorkingSetStatus,
} from '../../../shared/sync';
import { useErrorState } from '../../../shared/workshop';
import { useUnreadCount } from '../../notifications';
import {
  computeDashboardSummary,
  type CountedStatus,
} from '../services/dashboardSummary';
import { getSetupStep, type SetupStep } from '../services/setup';

const SETUP_ROUTES = {
  department: 'DepartmentForm',
  employee: 'EmployeeForm',
  product: 'ProductForm',
} as const;

export function useDashboardViewModel() {
  const { t } = useTranslation(['dashboard', 'jobs']);
  const navigation = useAppNavigation();
  const getErrorState = useErrorState();
  const canManageStaff = isAdmin(useCurrentUser());
  const sync = useWorkingSetStatus();
  const rows = useProducts();
  const staff = useStaff();
  const today = useToday();
  const now = useNow();
  const hasEmployees = staff.employees.length > 0;
  const [filters, setFilters] = useState<ProductFilters>({});

  const summary = useMemo(
    () =>
      computeDashboardSummary(rows, filters, {
        today,
        staff,
        approvalCutoff: getRecentApprovalCutoff(now),
      }),
    [rows, filters, today, staff, now],
  );

  const openEmployeeJobs = useCallback(
    (employeeId: string) =>
      navigation.navigate('JobList', { ...filters, employeeId }),
    [navigation, filters],
  );

  function getWorkloadNotice(): string | null {
    if (!hasEmployees) {
      return t(canManageStaff ? 'workload.noEmployees' : 'workload.askAdmin');
    }
    if (summary.workloads.length === 0) {
      return t('workload.noMatches');
    }
    return rows.some(row => row.job) ? null : t('jobs:empty.noJobs');
  }

  function getSyncLabel(): string {
    const syncedAt = sync.isLive ? now : sync.syncedAtMs;
    if (syncedAt === undefined) {
      return t('notSynced');
    }
    const time = isSameDay(syncedAt, now)
      ? formatTime(syncedAt)
      : formatTimestamp(syncedAt, now);
    return t('lastSynced', { time });
  }

  return {
    sync,
    syncLabel: getSyncLabel(),
    error: getErrorState(sync.loadError, sync.refresh),
    unreadCount: useUnreadCount(),
    menu: useDisclosure(),
    rows,
    filters,
    setFilters,
    summary,
    workloadNotice: getWorkloadNotice(),
    hasEmployees,
    canManageStaff,
    setupStep:
      canManageStaff && sync.isLoaded ? getSetupStep(rows, staff) : null,
    openSetupStep: (step: SetupStep) => navigation.navigate(SETUP_ROUTES[step]),
    openSearch: () => navigation.navigate('JobList', { focusSearch: true }),
    openNotifications: () => navigation.navigate('Notifications'),
    openJobs: () => navigation.navigate('JobList', filters),
    openScan: () => navigation.navigate('Scan'),
    startReview: () => navigation.navigate('BatchReview', filters),
    openStatus: (status: CountedStatus) =>
      navigation.navigate('JobList', {
        ...filters,
        status,
        isRecentOnly: status === 'approved',
      }),
    openEmployeeJobs,
    startReassigning: () =>
      navigation.navigate('JobList', {
        ...filters,
        status: 'needs_reassigning',
        startSelecting: true,
      }),
  };
}
