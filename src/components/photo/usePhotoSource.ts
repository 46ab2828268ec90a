import type { ImageSource } from 'expo-image';

import { API_ORIGIN } from '@/api/origin';
import { useSession } from '@/auth/session';

export function usePhotoSource(path: string): ImageSource | null {
  const token = useSession((session) => session.token);
  return token ? { uri: API_ORIGIN + path, headers: { Authorization: `Bearer ${token}` } } : null;
}
