import { ADULT_AGE } from '@contract/limits';
import dayjs from 'dayjs';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Note } from '@/components/Tag';
import { useStrings } from '@/i18n';
import { signInStrings } from '@/i18n/en/sign-in';
import { space } from '@/theme';

import { objectionIn, Step } from './Step';
import { digitsIn, readBirthDate, type BirthParts } from './typedDigits';
import type { SignInFlow } from './useSignIn';

const PARTS = [
  { name: 'day', digits: 2 },
  { name: 'month', digits: 2 },
  { name: 'year', digits: 4 },
] as const;

/** Typed, not picked: nobody should scroll a calendar back thirty years. */
export function BirthStep({ busy, failure, edit, verify }: SignInFlow): ReactElement {
  const t = useStrings(signInStrings);
  const [parts, setParts] = useState<BirthParts>({ day: '', month: '', year: '' });
  const [submitted, setSubmitted] = useState(false);
  const inputs = useRef<(TextInput | null)[]>([]);
  const reading = readBirthDate(parts);
  const error = submitted && 'problem' in reading ? t(`birth.${reading.problem}`) : objectionIn(failure);

  function type(at: number, text: string): void {
    const { name, digits } = PARTS[at];
    const value = digitsIn(text).slice(0, digits);
    setParts((before) => ({ ...before, [name]: value }));
    setSubmitted(false);
    edit({});
    if (value.length === digits) inputs.current[at + 1]?.focus();
  }

  function submit(): void {
    setSubmitted(true);
    if ('date' in reading) void verify({ birthDate: reading.date });
  }

  return (
    <Step
      title={t('birth.title')}
      accented={t('birth.accented')}
      lead={t('birth.lead', { age: ADULT_AGE })}
      action={t('continue')}
      busy={!!busy}
      failure={failure}
      onSubmit={submit}
      onBack={() => edit({ step: 'email', code: '' })}
    >
      <View style={styles.parts}>
        {PARTS.map(({ name, digits }, at) => (
          <View key={name} style={{ flex: digits + 2 }}>
            <TextField
              ref={(input) => void (inputs.current[at] = input)}
              label={t(`birth.${name}`)}
              placeholder={t(`birth.${name}Placeholder`)}
              value={parts[name]}
              onChangeText={(text) => type(at, text)}
              onSubmitEditing={submit}
              autoFocus={at === 0}
              autoComplete={`birthdate-${name}`}
              inputMode="numeric"
            />
          </View>
        ))}
      </View>
      {!!error && <Note tone="danger" icon="alert-circle" label={error} />}
      {!error && 'date' in reading && (
        <Note
          tone="accent"
          icon="calendar"
          label={t('birth.readBack', { date: dayjs(reading.date).format('D MMMM YYYY') })}
        />
      )}
    </Step>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', gap: space.md },
});
