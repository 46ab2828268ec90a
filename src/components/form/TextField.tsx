import { characterCount } from '@contract/limits';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors } from '@/theme';

import { Text } from '../Text';
import { Field, inputStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  value: string;
  /** Shows a counter. Text past the limit is kept, so that a paste loses nothing. */
  limit?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, limit, trailing, onFocus, onBlur, ...input } = props;
  const [focused, setFocused] = useState(false);
  const count = characterCount(input.value.trim());
  const counter = limit !== undefined && (focused || count > limit) && (
    <Text variant="caption" color={count > limit ? 'danger' : 'secondary'}>{`${count}/${limit}`}</Text>
  );

  return (
    <Field label={label} hint={hint} error={error} aside={counter}>
      <View style={[inputStyles.box, focused && inputStyles.focused, !!error && inputStyles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondary}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.text, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
