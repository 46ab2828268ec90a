import type { MemberCard } from '@contract/profiles';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { size, space } from '@/theme';

import { MemberMarks } from '../MemberMarks';

export function PersonRow({ member, trailing }: { member: MemberCard; trailing?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Tappable role="link" onPress={() => router.push(`/people/${member.id}`)} style={styles.link}>
        <Avatar member={member} size={size.target} />
        <View style={styles.who}>
          <Text variant="row" style={styles.name}>
            {member.display_name}
          </Text>
          <MemberMarks member={member} />
        </View>
      </Tappable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  who: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
