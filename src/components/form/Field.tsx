import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space, typography } from '@/theme';

import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function Field(props: FieldProps & { aside?: ReactNode; children: ReactNode }): ReactElement {
  const { label, hint, error, aside, children } = props;
  return (
    <View style={styles.field}>
      <View style={styles.head}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {aside}
      </View>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="captionBold" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The grey box that every kind of input shares. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.white },
  invalid: { borderColor: colors.danger },
  // Under 16, Safari on a phone zooms in on focus.
  text: {
    flex: 1,
    minWidth: 0,
    padding: space.md,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  head: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
});
