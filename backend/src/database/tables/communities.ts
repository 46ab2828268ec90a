import type { Generated } from 'kysely';

import type { CommunityRole, CommunityType, JoinMode, MembershipStatus } from '../../../../contract/communities-limits';
import type { DefaultedInstant, Moderation } from './columns';

export interface CommunityTables {
  communities: {
    id: Generated<string>;
    owner_id: string | null;
    client_id: string | null;
    name: string;
    type: CommunityType;
    join_mode: JoinMode;
    description: Generated<string>;
    city_id: number;
    city: string;
    geohash5: string;
    cover_id: string | null;
    member_count: Generated<number>;
    moderation: Generated<Moderation>;
    is_sample: Generated<boolean>;
    created_at: DefaultedInstant;
  };
  memberships: {
    community_id: string;
    user_id: string;
    role: Generated<CommunityRole>;
    status: MembershipStatus;
    since: DefaultedInstant;
  };
}
