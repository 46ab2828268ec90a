import type { ListedPlace } from '@contract/places';
import { Accuracy, getCurrentPositionAsync, PermissionStatus, requestForegroundPermissionsAsync } from 'expo-location';
import { encode } from 'ngeohash';

import { api } from '@/api/client';

import type { HomeCity } from './draft';

const CELL_LENGTH = 5;
const PATIENCE_MS = 15_000;

/** The coordinates end here: only their cell is kept. */
async function deviceCell(): Promise<string> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Indoors, a phone may wait for a fix without end.
  const tooSlow = new Promise<never>((_, reject) => (timer = setTimeout(reject, PATIENCE_MS)));
  const fix = Promise.race([getCurrentPositionAsync({ accuracy: Accuracy.Low }), tooSlow]);
  const { coords } = await fix.finally(() => clearTimeout(timer));
  return encode(coords.latitude, coords.longitude, CELL_LENGTH);
}

export async function locateCity(): Promise<HomeCity | 'denied'> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status !== PermissionStatus.GRANTED) return 'denied';
  const geohash5 = await deviceCell();
  return { geohash5, place: await api.get<ListedPlace>('/places/nearest', { geohash5 }) };
}
