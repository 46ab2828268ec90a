/** What both the community forms and the server apply. No zod here: the app imports these values. */

export const COMMUNITY_LIMITS = { name: 60, description: 500 } as const;

export const COMMUNITY_TYPES = ['city', 'interest', 'habit'] as const;
export type CommunityType = (typeof COMMUNITY_TYPES)[number];

export const JOIN_MODES = ['open', 'approval', 'invite'] as const;
export type JoinMode = (typeof JOIN_MODES)[number];

export const MEMBERSHIP_STATUSES = ['requested', 'invited', 'active', 'removed'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

export type CommunityRole = 'admin' | 'member';
