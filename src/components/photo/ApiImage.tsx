import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';

import { colors } from '@/theme';

import { usePhotoSource } from './usePhotoSource';

interface Props {
  /** A photo's `url`, as the API gives it. */
  path: string;
  thumb?: boolean;
  /** Leave out for a picture that only decorates. */
  label?: string;
  style?: StyleProp<ImageStyle>;
}

export function ApiImage({ path, thumb, label = '', style }: Props): ReactElement {
  const source = usePhotoSource(thumb ? `${path}?size=thumb` : path);
  return (
    <Image
      source={source}
      alt={label}
      accessible={label !== ''}
      recyclingKey={path}
      cachePolicy="memory-disk"
      style={[{ backgroundColor: colors.field }, style]}
    />
  );
}
