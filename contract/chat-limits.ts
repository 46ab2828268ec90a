/** No zod here: the app imports these values. */
export const CHAT_LIMITS = {
  /** Characters in a message. */
  body: 2000,
  /** Characters of the last message that the list of chats carries. */
  preview: 140,
  /** Chats, or messages, in a page. */
  page: 30,
  /** Unread counts stop here. Show it as "99+". */
  unread: 100,
  messagesPerMinute: 300,
} as const;
