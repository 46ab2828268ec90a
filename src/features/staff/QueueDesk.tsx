import type { WaitingItem } from '@contract/staff';
import type { QueueName } from '@contract/staff-limits';
import type { ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { EmptyState, ErrorState, LoadingState } from '@/components/state/States';
import { Tag } from '@/components/Tag';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { staffStrings } from '@/i18n/en/staff';
import { colors, size, space } from '@/theme';

import { DecisionBar } from './DecisionBar';
import { QUEUE_KINDS } from './queues';
import { StandingCard } from './StandingCard';
import { useWorkQueue } from './useWorkQueue';
import { memberName, momentOf } from './wording';

const THREE_COLUMNS_FROM = 1000;

interface RowProps {
  item: WaitingItem;
  preview?: string;
  selected: boolean;
  onPress: () => void;
}

function WaitingRow({ item, preview, selected, onPress }: RowProps): ReactElement {
  return (
    <Tappable aria-current={selected} onPress={onPress} style={[styles.row, selected && styles.selected]}>
      <View style={styles.fill}>
        <Text variant="label" numberOfLines={1}>
          {memberName(item.member)}
        </Text>
        <Text variant="caption" color={item.urgent ? 'danger' : 'secondary'} numberOfLines={1}>
          {preview ?? momentOf(item.waiting_since)}
        </Text>
      </View>
      {item.urgent && <Icon name="alert-circle" color="danger" />}
    </Tappable>
  );
}

/** One item at a time above buttons that stay in place. A wide window also lists what waits. */
export function QueueDesk<Name extends QueueName>({ name }: { name: Name }): ReactElement {
  const t = useStrings(staffStrings);
  const wide = useWindowDimensions().width >= THREE_COLUMNS_FROM;
  const queue = useWorkQueue(name);
  const { query, waiting, current: item } = queue;
  const { Body, heading, preview } = QUEUE_KINDS[name];

  if (!item) {
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (query.isPending || query.hasNextPage) return <LoadingState />;
    return <EmptyState icon="checkmark-done" title={t('empty.title')} message={t('empty.message')} />;
  }

  return (
    <View style={styles.desk}>
      {wide && (
        <View style={styles.list}>
          <FlatList
            aria-label={t('upNext')}
            data={waiting}
            extraData={item.id}
            keyExtractor={({ id }) => id}
            renderItem={({ item: row }) => (
              <WaitingRow
                item={row}
                preview={preview?.(row)}
                selected={row.id === item.id}
                onPress={() => queue.open(row)}
              />
            )}
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            onEndReachedThreshold={0.2}
          />
        </View>
      )}
      <View key={item.id} style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.item, wide && styles.beside]}>
          <View style={[styles.evidence, wide && styles.fill]}>
            <View style={styles.heading}>
              {item.urgent && <Tag tone="danger" icon="alert-circle" label={t('urgent')} />}
              <Text role="heading" variant={wide ? 'title' : 'header'}>
                {heading(item)}
              </Text>
              <Text variant="caption" color="secondary">
                {t('since', { when: momentOf(item.waiting_since) })}
              </Text>
            </View>
            <Body item={item} />
          </View>
          {item.member && (
            <View style={wide && styles.standing}>
              <StandingCard member={item.member} />
            </View>
          )}
        </ScrollView>
        <DecisionBar name={name} item={item} queue={queue} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: 280, borderRightWidth: size.hairline, borderColor: colors.line },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  selected: { backgroundColor: colors.accentSoft },
  item: { padding: space.gutter, gap: space.gutter },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl },
  evidence: { gap: space.lg },
  heading: { gap: space.xs },
  standing: { width: 300 },
});
