import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { colors, size, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron; `null` for nothing. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => unknown;
}

export function Row({ title, subtitle, icon, leading, trailing, danger, disabled, onPress }: Props): ReactElement {
  const color = danger ? 'danger' : 'ink';
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="secondary" />;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={color} /> : leading}
      <View style={styles.words}>
        <Text variant="row" color={color}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  );
}

interface SwitchProps extends Pick<Props, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK = { true: colors.accent, false: colors.secondary };
// react-native-web colours the thumb of an active switch by a prop of its own.
const THUMB = { thumbColor: colors.white, activeThumbColor: colors.white };

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchProps): ReactElement {
  const control = (
    <Switch
      aria-label={row.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={TRACK}
      {...THUMB}
    />
  );
  return (
    <View>
      <Row {...row} trailing={control} />
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.besideSwitch}
      />
    </View>
  );
}

/** Rows or other content under an uppercase label. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="overline" color="secondary">
        {title}
      </Text>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  // A switch alone is too small for a thumb, so the rest of its row works it too.
  besideSwitch: { position: 'absolute', inset: 0, right: size.control },
  group: { gap: space.xs },
});
