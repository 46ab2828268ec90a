import { shareAsync } from 'expo-sharing';

export const PICTURE_RESULT: 'tmpfile' | 'data-uri' = 'tmpfile';

export function canSharePicture(): boolean {
  return true;
}

export function sendPicture(path: string): Promise<void> {
  // view-shot gives a bare path on iOS, and a file address on Android.
  const uri = path.startsWith('/') ? `file://${path}` : path;
  return shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
}
