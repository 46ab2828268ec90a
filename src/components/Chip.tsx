import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `radio` for one of several, `checkbox` for any of several, `button` for a chip that opens something. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected = false, role = 'checkbox', icon, disabled }: Props): ReactElement {
  const color = selected ? 'white' : 'ink';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

interface GroupProps {
  label?: string;
  /** One line that scrolls sideways, with its own gutters. Otherwise the chips wrap. */
  scroll?: boolean;
  children: ReactNode;
}

export function ChipGroup({ label, scroll, children }: GroupProps): ReactElement {
  const chips = (
    <View role="group" aria-label={label} style={[styles.group, scroll ? styles.gutters : styles.wrap]}>
      {children}
    </View>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, maxWidth: '100%', justifyContent: 'center', paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.bubble,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  gutters: { paddingHorizontal: space.gutter },
  strip: { flexGrow: 0, flexShrink: 0 },
});
