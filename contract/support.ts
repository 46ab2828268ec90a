import { z } from 'zod';

import { typedText } from './fields';
import { TICKET_LIMITS } from './support-limits';

export const ticketReplyBody = z.object({
  body: typedText({ label: 'The message', max: TICKET_LIMITS.body, multiline: true }),
});
export type TicketReplyBody = z.input<typeof ticketReplyBody>;

export const newTicketBody = ticketReplyBody.extend({
  subject: typedText({ label: 'The subject', max: TICKET_LIMITS.subject }),
});
export type NewTicketBody = z.input<typeof newTicketBody>;

/** An `open` ticket waits for staff. */
export type TicketStatus = 'open' | 'answered' | 'closed';

export interface Ticket {
  id: string;
  subject: string;
  body: string;
  status: TicketStatus;
  created_at: string;
  updated_at: string;
}

/** It never says which of the staff wrote it. */
export interface TicketReply {
  id: string;
  from_staff: boolean;
  body: string;
  created_at: string;
}

export interface TicketThread extends Ticket {
  /** Oldest first. */
  replies: TicketReply[];
}
