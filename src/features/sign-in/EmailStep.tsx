import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/form/TextField';
import { useStrings } from '@/i18n';
import { signInStrings } from '@/i18n/en/sign-in';

import { resendTimeOf } from './sentCode';
import { objectionIn, Step } from './Step';
import type { SignInFlow } from './useSignIn';

export function EmailStep({ email, sent, busy, failure, edit, sendCode }: SignInFlow): ReactElement {
  const t = useStrings(signInStrings);
  const [submitted, setSubmitted] = useState(false);
  const address = email.trim();

  function submit(): void {
    setSubmitted(true);
    // After a look back at the address, the code that was just sent still stands.
    if (sent?.to === address && Date.now() < resendTimeOf(sent)) edit({ step: 'code' });
    else if (address) void sendCode();
  }

  return (
    <Step
      title={t('email.title')}
      accented={t('email.accented')}
      lead={t('email.lead')}
      action={t('email.send')}
      busy={!!busy}
      failure={failure}
      onSubmit={submit}
    >
      <TextField
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        hint={t('email.hint')}
        error={submitted && !address ? t('email.required') : objectionIn(failure)}
        value={email}
        onChangeText={(text) => edit({ email: text, birthDate: undefined })}
        onSubmitEditing={submit}
        readOnly={!!busy}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
      />
    </Step>
  );
}
