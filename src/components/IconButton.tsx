import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { colors, radius, size, type ColorName } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  count?: number;
  /** Without the grey disc. */
  bare?: boolean;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, count = 0, bare, color, disabled }: Props): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <Tappable
      aria-label={count > 0 ? t('withCount', { label, count }) : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.disc, !bare && styles.filled]}>
        <Icon name={icon} size={bare ? 24 : 20} color={color} />
      </View>
      <CountBadge count={count} style={styles.badge} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  filled: { backgroundColor: colors.field },
  badge: { position: 'absolute', top: -2, right: -2 },
});
