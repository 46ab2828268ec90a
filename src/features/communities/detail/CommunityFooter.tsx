import type { CommunityDetail } from '@contract/communities';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { joinCommunity } from '@/api/communities';
import { Button } from '@/components/Button';
import { toast, toastFailure } from '@/components/overlay/Toast';
import { Note } from '@/components/Tag';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { communityStrings } from '@/i18n/en/communities';

import { entryOf } from './entry';
import { ExitButton } from './ExitButton';

function JoinButton({ id, label }: { id: string; label: string }): ReactElement {
  const t = useStrings(communityStrings);
  const online = useOnline();
  const { mutate, isPending } = useMutation({
    mutationFn: () => joinCommunity(id),
    onSuccess: ({ name, membership }) =>
      toast(t(membership?.status === 'active' ? 'entry.joined' : 'entry.asked', { name })),
    onError: toastFailure,
  });
  return (
    <>
      {!online && <Note icon="cloud-offline-outline" label={t('entry.offline')} />}
      <Button label={label} busy={isPending} disabled={!online} onPress={mutate} />
    </>
  );
}

/** The main action: the chat for a member, and for anyone else the way in, or why there is none. */
export function CommunityFooter({ community }: { community: CommunityDetail }): ReactElement {
  const t = useStrings(communityStrings);
  const entry = entryOf(community);
  switch (entry) {
    case 'active':
      return (
        <Button
          icon="chatbubbles-outline"
          label={t('detail.chat')}
          onPress={() => router.push(`/chats/${community.conversation_id}`)}
        />
      );
    case 'join':
    case 'request':
      return <JoinButton id={community.id} label={t(`entry.${entry}`)} />;
    case 'invited':
      return (
        <>
          <Note tone="accent" icon="mail-open-outline" label={t('entry.invited')} />
          <JoinButton id={community.id} label={t('entry.accept')} />
          <ExitButton community={community} status={entry} />
        </>
      );
    case 'requested':
      return (
        <>
          <Note tone="warning" icon="hourglass-outline" label={t('entry.requested')} />
          <ExitButton community={community} status={entry} />
        </>
      );
    case 'removed':
      return <Note icon="information-circle-outline" label={t('entry.removed')} />;
    case 'closed':
      return <Note tone="accent" icon="lock-closed" label={t('modes.invite')} />;
  }
}
