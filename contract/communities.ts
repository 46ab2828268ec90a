import { z } from 'zod';

import {
  COMMUNITY_LIMITS,
  COMMUNITY_TYPES,
  JOIN_MODES,
  MEMBERSHIP_STATUSES,
  type CommunityRole,
  type CommunityType,
  type JoinMode,
  type MembershipStatus,
} from './communities-limits';
import { discoverQuery } from './discover';
import { idField, oneOf, pageQuery, placeIdField, typedText } from './fields';
import type { Photo } from './photos';
import { usernameField, type MemberCard } from './profiles';
import type { MayBeHeld } from './screening';

const editable = z.object({
  name: typedText({ label: 'The name', max: COMMUNITY_LIMITS.name }),
  type: oneOf(COMMUNITY_TYPES, 'The type'),
  join_mode: oneOf(JOIN_MODES, 'The join mode'),
  description: typedText({
    label: 'The description',
    max: COMMUNITY_LIMITS.description,
    mayBeEmpty: true,
    multiline: true,
  }).optional(),
  city_id: placeIdField('the city'),
  cover_id: idField('The cover').nullish(),
});

export const newCommunityBody = editable.extend({
  /** Made once for each form, so that a repeat after a time-out gives the same community. */
  client_id: idField('The client id').optional(),
});
export type NewCommunityBody = z.input<typeof newCommunityBody>;

export const communityChangeBody = editable.partial();
export type CommunityChangeBody = z.input<typeof communityChangeBody>;

export const invitationBody = z.object({ username: usernameField });

export const rosterQuery = pageQuery.extend({ status: oneOf(MEMBERSHIP_STATUSES, 'The status').default('active') });

export const ownCommunitiesQuery = pageQuery.extend({ role: oneOf(['admin'], 'The role').optional() });

export const nearbyCommunitiesQuery = discoverQuery
  .pick({ cursor: true, band: true })
  .extend({ type: oneOf(COMMUNITY_TYPES, 'The type').optional() });
export type NearbyCommunitiesQuery = z.output<typeof nearbyCommunitiesQuery>;

/** What an admin can do to someone's membership. */
export type RosterMove = 'approve' | 'decline' | 'uninvite' | 'promote' | 'demote' | 'remove' | 'lift';

export interface Membership {
  status: MembershipStatus;
  role: CommunityRole;
  owner: boolean;
  /** When it took this status. */
  since: string;
}

export interface CommunitySummary extends MayBeHeld {
  id: string;
  name: string;
  type: CommunityType;
  join_mode: JoinMode;
  description: string;
  city: string;
  cover_url: string | null;
  /** Without anyone in a block with the viewer. */
  member_count: number;
  is_sample: boolean;
  /** Only its members can see it meanwhile. */
  under_review: boolean;
  /** The viewer's own. */
  membership: Membership | null;
}

export interface OwnCommunity extends CommunitySummary {
  /** Requests that wait for an answer. Always 0 unless the viewer is an admin. */
  waiting_count: number;
}

export interface CommunityDetail extends OwnCommunity {
  city_id: number;
  cover: Photo | null;
  /** Null unless the viewer is an active member, and may see the owner. */
  owner: MemberCard | null;
  /** Null unless the viewer is an active member. */
  conversation_id: string | null;
}

export type RosterEntry = MemberCard & Membership;
