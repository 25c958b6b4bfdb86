import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductRow } from '../../../shared/api';
import { useToast } from '../../../shared/components';
import { isAdmin } from '../../../shared/domain';
import { useAppNavigation } from '../../../shared/navigation';
import { useCurrentUser } from '../../../shared/session';
import {
  useJobActions,
  useProducts,
  useStaff,
  useWorkingSetStatus,
} from '../../../shared/sync';
import {
  createAssignmentRequests,
  getCommonValue,
  type Schedule,
} from '../services/assignmentRequests';
import {
  MAXIMUM_SELECTION_SIZE,
  partitionSelection,
} from '../services/selection';
import {
  describeExclusions,
  getConfirmation,
  getSubmitLabel,
  getTitle,
} from './labels';
import { useCandidatePicker } from './useCandidatePicker';
import { useFailedProductIds } from './useFailedProductIds';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const NO_ROWS: readonly ProductRow[] = [];

export interface AssignOptions {
  /** One garment or many, with their pending changes applied. */
  rows: readonly ProductRow[];
  onClose(): void;
  /** Called before `onClose`, once every department's rows are queued. */
  onAssigned?(): void;
  /** Called with a department's products when the sheet moves on to the next department. */
  onDepartmentAssigned?(productIds: string[]): void;
}

interface Records {
  selectedRows: readonly ProductRow[];
  products: readonly ProductRow[];
}

export type AssignViewModel = ReturnType<typeof useAssignViewModel>;

export function useAssignViewModel({
  rows: liveRows,
  onClose,
  onAssigned,
  onDepartmentAssigned,
}: AssignOptions) {
  const { t } = useTranslation('assignment');
  const navigation = useAppNavigation();
  const toast = useToast();
  const staff = useStaff();
  const user = useCurrentUser();
  const { isLoaded, loadError, refresh } = useWorkingSetStatus();
  const jobActions = useJobActions();
  const liveProducts = useProducts();
  const failedProductIds = useFailedProductIds();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [chosenDepartmentId, setChosenDepartmentId] = useState<string>();
  const [assignedDepartmentIds, setAssignedDepartmentIds] = useState<string[]>(
    [],
  );
  const [schedule, setSchedule] = useState<Schedule>({});
  // Set while submitting: the queued changes would otherwise retitle and reorder the closing sheet.
  const [snapshot, setSnapshot] = useState<Records>();
  const { selectedRows, products } = snapshot ?? {
    selectedRows: liveRows,
    products: liveProducts,
  };

  const selection = useMemo(
    () => partitionSelection(selectedRows, failedProductIds),
    [selectedRows, failedProductIds],
  );
  const exceedsLimit = selectedRows.length > MAXIMUM_SELECTION_SIZE;
  const groups = selection.groups.filter(
    ({ departmentId }) =>
      !exceedsLimit && !assignedDepartmentIds.includes(departmentId),
  );
  const group =
    groups.find(({ departmentId }) => departmentId === chosenDepartmentId) ??
    groups[0];
  const rows = group?.rows ?? NO_ROWS;
  const picker = useCandidatePicker(rows, products);
  const requests = createAssignmentRequests(picker.allocations, schedule);

  function getDepartmentName(departmentId = ''): string {
    return staff.departmentsById.get(departmentId)?.name ?? '';
  }

  async function submitAssignment(): Promise<void> {
    setSnapshot({ selectedRows, products });
    const { length: count } = await jobActions.submit(requests);
    if (count === 0) {
      setSnapshot(undefined);
      return;
    }
    toast.show(
      count === requests.length
        ? { message: getConfirmation(rows, picker) }
        : {
            tone: 'warning',
            message: t('confirmation.partial', {
              count,
              total: requests.length,
            }),
          },
    );
    if (group && groups.length > 1) {
      setAssignedDepartmentIds([...assignedDepartmentIds, group.departmentId]);
      setSchedule({});
      setSnapshot(undefined);
      onDepartmentAssigned?.(rows.map(row => row.id));
    } else {
      onAssigned?.();
      onClose();
    }
  }

  function openStaffForm(): void {
    onClose();
    navigation.navigate(
      picker.assigneeType === 'team' ? 'TeamForm' : 'EmployeeForm',
    );
  }

  const departmentName = getDepartmentName(group?.departmentId);
  const subject = getCommonValue(rows, 'id') ?? departmentName;
  return {
    isLoaded,
    loadError,
    refresh,
    title: getTitle(rows),
    subtitle: picker.hasCandidates ? t('subtitle', { subject }) : subject,
    rows,
    selectedRowCount: selectedRows.length,
    exceedsLimit,
    exclusionMessage: describeExclusions(selection),
    departments: groups.map(({ departmentId, rows: groupRows }) => ({
      id: departmentId,
      name: getDepartmentName(departmentId),
      rowCount: groupRows.length,
      isSelected: departmentId === group?.departmentId,
    })),
    departmentName,
    selectDepartment: setChosenDepartmentId,
    picker,
    // On a small phone, the footer and the keyboard together would cover the search results.
    isFooterShown: picker.hasCandidates && !isKeyboardVisible,
    dueDate: schedule.dueDate ?? getCommonValue(rows, 'dueDate'),
    priority: schedule.priority ?? getCommonValue(rows, 'priority'),
    updateSchedule: (changes: Schedule) =>
      setSchedule({ ...schedule, ...changes }),
    submitLabel: getSubmitLabel(rows, picker, requests.length),
    canSubmit: requests.length > 0,
    submitAssignment,
    canAddStaff: isAdmin(user),
    openStaffForm,
  };
}
