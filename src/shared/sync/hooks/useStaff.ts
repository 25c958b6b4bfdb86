import { lruMemoize } from '@reduxjs/toolkit';
import { useQuery } from '@tanstack/react-query';
import type { Staff } from '../../api';
import { createStaffDirectory, type StaffDirectory } from '../../domain';
import { getStaffQuery } from '../cache/queries';
import { useApi } from './useWorkspace';

const EMPTY_STAFF: Staff = { departments: [], employees: [], teams: [] };

const getStaffDirectory = lruMemoize(createStaffDirectory);

/** The directory is empty until the staff is loaded; `useWorkingSetStatus` tells when. */
export function useStaff(): StaffDirectory {
  const { data } = useQuery(getStaffQuery(useApi()));
  return getStaffDirectory(data ?? EMPTY_STAFF);
}
