import { z } from 'zod';

import { idField } from './fields';
import { SWITCHED_TOPICS, type NoticeTopic, type SwitchedTopic } from './notices-limits';
import type { MemberCard } from './profiles';

/** What `notice:new` carries. */
export interface NewNotice {
  id: string;
  kind: string;
  topic: NoticeTopic;
  text: string;
  /** The path in the app that it opens. */
  link: string;
  created_at: string;
}

export interface Notice extends NewNotice {
  actor: MemberCard | null;
  read: boolean;
}

export interface UnreadNotices {
  unread: number;
}

export const readThroughBody = z.object({
  through: idField('The notice').optional(),
  link: z
    .string('The link must be text.')
    .regex(/^[\w/-]{1,100}$/, 'The link is not that of a notice.')
    .optional(),
});
export type ReadThroughBody = z.output<typeof readThroughBody>;

export const SWITCH_NAMES = [...SWITCHED_TOPICS, 'email'] as const;
export type NoticeSwitch = SwitchedTopic | 'email';
export type NoticeSwitches = Record<NoticeSwitch, boolean>;

export const noticeSwitchesBody = z.partialRecord(z.enum(SWITCH_NAMES), z.boolean('A switch is true or false.'), {
  error: `The switches are: ${SWITCH_NAMES.join(', ')}.`,
});
