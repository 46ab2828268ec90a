import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { send } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { colors } from '@/theme';

import { sizedPath, type ApiImageProps } from './ApiImage.shared';

const KEY = 'photo-file';
const COVER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
const WHOLE = { ...COVER, objectFit: 'contain' } as const;

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && query.queryKey[0] === KEY && query.state.data) URL.revokeObjectURL(query.state.data);
});

export function forgetPhotos(): void {
  queryClient.removeQueries({ queryKey: [KEY], type: 'inactive' });
}

/** An `<img>` can't send the token, so each photo is fetched once and shown from memory. */
export function ApiImage({ path, thumb, whole, label = '', style }: ApiImageProps): ReactElement {
  const url = sizedPath(path, thumb);
  const { data: src } = useQuery({
    queryKey: [KEY, url],
    queryFn: async () => URL.createObjectURL(await send<Blob>({ url, responseType: 'blob' })),
    staleTime: 'static',
    refetchOnReconnect: true,
    gcTime: 5 * 60_000,
  });
  return (
    <View style={[{ backgroundColor: colors.field, overflow: 'hidden' }, style]}>
      {src && <img src={src} alt={label} draggable={false} style={whole ? WHOLE : COVER} />}
    </View>
  );
}
