import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../../shared/sync';
import { useErrorState } from '../../../shared/workshop';
import { getUsersQuery } from '../services/staffQueries';

export function useUsers(isEnabled: boolean) {
  const getErrorState = useErrorState();
  const query = useQuery({ ...getUsersQuery(useApi()), enabled: isEnabled });
  const refresh = () => query.refetch();
  return {
    users: query.data,
    refresh,
    loadProps: {
      isLoading: query.isLoading,
      isFetching: query.isRefetching,
      error:
        isEnabled && query.isLoadingError
          ? getErrorState(query.error, refresh)
          : null,
    },
  };
}
