import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PhotoSize } from '../../api';
import { useWorkspace } from './useWorkspace';

/** Returns the URI of a photo's cached file, which is downloaded first if needed. */
export function usePhotoUri(
  key: string,
  size: PhotoSize,
): UseQueryResult<string> {
  const { files } = useWorkspace();
  return useQuery({
    queryKey: ['photo', key, size],
    queryFn: () => files.getPhotoUri(key, size),
    meta: { retention: 'transient' },
  });
}
