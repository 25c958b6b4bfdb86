import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductRow } from '../../../shared/api';
import type { Option } from '../../../shared/components';
import { isManagerOrAdmin, type ProductFilters } from '../../../shared/domain';
import { useCurrentUser } from '../../../shared/session';
import { useStaff } from '../../../shared/sync';
import {
  listEmployeeChoices,
  listOrderChoices,
  updateFilter,
  type FilterName,
} from '../services/filterChoices';
import { sortRows } from '../services/sortRows';

export interface ProductFilterBarProps {
  filters: ProductFilters;
  /** The rows whose orders can be chosen. */
  rows: readonly ProductRow[];
  onChange(filters: ProductFilters): void;
}

export function useProductFilterBar({
  filters,
  rows,
  onChange,
}: ProductFilterBarProps) {
  const { t } = useTranslation('jobs');
  const staff = useStaff();
  const user = useCurrentUser();
  const [editedFilter, setEditedFilter] = useState<FilterName | null>(null);

  function getValueLabel(name: FilterName, id: string): string | undefined {
    if (name === 'orderId') {
      const orderNumber = rows.find(row => row.orderId === id)?.orderNumber;
      return orderNumber
        ? t('filters.orderNumber', { orderNumber })
        : t('filters.earlierOrder');
    }
    const records =
      name === 'employeeId' ? staff.employeesById : staff.departmentsById;
    return records.get(id)?.name;
  }

  function listOptions(name: FilterName): Option<string>[] {
    switch (name) {
      case 'departmentId':
        return staff.departments.map(department => ({
          value: department.id,
          label: department.name,
        }));
      case 'employeeId':
        return listEmployeeChoices(staff, filters.departmentId).map(
          employee => ({
            value: employee.id,
            label: employee.name,
            description: employee.active
              ? staff.departmentsById.get(employee.departmentId)?.name
              : t('filters.deactivated'),
          }),
        );
      case 'orderId':
        return listOrderChoices(sortRows(rows), filters.departmentId).map(
          ({ orderId, orderNumber, customerRef }) => ({
            value: orderId,
            label: t('filters.orderNumber', { orderNumber }),
            description: customerRef,
          }),
        );
    }
  }

  // A supervisor has one department, so there is none to choose.
  const names: FilterName[] = isManagerOrAdmin(user)
    ? ['departmentId', 'employeeId', 'orderId']
    : ['employeeId', 'orderId'];

  return {
    chips: names.map(name => ({
      label: t(`filters.${name}.label`),
      valueLabel: filters[name] && getValueLabel(name, filters[name]),
      onPress: () => setEditedFilter(name),
    })),
    sheet: editedFilter && {
      title: t(`filters.${editedFilter}.label`),
      options: [
        { value: null, label: t(`filters.${editedFilter}.all`) },
        ...listOptions(editedFilter),
      ],
      value: filters[editedFilter] ?? null,
      onSelect: (value: string | null) =>
        onChange(updateFilter(filters, editedFilter, value, staff)),
      onClose: () => setEditedFilter(null),
    },
  };
}
