import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, size, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  primary: { fill: colors.accent, ink: 'white' },
  secondary: { fill: colors.field, ink: 'ink' },
  plain: { fill: 'transparent', ink: 'accent' },
  danger: { fill: colors.dangerSoft, ink: 'danger' },
  gold: { fill: colors.gold, ink: 'night' },
} as const;

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** 44 high, for use inside rows and cards. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, when the label needs its context. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'primary', icon, compact, busy, disabled, spokenLabel, style } = props;
  const { fill, ink } = LOOKS[variant];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, compact && styles.compact, { backgroundColor: fill }, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} color={ink} />}
      <Text variant={compact ? 'label' : 'row'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.lg, borderRadius: radius.field },
  label: { flexShrink: 1 },
});
