import type { Generated, GeneratedAlways } from 'kysely';

import type { StaffAction, StaffTargetType } from '../../../../contract/staff';
import type { Instant } from './columns';

export interface StaffTables {
  staff_actions: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    action: StaffAction;
    target_type: StaffTargetType;
    undone: Generated<boolean>;
    created_at: Instant;
    staff_id: string | null;
    /** Whom it was about. For a profile, this is also the target. */
    member_id: string | null;
    message_id: string | null;
    plan_id: string | null;
    community_id: string | null;
    text_id: string | null;
    photo_id: string | null;
    ticket_id: string | null;
  };
}
