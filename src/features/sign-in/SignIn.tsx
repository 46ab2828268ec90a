import { ADULT_AGE } from '@contract/limits';
import type { ReactElement } from 'react';

import { goBack } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/state/States';
import { useSystemBack } from '@/hooks/useSystemBack';
import { useStrings } from '@/i18n';
import { signInStrings } from '@/i18n/en/sign-in';

import { BirthStep } from './BirthStep';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useSignIn } from './useSignIn';

function Refused(): ReactElement {
  const t = useStrings(signInStrings);
  return (
    <Screen header="none">
      <EmptyState
        icon="hourglass-outline"
        title={t('refused.title')}
        message={t('refused.message', { age: ADULT_AGE })}
        action={{ label: t('refused.leave'), onPress: goBack }}
      />
    </Screen>
  );
}

const STEPS = { email: EmailStep, code: CodeStep, birth: BirthStep, refused: Refused };

export function SignIn(): ReactElement {
  const flow = useSignIn();
  useSystemBack(flow.step === 'code' || flow.step === 'birth', () => flow.edit({ step: 'email' }));
  const CurrentStep = STEPS[flow.step];
  return <CurrentStep {...flow} />;
}
