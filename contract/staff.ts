import { z } from 'zod';

import type { ReportReason } from './catalog';
import { dateField, typedText } from './fields';
import type { PhotoPurpose } from './photos';
import type { AccountStatus, VerificationStatus } from './profiles';
import type { ReportSnapshot, ReportTarget, SnapshotMessage } from './reports';
import { STAFF_LIMITS, type QueueName } from './staff-limits';
import { ticketReplyBody, type TicketReply } from './support';

/** `seen` is how many reports or replies the moderator had before them, so that a newer one isn't closed unread. */
export const seenBody = z.object({ seen: z.int32('"seen" must be a whole number.').optional() });
export const staffAnswerBody = ticketReplyBody.extend(seenBody.shape);
export const suspensionBody = z.object({
  reason: typedText({ label: 'The reason', max: STAFF_LIMITS.suspensionReason, multiline: true }),
});
export const birthDateCorrectionBody = z.object({ birth_date: dateField('The birth date') });

export type QueueCounts = Record<QueueName, number>;

export type StaffAction =
  | 'approve'
  | 'reject'
  | 'hide'
  | 'restore'
  | 'dismiss'
  | 'suspend'
  | 'lift'
  | 'answer'
  | 'close'
  | 'correct_birth_date';
export type StaffTargetType = ReportTarget['type'] | 'text' | 'photo' | 'selfie' | 'ticket';

export interface PastAction {
  id: string;
  action: StaffAction;
  target_type: StaffTargetType;
  undone: boolean;
  created_at: string;
}

/** A name or id is null once its account or target is gone. */
export interface StaffLogEntry extends PastAction {
  target_id: string | null;
  /** A plan's title or a community's name, as it is now. */
  target_name: string | null;
  staff_email: string | null;
  member_id: string | null;
  member_name: string | null;
  can_undo: boolean;
}

export interface MemberStanding {
  id: string;
  display_name: string | null;
  username: string | null;
  age: number;
  joined_at: string;
  status: AccountStatus;
  suspension_reason: string | null;
  verification: VerificationStatus;
  open_reports: number;
  /** The latest hides, rejections, suspensions and corrections, newest first. */
  earlier_actions: PastAction[];
}

export interface WaitingItem {
  id: string;
  urgent: boolean;
  waiting_since: string;
  /** Whom it is about. Null once that account is purged. */
  member: MemberStanding | null;
}

export interface NamedMessage extends SnapshotMessage {
  sender_name: string | null;
}

export interface FiledReport {
  id: string;
  reporter_name: string | null;
  reason: ReportReason;
  urgent: boolean;
  note: string | null;
  created_at: string;
  snapshot: Omit<ReportSnapshot, 'messages'> & { messages: NamedMessage[] };
}

/** Its `id` is the target's. */
export interface ReportedItem extends WaitingItem {
  target_type: ReportTarget['type'];
  hidden: boolean;
  report_count: number;
  /** The same with repeats, which may have brought new evidence. */
  filings: number;
  reports: FiledReport[];
}

export interface HeldTextItem extends WaitingItem {
  target_type: ReportTarget['type'] | 'request' | 'connection';
  field: string;
  text: string;
  rules: string[];
  /** For a chat message, those just before it. */
  messages: NamedMessage[];
}

export interface HeldPhotoItem extends WaitingItem {
  purpose: PhotoPurpose;
  held_for: 'doubtful' | 'unscreened';
}

export interface SelfieItem extends WaitingItem {
  profile_photo_ids: string[];
}

export interface TicketItem extends WaitingItem {
  subject: string;
  body: string;
  replies: TicketReply[];
}

export interface QueueItems {
  reports: ReportedItem;
  texts: HeldTextItem;
  photos: HeldPhotoItem;
  selfies: SelfieItem;
  tickets: TicketItem;
}
