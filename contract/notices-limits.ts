/** Each has a switch in Settings, for notifications on the member's devices. */
export const SWITCHED_TOPICS = ['plans', 'readings', 'messages', 'connections', 'communities', 'forecasts'] as const;
export type SwitchedTopic = (typeof SWITCHED_TOPICS)[number];

/** `account` is for word from staff, and can't be switched off. */
export type NoticeTopic = SwitchedTopic | 'account';

/** The unread count stops here, so counting costs the same for any inbox. */
export const MOST_UNREAD_COUNTED = 100;
