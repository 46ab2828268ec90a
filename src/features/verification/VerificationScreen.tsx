import type { VerificationStatus } from '@contract/profiles';
import { useCameraPermissions } from 'expo-camera';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Linking, Platform } from 'react-native';

import { useMe } from '@/api/profiles';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/state/QueryView';
import { EmptyState } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { verificationStrings } from '@/i18n/en/verification';

import { SelfieCamera } from './SelfieCamera';

const ICONS: Record<VerificationStatus, IconName> = {
  none: 'shield-checkmark-outline',
  pending: 'hourglass-outline',
  verified: 'checkmark-circle',
  rejected: 'close-circle-outline',
};

function Verification({ status }: { status: VerificationStatus }): ReactElement {
  const t = useStrings(verificationStrings);
  const [permission, askForCamera, recheck] = useCameraPermissions();
  const [started, setStarted] = useState(false);
  // Back from Settings, where the camera may have been allowed.
  useEffect(() => AppState.addEventListener('change', () => void recheck()).remove, [recheck]);
  const start = (): Promise<unknown> => askForCamera().finally(() => setStarted(true));

  if (started && permission?.granted) return <SelfieCamera onSent={() => setStarted(false)} />;
  if (started) {
    const inBrowser = Platform.OS === 'web';
    const action = inBrowser
      ? { label: t('denied.retry'), onPress: start }
      : { label: t('denied.action'), onPress: () => Linking.openSettings() };
    return (
      <EmptyState
        icon="videocam-off-outline"
        title={t('denied.title')}
        message={t(inBrowser ? 'denied.inBrowser' : 'denied.message')}
        action={action}
      />
    );
  }
  const action =
    status === 'verified' ? undefined : { label: t(status === 'pending' ? 'again' : 'start'), onPress: start };
  return (
    <EmptyState icon={ICONS[status]} title={t(`${status}.title`)} message={t(`${status}.message`)} action={action} />
  );
}

/** As the last step of onboarding it has no way back, and leads on into the app. */
export function VerificationScreen({ inOnboarding = false }: { inOnboarding?: boolean }): ReactElement {
  const t = useStrings(verificationStrings);
  const query = useMe();
  const skipping = query.data?.verification === 'none';
  const onward = (
    <Button
      variant={skipping ? 'plain' : 'primary'}
      label={t(skipping ? 'skip' : 'done')}
      onPress={() => router.replace('/')}
    />
  );
  return (
    <Screen title={t('title')} header={inOnboarding ? 'none' : 'inner'} footer={inOnboarding && onward}>
      <QueryView query={query}>{(me) => <Verification status={me.verification} />}</QueryView>
    </Screen>
  );
}
