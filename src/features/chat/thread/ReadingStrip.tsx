import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useReadingList } from '@/api/readings';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { NightGround } from '@/features/reading/NightGround';
import { useStrings } from '@/i18n';
import { chatStrings } from '@/i18n/en/chat';
import { readingStrings } from '@/i18n/en/reading';
import { radius, size, space } from '@/theme';

/** Leads to the reader's reading of this plan, or to the plan, which lists them, when there are several. */
export function ReadingStrip({ planId }: { planId: string }): ReactElement | null {
  const t = useStrings(chatStrings);
  const tea = useStrings(readingStrings);
  const readings = useReadingList(planId).data?.filter(({ going_ahead }) => going_ahead) ?? [];
  const [first] = readings;
  if (!first) return null;
  const single = readings.length === 1;
  const label = single
    ? tea('withPartner', { name: first.partner.display_name })
    : t('readings', { count: readings.length });

  return (
    <Tappable
      role="link"
      aria-label={label}
      onPress={() => router.push(single ? `/readings/${first.id}` : `/plans/${planId}`)}
      style={styles.strip}
    >
      <NightGround />
      <Icon name="sparkles" color="gold" />
      <Text variant="label" color="white" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {single && (
        <Text variant="label" color="gold">
          {first.status === 'queued' ? tea('brewing') : first.overall}
        </Text>
      )}
      <Icon name="chevron-forward" size={18} color="gold" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    marginTop: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  label: { flex: 1 },
});
