import type { Notifier } from './types';

/** The web app has the inbox, and e-mail for what can't wait. */
export const notifier: Notifier = {
  permission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  register: () => () => {},
  show: async () => {},
};
