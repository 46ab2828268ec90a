import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';

import { send } from '@/api/client';
import { queryClient } from '@/api/queryClient';

const KEY = 'photo-file';

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && query.queryKey[0] === KEY && query.state.data) URL.revokeObjectURL(query.state.data);
});

/** An `<img>` can't send the token, so each photo is fetched once and shown from memory. */
export function usePhotoSource(path: string): ImageSource | null {
  const { data } = useQuery({
    queryKey: [KEY, path],
    queryFn: async () => URL.createObjectURL(await send<Blob>({ url: path, responseType: 'blob' })),
    staleTime: 'static',
    gcTime: 5 * 60_000,
  });
  return data ? { uri: data } : null;
}
