import { SIGN_IN_CODE } from '@contract/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, inputStyles, type FieldProps } from '@/components/form/Field';
import { Text } from '@/components/Text';
import { space } from '@/theme';

import { codeAfterEdit } from './typedDigits';

interface Props extends FieldProps {
  code: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** One real input lies over the boxes, so paste, autofill and screen readers all meet a single field. */
export function CodeBoxes({ code, onChange, onSubmit, ...field }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const active = focused ? Math.min(code.length, SIGN_IN_CODE.digits - 1) : -1;
  return (
    <Field {...field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE.digits }, (_, at) => (
            <View
              key={at}
              style={[
                inputStyles.box,
                styles.box,
                at === active && inputStyles.focused,
                !!field.error && inputStyles.invalid,
              ]}
            >
              <Text variant="title" role="none">
                {code[at]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={field.label}
          aria-invalid={!!field.error}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          selectionColor="transparent"
          value={code}
          onChangeText={(text) => onChange(codeAfterEdit(code, text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[inputStyles.text, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, minHeight: 60, justifyContent: 'center' },
  // iOS sends no touches to a view that is fully transparent.
  input: { position: 'absolute', width: '100%', height: '100%', color: 'transparent', opacity: 0.02 },
});
