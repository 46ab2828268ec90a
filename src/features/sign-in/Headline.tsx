import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { space, typography } from '@/theme';

interface Props {
  lines: string[];
  accented: string;
  lead: string;
}

export function Headline({ lines, accented, lead }: Props): ReactElement {
  return (
    <View style={styles.block}>
      <Text variant="display">
        {lines.map((line) => `${line}\n`)}
        <Text color="accent" style={typography.display}>
          {accented}
        </Text>
      </Text>
      <Text color="secondary">{lead}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
});
