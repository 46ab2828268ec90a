import type { Generated } from 'kysely';

import type { ChatType } from '../../../../contract/chat';
import type { Instant, Moderation } from './columns';

export interface ChatTables {
  conversations: {
    id: Generated<string>;
    type: ChatType;
    plan_id: string | null;
    community_id: string | null;
    connection_id: string | null;
    last_seq: Generated<number>;
    had_leaver: Generated<boolean>;
  };
  conversation_members: {
    conversation_id: string;
    user_id: string;
    joined_seq: number;
    read_seq: number;
    left_seq: number | null;
    joined_at: Instant;
  };
  messages: {
    id: Generated<string>;
    conversation_id: string;
    seq: number;
    sender_id: string | null;
    client_id: string;
    body: string;
    moderation: Generated<Moderation>;
    created_at: Instant;
  };
}
