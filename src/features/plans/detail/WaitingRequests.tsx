import type { PlanDetail } from '@contract/plans';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { RowGroup } from '@/components/Row';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';
import { space } from '@/theme';

import { phaseOf } from '../standing';
import { MoveButton } from './MoveButton';
import { PersonRow } from './PersonRow';

export function WaitingRequests({ plan }: { plan: PlanDetail }): ReactElement | null {
  const t = useStrings(planStrings);
  const phase = phaseOf(plan);
  const waiting = plan.requests?.filter(({ status }) => status === 'requested') ?? [];
  const closed = phase !== 'open';
  if (closed && waiting.length === 0) return null;

  return (
    <RowGroup title={t('requests.title')}>
      <View style={styles.list}>
        {waiting.length === 0 && <Text color="secondary">{t('requests.none')}</Text>}
        {closed && <Text color="secondary">{t(phase === 'full' ? 'requests.full' : 'requests.started')}</Text>}
        {waiting.map(({ id, member, message }) => {
          const request = { planId: plan.id, requestId: id, name: member.display_name, style: styles.answer };
          return (
            <Card key={id} style={styles.card}>
              <PersonRow member={member} />
              {!!message && <Text>{message}</Text>}
              <View style={styles.answers}>
                <MoveButton action="decline" {...request} />
                <MoveButton action="confirm" {...request} disabled={closed} />
              </View>
            </Card>
          );
        })}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, paddingTop: space.xs },
  card: { paddingTop: space.md },
  answers: { flexDirection: 'row', gap: space.sm, marginTop: space.xs },
  answer: { flex: 1 },
});
