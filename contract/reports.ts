import { z } from 'zod';

import { REPORT_REASONS } from './catalog';
import { idField, oneOf, typedText } from './fields';
import { REPORT_LIMITS, REPORT_TARGETS } from './reports-limits';

const REASON_IDS = REPORT_REASONS.map(({ id }) => id);

export const newReportBody = z.object({
  target_type: oneOf(REPORT_TARGETS, 'What you report'),
  target_id: idField('What you report'),
  reason: z.enum(REASON_IDS, `The reason must be one of: ${REASON_IDS.join(', ')}.`),
  note: typedText({ label: 'The note', max: REPORT_LIMITS.note, mayBeEmpty: true, multiline: true }).nullish(),
});
export type NewReportBody = z.output<typeof newReportBody>;

export type ReportState = 'open' | 'actioned' | 'dismissed';

export interface ReportTarget {
  type: (typeof REPORT_TARGETS)[number];
  id: string;
}

export interface ReportReceipt {
  id: string;
  status: ReportState;
}

export interface SnapshotMessage {
  id: string;
  /** Null once the sender's account is purged. */
  sender_id: string | null;
  body: string;
  created_at: string;
}

/** The content as it was when reported. */
export interface ReportSnapshot {
  /** A profile's or community's name, or a plan's title. Null for a message. */
  title: string | null;
  /** The prompt's answer, the description or the message. */
  text: string;
  photo_ids: string[];
  /** Oldest first: a message among its neighbours, or for a profile the last that its owner wrote to the reporter. */
  messages: SnapshotMessage[];
}

/** A row of "Report someone I met". It holds nothing that a block would change. */
export interface MetMember {
  id: string;
  display_name: string;
  /** How the two last met. */
  via: 'plan' | 'connection' | 'community';
  met_at: string;
}
