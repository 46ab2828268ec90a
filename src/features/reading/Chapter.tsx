import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { space } from '@/theme';

import { night } from './night';

export function Chapter({ title, hint, children }: { title: string; hint: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.chapter}>
      <View style={styles.head}>
        <Text variant="title" color="white">
          {title}
        </Text>
        <Text style={styles.hint}>{hint}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chapter: { gap: space.md, paddingTop: space.gutter },
  head: { gap: 2, paddingHorizontal: space.sm },
  hint: { color: night.text },
});
