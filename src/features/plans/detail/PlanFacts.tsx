import type { PlanDetail } from '@contract/plans';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';
import { space } from '@/theme';

import { pinOf, writePin } from '../pin';
import { fullDay, timeRange } from '../plan-times';
import { isOver, phaseOf, useRoomLabel } from '../standing';

interface FactProps {
  icon: IconName;
  title: string;
  lines: string[];
  lineIcon?: IconName;
}

/** Its text can be selected, so that an address or a pin can be copied into a map. */
function Fact({ icon, title, lines, lineIcon }: FactProps): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={22} color="accent" />
      <View style={styles.words}>
        <Text selectable variant="row">
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} selectable color="secondary">
            {lineIcon && (
              <>
                <Icon name={lineIcon} size={14} color="secondary" />{' '}
              </>
            )}
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

function PlaceFact({ plan }: { plan: PlanDetail }): ReactElement {
  const t = useStrings(planStrings);
  if (!plan.place_name) {
    const mayJoin = !isOver(phaseOf(plan)) && (plan.my_request?.status ?? 'requested') === 'requested';
    const line = t(mayJoin ? (plan.for_two ? 'detail.lockedForTwo' : 'detail.locked') : 'detail.lockedForGood');
    return <Fact icon="location-outline" title={plan.area_name} lines={[line]} lineIcon="lock-closed" />;
  }
  const pin = pinOf(plan);
  const pinLines = pin ? [t('detail.pin', { pin: writePin(pin) })] : [];
  return <Fact icon="location-outline" title={plan.place_name} lines={[plan.area_name, ...pinLines]} />;
}

export function PlanFacts({ plan }: { plan: PlanDetail }): ReactElement {
  const t = useStrings(planStrings);
  const room = useRoomLabel(plan);
  // For a guest, a true count of taken spots could give away that someone in a block with them is going.
  const headcount =
    plan.requests || plan.kind === 'one_to_one'
      ? t('detail.taken', { taken: plan.spots - plan.spots_left, count: plan.spots })
      : t('detail.guests', { count: plan.attendees.length });
  return (
    <Card style={styles.facts}>
      <Fact icon="calendar-outline" title={fullDay(plan)} lines={[timeRange(plan)]} />
      <PlaceFact plan={plan} />
      <Fact icon="people-outline" title={room} lines={plan.for_two || isOver(phaseOf(plan)) ? [] : [headcount]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.lg },
  fact: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
