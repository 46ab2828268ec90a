import type { Generated } from 'kysely';

import type { TogetherStatus } from '../../../../contract/together';
import type { DefaultedInstant, Instant } from './columns';

export interface TravelTogetherTables {
  trips: {
    user_id: string;
    city_id: number;
    cell: string;
    from_date: string;
    to_date: string;
    starts_at: Instant;
    ends_at: Instant;
    visiting_from: Instant;
    viewing: boolean;
  };
  togethers: {
    id: Generated<string>;
    user_a: string;
    user_b: string;
    status: Generated<TogetherStatus>;
    paused_by: string | null;
    created_at: DefaultedInstant;
  };
}
