import type { CommunitySummary } from '@contract/communities';
import type { MembershipStatus } from '@contract/communities-limits';

const FOR_OUTSIDERS = { open: 'join', approval: 'request', invite: 'closed' } as const;

/** Where the viewer stands at the door. A request needs no answer once the community is open to all. */
export function entryOf({ membership, join_mode }: CommunitySummary): MembershipStatus | 'join' | 'request' | 'closed' {
  if (!membership || (membership.status === 'requested' && join_mode === 'open')) return FOR_OUTSIDERS[join_mode];
  return membership.status;
}
