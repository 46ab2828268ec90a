import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { colors, radius, size, space } from '@/theme';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** Its `flexBasis` sets how many share a line. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function OptionTile({ label, selected, onPress, style, children }: Props): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected, style]}
    >
      {children}
    </Tappable>
  );
}

export function OptionTiles({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    minHeight: size.target,
    padding: space.md,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
});
