import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { fill: colors.field, ink: 'secondary' },
  accent: { fill: colors.accentSoft, ink: 'accent' },
  success: { fill: colors.successSoft, ink: 'success' },
  warning: { fill: colors.warningSoft, ink: 'warning' },
  danger: { fill: colors.dangerSoft, ink: 'danger' },
} as const;
export type Tone = keyof typeof TONES;

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="captionBold" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A sentence on a tinted ground. With the `danger` tone it is announced. */
export function Note({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { fill, ink } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.note, { backgroundColor: fill }]}
    >
      {icon && <Icon name={icon} color={ink} />}
      <Text color={ink} style={styles.sentence}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
  note: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.field },
  sentence: { flex: 1 },
});
