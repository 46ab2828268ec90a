import type { PlanDetail } from '@contract/plans';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Note } from '@/components/Tag';
import { useOnline } from '@/hooks/useOnline';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';

import { isOver, phaseOf } from '../standing';
import { JoinSheet } from './JoinSheet';
import { MoveButton } from './MoveButton';
import { PlanNotice } from './PlanNotice';
import { ProposalBar } from './ProposalBar';

/** The main action for someone who isn't going, under the reason when it can't be taken. */
export function JoinBar({ plan }: { plan: PlanDetail }): ReactElement {
  const t = useStrings(planStrings);
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const phase = phaseOf(plan);
  const request = plan.my_request;
  const mayAsk = phase === 'open' && !request;

  if (plan.for_two) return mayAsk ? <ProposalBar plan={plan} /> : <PlanNotice plan={plan} />;
  if (mayAsk && plan.community?.joined === false) {
    const { id, name } = plan.community;
    return (
      <>
        <Note tone="accent" icon="people-outline" label={t('community.prompt', { name })} />
        <Button label={t('community.join')} onPress={() => router.push(`/communities/${id}`)} />
      </>
    );
  }

  return (
    <>
      <PlanNotice plan={plan} />
      {mayAsk && !online && <Note icon="cloud-offline-outline" label={t('notices.offline')} />}
      {request?.status === 'requested' && !isOver(phase) ? (
        <MoveButton action="takeBack" planId={plan.id} requestId={request.id} />
      ) : (
        <Button label={t('ask.open')} disabled={!mayAsk || !online} onPress={() => setAsking(true)} />
      )}
      {asking && <JoinSheet plan={plan} onClose={() => setAsking(false)} />}
    </>
  );
}
