import type { Generated } from 'kysely';

import type { Instant } from './columns';

export interface HeldTextTables {
  held_texts: {
    id: Generated<string>;
    target_type: 'profile' | 'message' | 'plan' | 'community' | 'request' | 'connection';
    target_id: string;
    /** The target's column that the text was meant for. */
    field: string;
    author_id: string;
    text: string;
    rules: string[];
    urgent: boolean;
    /** The staff queue is the rows that are `waiting`. */
    status: Generated<'waiting' | 'approved' | 'rejected'>;
    created_at: Instant;
  };
}
