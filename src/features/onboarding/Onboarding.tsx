import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { signOutHere } from '@/api/auth';
import { reloadMe, useMe } from '@/api/profiles';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ErrorState, LoadingState } from '@/components/state/States';
import { VerificationScreen } from '@/features/verification/VerificationScreen';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';

import { StepFlow } from './StepFlow';
import { stepToResume } from './steps';

/** From the server, since the profile on the device may be steps behind. */
async function findStart(): Promise<number | 'finished'> {
  const me = await reloadMe();
  return me.complete ? 'finished' : stepToResume(me);
}

export function Onboarding(): ReactElement {
  const t = useStrings(commonStrings);
  const { data: me } = useMe();
  const [stepsDone, setStepsDone] = useState(false);
  const start = useQuery({
    queryKey: ['onboarding-start'],
    queryFn: findStart,
    staleTime: 'static',
    gcTime: 0,
  });

  if (stepsDone) return <VerificationScreen inOnboarding />;
  if (start.data === 'finished') return <Redirect href="/" />;
  if (me && start.data !== undefined)
    return <StepFlow me={me} startAt={start.data} onDone={() => setStepsDone(true)} />;
  return (
    <Screen header="none" footer={start.error && <Button variant="plain" label={t('signOut')} onPress={signOutHere} />}>
      {start.error ? <ErrorState error={start.error} onRetry={start.refetch} /> : <LoadingState />}
    </Screen>
  );
}
