import dayjs from 'dayjs';

import { useOwnCommunities } from '@/api/communities';
import { useConnections } from '@/api/people';
import { useMe } from '@/api/profiles';
import { useTogether } from '@/api/together';
import { useTrip } from '@/api/travel';
import { useStrings } from '@/i18n';
import { meStrings } from '@/i18n/en/me';

/** What waits, or is going on, behind the rows of Me, by their address. */
export function useRowNews(): Record<string, string | undefined> {
  const t = useStrings(meStrings);
  const [me, together, trip] = [useMe().data, useTogether().data, useTrip().data];
  const requests = useConnections('pending').data?.filter(({ direction }) => direction === 'received').length;
  const invitations = useOwnCommunities().data?.filter(({ membership }) => membership?.status === 'invited').length;
  const isAsked = together?.status === 'requested' && together.asked_by === together.partner.id;

  return {
    '/connections': requests ? t('news.requests', { count: requests }) : undefined,
    '/communities': invitations ? t('news.invitations', { count: invitations }) : undefined,
    '/together': isAsked ? t('news.asked', { name: together.partner.display_name }) : undefined,
    '/travel': trip ? t('news.trip', { city: trip.city.name, to: dayjs(trip.to).format('D MMM') }) : undefined,
    '/verification': me?.verification === 'pending' ? t('news.pending') : undefined,
  };
}
