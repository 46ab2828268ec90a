import { labelOf } from '@contract/catalog';
import type { Reading, ReadingMember } from '@contract/readings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { SignGlyph } from '@/components/SignGlyph';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { colors, radius, space } from '@/theme';

import { night } from './night';

/** The two readers with their suns, on either side of `children`. */
export function Pair({ reading, children }: { reading: Reading; children: ReactNode }): ReactElement {
  const t = useStrings(readingStrings);
  return (
    <View style={styles.pair}>
      <Reader member={reading.me} name={t('you')} />
      {children}
      <Reader member={reading.partner} name={reading.partner.display_name} />
    </View>
  );
}

function Reader({ member, name }: { member: ReadingMember; name: string }): ReactElement {
  return (
    <View accessible style={styles.reader}>
      <View style={styles.halo}>
        <Avatar member={member} size={60} />
        <View style={styles.badge}>
          <SignGlyph sign={member.sun_sign} size={16} color="night" />
        </View>
      </View>
      <Text variant="label" color="white" center numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" center maxFontSizeMultiplier={1.3} style={styles.sign}>
        {labelOf(member.sun_sign)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    width: '100%',
    maxWidth: 380,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.xs,
    paddingHorizontal: space.sm,
  },
  reader: { flex: 1, alignItems: 'center', paddingTop: 10 },
  halo: { marginBottom: space.sm, padding: 3, borderWidth: 1, borderColor: night.goldLine, borderRadius: radius.round },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -3,
    padding: 4,
    borderWidth: 2,
    borderColor: colors.night,
    borderRadius: radius.round,
    backgroundColor: colors.gold,
  },
  name: { alignSelf: 'stretch' },
  sign: { color: night.text },
});
