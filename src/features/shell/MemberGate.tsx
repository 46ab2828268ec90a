import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';

import { signOutHere } from '@/api/auth';
import { useMe } from '@/api/profiles';
import { useSession } from '@/auth/session';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ErrorState, LoadingState } from '@/components/state/States';
import { ChatSync } from '@/features/chat/ChatSync';
import { NoticeSync } from '@/features/inbox/NoticeSync';
import { ReadingSync } from '@/features/reading/ReadingSync';
import { SafetySync } from '@/features/safety/SafetySync';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';

import { deferred } from './deferred';

const SuspendedScreen = deferred('SuspendedScreen');

/** Lets through only a member in good standing with a complete profile, and remembers where anyone else was heading. */
export function MemberGate(): ReactElement {
  const t = useStrings(commonStrings);
  const signedIn = useSession((session) => session.token !== null);
  const { data: me, error, isFetching, refetch } = useMe();
  const admitted = signedIn && me?.status === 'active' && me.complete;
  const arrivedAt = useRef(useUnstableGlobalHref());

  useEffect(() => {
    if (admitted) arrivedAt.current = '';
    useSession.setState({ destination: arrivedAt.current || null });
  }, [admitted]);

  if (admitted)
    return (
      <>
        <ChatSync />
        <ReadingSync />
        <SafetySync />
        <NoticeSync />
        <Stack screenOptions={{ headerShown: false }} />
      </>
    );
  if (!signedIn) return <Redirect href="/welcome" />;
  if (me?.status === 'suspended') return <SuspendedScreen />;
  // A saved profile may have been finished since, on another device.
  if (me && !isFetching) return <Redirect href="/onboarding" />;
  return (
    <Screen header="none" footer={error && <Button variant="plain" label={t('signOut')} onPress={signOutHere} />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
