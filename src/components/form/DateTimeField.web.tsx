import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';

import { IconButton } from '../IconButton';
import type { DateTimeFieldProps } from './DateTimeField.types';
import { Field, inputStyles } from './Field';

const inputStyle = { ...StyleSheet.flatten(inputStyles.text), border: 0, background: 'none' } as CSSProperties;

export function DateTimeField({
  mode,
  value,
  onChange,
  min,
  max,
  clearable,
  ...field
}: DateTimeFieldProps): ReactElement {
  const t = useStrings(commonStrings);
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field}>
      <View style={[inputStyles.box, focused && inputStyles.focused, !!field.error && inputStyles.invalid]}>
        <input
          type={mode}
          aria-label={field.label}
          aria-invalid={!!field.error}
          value={value}
          min={min}
          max={max}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={inputStyle}
        />
        {clearable && !!value && (
          <IconButton
            bare
            icon="close-circle"
            color="secondary"
            label={t('clear', { label: field.label })}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </Field>
  );
}
