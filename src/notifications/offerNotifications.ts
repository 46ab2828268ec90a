import AsyncStorage from '@react-native-async-storage/async-storage';

import { notifier } from './notifier';

const OFFERED_KEY = 'local-plans.notifications-offered';

/** Asks once, at the first moment that the member is waiting to hear from someone. */
export async function offerNotifications(): Promise<void> {
  if (await AsyncStorage.getItem(OFFERED_KEY)) return;
  await AsyncStorage.setItem(OFFERED_KEY, 'yes');
  await notifier.requestPermission();
}
