import type { ImageStyle, StyleProp } from 'react-native';

export interface ApiImageProps {
  /** A photo's `url`, as the API gives it. */
  path: string;
  thumb?: boolean;
  /** Fits the picture inside its frame, in place of cropping it. */
  whole?: boolean;
  /** Never written to the phone's disk. */
  memoryOnly?: boolean;
  /** Leave out for a picture that only decorates. */
  label?: string;
  style?: StyleProp<ImageStyle>;
}

export function sizedPath(path: string, thumb?: boolean): string {
  return thumb ? `${path}?size=thumb` : path;
}
