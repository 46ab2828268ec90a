import type { Generated } from 'kysely';

import type { TicketStatus } from '../../../../contract/support';
import type { DefaultedInstant } from './columns';

export interface SupportTables {
  support_tickets: {
    id: Generated<string>;
    user_id: string;
    subject: string;
    body: string;
    status: Generated<TicketStatus>;
    urgent: Generated<boolean>;
    created_at: DefaultedInstant;
    updated_at: DefaultedInstant;
  };
  ticket_replies: {
    id: Generated<string>;
    seq: Generated<string>;
    ticket_id: string;
    author_id: string | null;
    from_staff: boolean;
    body: string;
    created_at: DefaultedInstant;
  };
}
