import type { OwnProfile } from '@contract/profiles';
import type { Href } from 'expo-router';

import type { IconName } from '@/components/Icon';
import type { meStrings } from '@/i18n/en/me';

type TextKey = Parameters<typeof meStrings.t>[0];

interface MenuRow {
  label: TextKey;
  icon: IconName;
  href: Href;
  /** For a row that not every member has. */
  shownTo?: (me: OwnProfile) => boolean;
}

export const ME_MENU: { title: TextKey; rows: MenuRow[] }[] = [
  {
    title: 'groups.activity',
    rows: [
      { label: 'rows.plans', icon: 'calendar-outline', href: '/my-plans' },
      { label: 'rows.communities', icon: 'people-circle-outline', href: '/communities' },
      { label: 'rows.readings', icon: 'sparkles-outline', href: '/readings' },
      { label: 'rows.connections', icon: 'people-outline', href: '/connections' },
      { label: 'rows.together', icon: 'heart-outline', href: '/together' },
      { label: 'rows.travel', icon: 'airplane-outline', href: '/travel' },
    ],
  },
  {
    title: 'groups.profile',
    rows: [
      { label: 'rows.editProfile', icon: 'person-outline', href: '/edit-profile' },
      { label: 'rows.signs', icon: 'planet-outline', href: '/signs' },
      { label: 'rows.verification', icon: 'shield-checkmark-outline', href: '/verification' },
      { label: 'rows.settings', icon: 'settings-outline', href: '/settings' },
      { label: 'rows.staff', icon: 'file-tray-full-outline', href: '/staff', shownTo: (me) => me.is_staff },
    ],
  },
];
