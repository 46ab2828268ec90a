import type { OwnPlan, PlanSummary } from '@contract/plans';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { savePlanForOffline } from '@/api/plans';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Tag, type Tone } from '@/components/Tag';
import { Text } from '@/components/Text';
import { HeldTag } from '@/features/screening/HeldMarks';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';
import { space } from '@/theme';

import { MemberMarks } from './MemberMarks';
import { fullDay, nearDay, startTime } from './plan-times';
import { PlanTile } from './PlanTile';
import { isGoing, isOver, phaseOf, useRoomLabel, useStanding, type Standing } from './standing';

export type ListedPlan = PlanSummary & Partial<OwnPlan>;

const TONES: Partial<Record<Standing, Tone>> = { host: 'accent', confirmed: 'success', requested: 'warning' };

/** `withDay` is for a list that has no headings for days. */
export function PlanCard({ plan, withDay }: { plan: ListedPlan; withDay?: boolean }): ReactElement {
  const t = useStrings(planStrings);
  const phase = phaseOf(plan);
  const standing = useStanding(plan);
  const room = useRoomLabel(plan);
  const live = !isOver(phase);
  const attending = live && isGoing(standing);

  useEffect(() => {
    if (attending) savePlanForOffline(plan.id);
  }, [attending, plan.id]);

  return (
    <Card onPress={() => router.push(`/plans/${plan.id}`)} style={styles.card}>
      <View style={styles.top}>
        <PlanTile category={plan.category} photoUrl={plan.photo_url} />
        <View style={styles.words}>
          <Text
            variant="captionBold"
            color="accent"
          >{`${startTime(plan)} · ${withDay ? (nearDay(plan) ?? fullDay(plan)) : t(`categories.${plan.category}`)}`}</Text>
          <Text variant="header" numberOfLines={2}>
            {plan.title}
          </Text>
          <Text
            variant="caption"
            color="secondary"
          >{`${plan.area_name} · ${t(`kinds.${plan.for_two ? 'for_two' : plan.kind}`)}`}</Text>
        </View>
      </View>
      <HeldTag held={plan.held} />
      <View style={styles.foot}>
        <View style={[styles.line, styles.host]}>
          <Avatar member={plan.host} size={24} />
          <Text variant="captionBold" numberOfLines={1} style={styles.name}>
            {standing === 'host' ? t('you') : plan.host.display_name}
          </Text>
          <MemberMarks member={plan.host} />
        </View>
        <View style={styles.line}>
          <Text variant="captionBold" color={phase === 'cancelled' ? 'danger' : 'secondary'}>
            {room}
          </Text>
          {live && plan.waiting_count ? (
            <Tag tone="warning" label={t('waiting', { count: plan.waiting_count })} />
          ) : (
            live && standing !== 'visitor' && <Tag tone={TONES[standing]} label={t(`standings.${standing}`)} />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.md },
  top: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  host: { maxWidth: '100%', gap: 6 },
  name: { flexShrink: 1 },
});
