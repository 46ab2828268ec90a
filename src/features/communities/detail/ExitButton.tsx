import type { CommunityDetail } from '@contract/communities';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { leaveCommunity } from '@/api/communities';
import { Button } from '@/components/Button';
import { goBack } from '@/components/Header';
import { askToConfirm } from '@/components/overlay/dialogs';
import { toast, toastFailure } from '@/components/overlay/Toast';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';

import { rankOf } from '../looks';

interface Props {
  community: CommunityDetail;
  status: 'active' | 'invited' | 'requested';
}

/** Leaves, declines an invitation or cancels a request, and asks first if that is hard to undo. */
export function ExitButton({ community, status }: Props): ReactElement {
  const t = useStrings(communityStrings);
  const online = useOnline();
  const { id, name, membership, member_count, join_mode } = community;
  const label = t(`exit.${status}.label`);
  const { mutate, isPending } = useMutation({
    mutationFn: () => leaveCommunity(id),
    onSuccess: () => {
      toast(t(`exit.${status}.done`, { name }));
      if (status === 'active') goBack('/communities');
    },
    onError: toastFailure,
  });

  async function press(): Promise<void> {
    if (status === 'requested' || (status === 'invited' && join_mode === 'open')) return mutate();
    const cost = membership?.owner && member_count === 1 ? 'last' : (rankOf(membership) ?? 'member');
    const question =
      status === 'invited'
        ? { title: t('exit.declineTitle'), message: t('exit.decline') }
        : { title: t('exit.leaveTitle', { name }), message: t(`exit.${cost}`) };
    if (await askToConfirm({ ...question, confirmLabel: label, danger: true })) mutate();
  }

  return (
    <Button
      variant={status === 'active' ? 'danger' : 'secondary'}
      label={label}
      busy={isPending}
      disabled={!online}
      onPress={press}
    />
  );
}
