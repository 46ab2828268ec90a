import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { API_ORIGIN } from '@/api/origin';
import { onSessionEnd, useSession } from '@/auth/session';
import { colors } from '@/theme';

import { sizedPath, type ApiImageProps } from './ApiImage.shared';

export function forgetPhotos(): void {
  void Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

onSessionEnd(forgetPhotos);

export function ApiImage({ path, thumb, whole, memoryOnly, label = '', style }: ApiImageProps): ReactElement {
  const token = useSession((session) => session.token);
  return (
    <Image
      source={token && { uri: API_ORIGIN + sizedPath(path, thumb), headers: { Authorization: `Bearer ${token}` } }}
      alt={label}
      accessible={label !== ''}
      contentFit={whole ? 'contain' : 'cover'}
      recyclingKey={path}
      cachePolicy={memoryOnly ? 'memory' : 'memory-disk'}
      style={[{ backgroundColor: colors.field }, style]}
    />
  );
}
