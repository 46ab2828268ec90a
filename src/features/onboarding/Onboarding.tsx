import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { signOutHere } from '@/api/auth';
import { reloadMe, useMe } from '@/api/profiles';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ErrorState, LoadingState } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';

import { StepFlow } from './StepFlow';
import { stepToResume } from './steps';

/** What follows the last step. `/` goes on to Discover, or to the link that the member came by. */
function handOff(): void {
  router.replace('/');
}

/** From the server, since the profile on the device may be steps behind. */
async function findStart(): Promise<number | 'finished'> {
  const me = await reloadMe();
  return me.complete ? 'finished' : stepToResume(me);
}

export function Onboarding(): ReactElement {
  const t = useStrings(commonStrings);
  const { data: me } = useMe();
  const start = useQuery({
    queryKey: ['onboarding-start'],
    queryFn: findStart,
    staleTime: 'static',
    gcTime: 0,
  });

  if (start.data === 'finished') return <Redirect href="/" />;
  if (me && start.data !== undefined) return <StepFlow me={me} startAt={start.data} onDone={handOff} />;
  return (
    <Screen header="none" footer={start.error && <Button variant="plain" label={t('signOut')} onPress={signOutHere} />}>
      {start.error ? <ErrorState error={start.error} onRetry={start.refetch} /> : <LoadingState />}
    </Screen>
  );
}
