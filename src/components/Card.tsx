import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, space } from '@/theme';

import { Tappable } from './Tappable';

interface Props {
  /** Grey, in place of white with a hairline. */
  filled?: boolean;
  onPress?: () => void;
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ filled, onPress, spokenLabel, style, children }: Props): ReactElement {
  const look = [styles.card, filled ? styles.filled : styles.outlined, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Tappable aria-label={spokenLabel} onPress={onPress} style={look}>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.sm, borderRadius: radius.card, overflow: 'hidden' },
  outlined: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.white },
  filled: { backgroundColor: colors.field },
});
