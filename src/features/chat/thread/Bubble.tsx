import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { colors, radius, space } from '@/theme';

const LOOKS = {
  theirs: { fill: colors.field, ink: 'ink' },
  mine: { fill: colors.accent, ink: 'white' },
  sending: { fill: colors.accentSoft, ink: 'ink' },
  held: { fill: colors.warningSoft, ink: 'ink' },
  refused: { fill: colors.dangerSoft, ink: 'ink' },
} as const;

export function Bubble({ look, body, tail }: { look: keyof typeof LOOKS; body: string; tail: boolean }): ReactElement {
  const { fill, ink } = LOOKS[look];
  const theirs = look === 'theirs';
  return (
    <View style={[styles.bubble, { backgroundColor: fill }, tail && (theirs ? styles.leftTail : styles.rightTail)]}>
      {/* On a phone, holding another's message opens its menu and so can't also select it. */}
      <Text testID="message-body" color={ink} selectable={theirs ? undefined : true}>
        {body}
      </Text>
    </View>
  );
}

export const lineStyles = StyleSheet.create({
  mine: { alignItems: 'flex-end', gap: 2, marginTop: 2 },
  width: { maxWidth: '76%', flexShrink: 1 },
  spaced: { marginTop: space.md },
  note: { paddingHorizontal: space.xs },
});

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: 14, paddingVertical: 11, borderRadius: radius.bubble },
  leftTail: { borderBottomLeftRadius: space.xs },
  rightTail: { borderBottomRightRadius: space.xs },
});
