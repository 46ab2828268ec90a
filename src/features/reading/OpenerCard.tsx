import type { Section } from '@contract/readings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { OpenerButton } from '@/features/chat/OpenerButton';
import { colors, radius, space } from '@/theme';

/** The opener as a speech bubble: the words to say stand large, between whatever the text says around them. */
export function OpenerCard({
  section,
  line,
  planId,
}: {
  section: Section;
  line: string;
  planId: string;
}): ReactElement {
  const quoted = `“${line}”`;
  const [before, after] = section.text.split(quoted).map((part) => part.trim());
  return (
    <View style={styles.card}>
      <Text role="heading" variant="overline" color="night">
        {section.title}
      </Text>
      {!!before && <Text color="night">{before}</Text>}
      <Text role="none" selectable variant="title" color="night">
        {quoted}
      </Text>
      {!!after && <Text color="night">{after}</Text>}
      <OpenerButton planId={planId} line={line} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.sheet,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.gold,
  },
});
