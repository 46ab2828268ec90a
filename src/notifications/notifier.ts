import type { Event, NotificationSettings } from '@notifee/react-native';
import { Platform } from 'react-native';

import { inboxStrings } from '@/i18n/en/inbox';

import type { NoticePermission, Notifier } from './types';

type Notifee = typeof import('@notifee/react-native');

/** Importing notifee throws without its native module, which leaves the inbox. */
function withNotifee<Result>(work: (notifee: Notifee) => Promise<Result>, fallback: Result): Promise<Result> {
  return import('@notifee/react-native').then(work).catch(() => fallback);
}

function permissionIn(
  { authorizationStatus }: NotificationSettings,
  { AuthorizationStatus }: Notifee,
): NoticePermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** On Android, notifee reads a title and body as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export const notifier: Notifier = {
  permission: () =>
    withNotifee(async (lib) => permissionIn(await lib.default.getNotificationSettings(), lib), 'unavailable'),

  requestPermission: () =>
    withNotifee(async (lib) => permissionIn(await lib.default.requestPermission(), lib), 'unavailable'),

  register(open) {
    let listening = true;
    const stopping = withNotifee(async ({ default: notifee, EventType }) => {
      const follow = (link: unknown): void => void (listening && typeof link === 'string' && open(link));
      const onEvent = async ({ type, detail }: Event): Promise<void> =>
        follow(type === EventType.PRESS && detail.notification?.data?.link);
      notifee.onBackgroundEvent(onEvent);
      // On iOS, the tap that started the app arrives as a foreground event.
      if (Platform.OS === 'android') follow((await notifee.getInitialNotification())?.notification.data?.link);
      return notifee.onForegroundEvent(onEvent);
    }, undefined);
    return () => {
      listening = false;
      void stopping.then((stop) => stop?.());
    };
  },

  show: ({ id, title, body, link }) =>
    withNotifee(async ({ default: notifee, AndroidImportance }) => {
      if ((await notifier.permission()) !== 'granted') return;
      const channelId = await notifee.createChannel({
        id: 'notices',
        name: inboxStrings.t('channel'),
        importance: AndroidImportance.HIGH,
      });
      const android = { channelId, pressAction: { id: 'default' } };
      await notifee.displayNotification({
        id,
        title: asPlainText(title),
        body: asPlainText(body),
        data: { link },
        android,
      });
    }, undefined),
};
