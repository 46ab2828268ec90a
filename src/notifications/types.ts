export interface DeviceNotice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** The path in the app that a tap opens. */
  link: string;
}

/** `unavailable` is a build with no way to show notifications, such as Expo Go. */
export type NoticePermission = 'granted' | 'denied' | 'unasked' | 'unavailable';

/** Notifications on this device. Every notice is in the inbox whatever happens here, so nothing rejects. */
export interface Notifier {
  permission(): Promise<NoticePermission>;
  requestPermission(): Promise<NoticePermission>;
  /** Sends taps to `open`, until the function that it gives is called. */
  register(open: (link: string) => void): () => void;
  show(notice: DeviceNotice): Promise<void>;
}
