import { useState } from 'react';
import type { ProductFilters, StatusFilter } from '../../../shared/domain';
import { useRouteParameters } from '../../../shared/navigation';

/** The Job List's filters, status and query, starting from the route's parameters. */
export function useSearchCriteria() {
  const parameters = useRouteParameters<'JobList'>() ?? {};
  const { departmentId, employeeId, orderId } = parameters;
  const [filters, setFilters] = useState<ProductFilters>({
    departmentId,
    employeeId,
    orderId,
  });
  const [chosenStatus, setChosenStatus] = useState(parameters.status);
  const [isRecentOnly, setIsRecentOnly] = useState(
    parameters.status === 'approved' && Boolean(parameters.isRecentOnly),
  );
  const [queryText, setQueryText] = useState('');
  const query = queryText.trim();
  // Unless the user chose a status, a search also finds approved and cancelled garments.
  const defaultStatus: StatusFilter = query ? 'all' : 'open';

  function setStatus(status: StatusFilter): void {
    setChosenStatus(status === defaultStatus ? undefined : status);
    setIsRecentOnly(false);
  }

  return {
    filters,
    setFilters,
    status: chosenStatus ?? defaultStatus,
    isDefaultStatus: (chosenStatus ?? defaultStatus) === defaultStatus,
    setStatus,
    isRecentOnly,
    showEarlier: () => setIsRecentOnly(false),
    queryText,
    query,
    setQueryText,
    resetFilters() {
      setFilters({});
      setStatus(defaultStatus);
    },
  };
}

export type SearchCriteriaModel = ReturnType<typeof useSearchCriteria>;
