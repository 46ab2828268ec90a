import type { ReadingSummary } from '@contract/readings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { readingStrings } from '@/i18n/en/reading';
import { radius, space } from '@/theme';

import { night } from './night';
import { NightGround } from './NightGround';

/** A reading in a list: who it is with, and its headline or its state. */
export function ReadingLink({ reading, detail }: { reading: ReadingSummary; detail?: string }): ReactElement {
  const t = useStrings(readingStrings);
  const { id, partner, status, overall } = reading;
  const title = t('withPartner', { name: partner.display_name });
  const state = { ready: reading.headline, queued: t('brewing'), failed: t('unavailable') }[status];
  const footnote = [!reading.going_ahead && t('notGoingAhead'), detail].filter(Boolean).join(' · ');
  const scored = status === 'ready' && overall !== null;
  const spoken = [title, state, scored && t('overallSpoken', { score: overall }), footnote].filter(Boolean).join('. ');

  return (
    <Tappable role="link" aria-label={spoken} onPress={() => router.push(`/readings/${id}`)} style={styles.link}>
      <NightGround />
      <Avatar member={partner} size={44} />
      <View style={styles.words}>
        <Text variant="captionBold" color="gold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="header" color="white">
          {state}
        </Text>
        {!!footnote && (
          <Text variant="caption" numberOfLines={2} style={styles.footnote}>
            {footnote}
          </Text>
        )}
      </View>
      {scored ? (
        <Text role="none" variant="title" color="gold">
          {overall}
        </Text>
      ) : (
        <Icon name={status === 'queued' ? 'cafe-outline' : 'refresh'} size={24} color="gold" />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  words: { flex: 1, gap: 2 },
  footnote: { color: night.text },
});
