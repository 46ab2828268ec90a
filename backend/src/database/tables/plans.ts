import type { Generated } from 'kysely';

import type { Category, PlanKind } from '../../../../contract/catalog';
import type { PlanStatus, RequestStatus } from '../../../../contract/plans';
import type { DefaultedInstant, Instant, Moderation } from './columns';

export interface PlanTables {
  plans: {
    id: Generated<string>;
    /** Null once the host is purged, but by then nobody can see or change the plan. */
    host_id: string;
    client_id: string | null;
    partner_id: string | null;
    community_id: string | null;
    kind: PlanKind;
    title: string;
    category: Category;
    description: Generated<string>;
    starts_at: Instant;
    ends_at: Instant;
    timezone: string;
    place_id: number;
    area_name: string;
    area_geohash5: string;
    place_name: string;
    lat: number | null;
    lng: number | null;
    photo_id: string | null;
    spots: number;
    confirmed_count: Generated<number>;
    status: Generated<Exclude<PlanStatus, 'past'>>;
    moderation: Generated<Moderation>;
    host_reading_opt_in: Generated<boolean>;
    created_at: DefaultedInstant;
  };
  plan_requests: {
    id: Generated<string>;
    plan_id: string;
    user_id: string;
    message: string | null;
    status: Generated<RequestStatus>;
    reading_opt_in: Generated<boolean>;
    created_at: DefaultedInstant;
    updated_at: DefaultedInstant;
  };
  plan_party: { plan_id: string; user_id: string; reading_opt_in: boolean };
}
