import type { Notice } from '@contract/notices';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/en/inbox';
import { TOPICS } from '@/notifications/topics';
import { colors, radius, space } from '@/theme';

const PICTURE = 48;

function ageOf(instant: string): string {
  const since = (unit: 'minute' | 'hour' | 'day'): number => dayjs().diff(instant, unit);
  if (since('minute') < 1) return inboxStrings.t('age.now');
  if (since('hour') < 1) return inboxStrings.t('age.minutes', { count: since('minute') });
  if (since('day') < 1) return inboxStrings.t('age.hours', { count: since('hour') });
  return since('day') < 7 ? inboxStrings.t('age.days', { count: since('day') }) : dayjs(instant).format('MMM D, YYYY');
}

export function NoticeRow({ notice, fresh }: { notice: Notice; fresh: boolean }): ReactElement {
  const t = useStrings(inboxStrings);
  const { actor, text, link } = notice;
  // A newer server may know topics that this app doesn't.
  const icon = TOPICS[notice.topic]?.icon ?? 'notifications';
  const age = ageOf(notice.created_at);

  return (
    <Tappable
      aria-label={`${fresh ? `${t('unread')}: ` : ''}${text} ${age}`}
      onPress={() => router.push(link)}
      style={styles.row}
    >
      {actor ? (
        <View>
          <Avatar member={actor} size={PICTURE} />
          <View style={[styles.disc, styles.corner]}>
            <Icon name={icon} size={11} color="white" />
          </View>
        </View>
      ) : (
        <View style={[styles.disc, styles.picture]}>
          <Icon name={icon} size={22} color="accent" />
        </View>
      )}
      <View style={styles.words}>
        <Text variant={fresh ? 'label' : 'body'}>{text}</Text>
        <Text variant="caption" color="secondary">
          {age}
        </Text>
      </View>
      <View style={[styles.dot, fresh && styles.lit]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  picture: { width: PICTURE, height: PICTURE, backgroundColor: colors.accentSoft },
  corner: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.accent,
  },
  words: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, borderRadius: radius.round },
  lit: { backgroundColor: colors.accent },
});
