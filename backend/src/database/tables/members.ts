import type { Generated, GeneratedAlways } from 'kysely';

import type { Intent, Interest } from '../../../../contract/catalog';
import type { PhotoModeration, PhotoPurpose } from '../../../../contract/photos';
import type { AccountStatus, VerificationStatus } from '../../../../contract/profiles';
import type { Sign } from '../../../../contract/zodiac';
import type { DefaultedInstant, Instant, Moderation } from './columns';

export type StoredPurpose = PhotoPurpose | 'selfie';
export type HoldReason = 'doubtful' | 'unscreened' | 'comparison';

export interface MemberTables {
  users: {
    id: Generated<string>;
    email: string;
    status: Generated<AccountStatus>;
    profile_complete: Generated<boolean>;
    moderation: Generated<Moderation>;
    listed: GeneratedAlways<boolean>;
    created_at: DefaultedInstant;
    deleted_at: Instant | null;
    suspension_reason: string | null;
  };
  sign_in_codes: { email: string; code_hash: string; tries: number; expires_at: Instant };
  sessions: { token_hash: string; user_id: string; created_at: DefaultedInstant };
  profiles: {
    user_id: string;
    display_name: string | null;
    username: string | null;
    birth_date: string;
    birth_time: string | null;
    birth_place_id: number | null;
    sun_sign: Sign;
    sun_sign_chosen: Generated<boolean>;
    moon_sign: Sign | null;
    rising_sign: Sign | null;
    mercury_sign: Sign | null;
    venus_sign: Sign | null;
    mars_sign: Sign | null;
    intent: Intent | null;
    interests: Generated<Interest[]>;
    prompt_id: number | null;
    prompt_answer: string | null;
    city_id: number | null;
    city: string | null;
    geohash5: string | null;
    timezone: string | null;
    verification: Generated<VerificationStatus>;
    verified_at: Instant | null;
    is_sample: Generated<boolean>;
  };
  photos: {
    id: string;
    user_id: string;
    purpose: StoredPurpose | 'evidence';
    held_for: HoldReason | null;
    position: Generated<number>;
    moderation: Generated<PhotoModeration>;
    created_at: DefaultedInstant;
  };
  blocks: {
    blocker_id: string;
    blocked_id: string;
    known_as: string;
    blocker_known_as: string;
    created_at: DefaultedInstant;
  };
  community_blocks: { user_id: string; community_id: string; known_as: string; created_at: DefaultedInstant };
}
