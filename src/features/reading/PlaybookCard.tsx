import type { PlaybookSection, PlaybookStep } from '@contract/readings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, space } from '@/theme';

import { night } from './night';

const ICONS: Record<PlaybookStep, IconName> = {
  before: 'footsteps-outline',
  opener: 'chatbubble-outline',
  talk: 'chatbubbles-outline',
  do: 'sparkles-outline',
  watch: 'eye-outline',
  wrap: 'moon-outline',
};

export function PlaybookCard({ section }: { section: PlaybookSection }): ReactElement {
  return (
    <View style={styles.card}>
      <View style={styles.head}>
        <View style={styles.disc}>
          <Icon name={ICONS[section.key]} size={18} color="gold" />
        </View>
        <Text role="heading" variant="header" color="white" style={styles.title}>
          {section.title}
        </Text>
      </View>
      <Text style={styles.text}>{section.text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.gutter, borderRadius: radius.sheet, backgroundColor: night.glass },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: night.goldGlass,
  },
  title: { flex: 1 },
  text: { color: night.text, lineHeight: 23 },
});
