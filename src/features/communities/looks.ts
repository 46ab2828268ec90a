import type { Membership } from '@contract/communities';
import type { CommunityType, JoinMode } from '@contract/communities-limits';

import type { IconName } from '@/components/Icon';

export const TYPE_ICONS: Record<CommunityType, IconName> = {
  city: 'business-outline',
  interest: 'color-palette-outline',
  habit: 'repeat-outline',
};

export const MODE_ICONS: Record<JoinMode, IconName> = {
  open: 'lock-open-outline',
  approval: 'hand-left-outline',
  invite: 'lock-closed-outline',
};

export function rankOf(membership: Membership | null): 'owner' | 'admin' | undefined {
  if (membership?.role === 'admin') return membership.owner ? 'owner' : 'admin';
}
