import { ADULT_AGE } from '@contract/limits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { signInStrings } from '@/i18n/en/sign-in';

import { Headline } from './Headline';
import { WelcomeArt } from './WelcomeArt';

export function Welcome(): ReactElement {
  const t = useStrings(signInStrings);
  const footer = (
    <>
      <Button label={t('welcome.start')} onPress={() => router.push('/sign-in')} />
      <Text variant="caption" color="secondary" center>
        {t('welcome.terms', { age: ADULT_AGE })}
      </Text>
    </>
  );
  return (
    <Screen header="none" footer={footer}>
      <Text variant="overline" color="accent">
        {commonStrings.t('appName')}
      </Text>
      <Headline
        lines={[t('welcome.first'), t('welcome.second')]}
        accented={t('welcome.accented')}
        lead={t('welcome.pitch')}
      />
      <WelcomeArt />
    </Screen>
  );
}
