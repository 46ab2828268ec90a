import type { Generated } from 'kysely';

import type { ConnectionKind, ConnectionStatus, ContextType } from '../../../../contract/connections';
import type { Instant } from './columns';

export interface ConnectionTables {
  connections: {
    id: Generated<string>;
    from_id: string;
    to_id: string;
    kind: ConnectionKind;
    context_type: ContextType;
    context_ref: string;
    status: Generated<ConnectionStatus>;
    conversation_id: string | null;
    created_at: Instant;
  };
}
