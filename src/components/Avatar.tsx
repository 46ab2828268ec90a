import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/theme';

import { ApiImage } from './photo/ApiImage';
import { Text } from './Text';

interface Props {
  member: { display_name: string | null; photo_url: string | null };
  size?: number;
}

function initialsOf(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

/** Screen readers skip it: the member's name always stands beside it. */
export function Avatar({ member, size = 56 }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        variant="header"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size }}
      >
        {initialsOf(member.display_name ?? '')}
      </Text>
      {!!member.photo_url && <ApiImage path={member.photo_url} thumb style={[StyleSheet.absoluteFill, styles.photo]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', overflow: 'hidden', borderRadius: radius.round, backgroundColor: colors.field },
  photo: { backgroundColor: 'transparent' },
});
