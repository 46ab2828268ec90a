import type { PlanDetail } from '@contract/plans';
import { useEffect, type ReactElement } from 'react';

import { usePlan } from '@/api/plans';
import { goBack } from '@/components/Header';
import { RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/state/QueryView';
import { isRefusal } from '@/components/state/States';
import { Note } from '@/components/Tag';
import { Text } from '@/components/Text';
import { ChatButton } from '@/features/chat/ChatButton';
import { PlanReadings } from '@/features/reading/PlanReadings';
import { OverlapNote } from '@/features/safety/OverlapNote';
import { SafetyMenu } from '@/features/safety/SafetyMenu';
import { HeldNote } from '@/features/screening/HeldMarks';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';
import { offerNotifications } from '@/notifications/offerNotifications';

import { discoverDelay } from '../plan-times';
import { isGoing, isOver, phaseOf, useStanding } from '../standing';
import { HostActions } from './HostActions';
import { JoinBar } from './JoinBar';
import { MoveButton } from './MoveButton';
import { PlanFacts } from './PlanFacts';
import { PlanHeading } from './PlanHeading';
import { PlanNotice } from './PlanNotice';
import { PlanPeople } from './PlanPeople';
import { WaitingRequests } from './WaitingRequests';

export function PlanScreen({ id }: { id: string }): ReactElement {
  const t = useStrings(planStrings);
  const query = usePlan(id);
  const shown = isRefusal(query.error) ? undefined : query.data;
  return (
    <Screen
      title={t('detail.title')}
      actions={shown && <SafetyMenu title={shown.title} type="plan" id={id} member={shown.host} afterBlock={goBack} />}
      footer={shown && mainAction(shown)}
    >
      <QueryView query={query}>{(plan) => <PlanBody plan={plan} />}</QueryView>
    </Screen>
  );
}

function mainAction(plan: PlanDetail): ReactElement | null {
  if (!plan.requests && plan.my_request?.status !== 'confirmed') return <JoinBar plan={plan} />;
  return plan.conversation_id ? <ChatButton chatId={plan.conversation_id} /> : null;
}

function PlanBody({ plan }: { plan: PlanDetail }): ReactElement {
  const t = useStrings(planStrings);
  const standing = useStanding(plan);
  const live = !isOver(phaseOf(plan));
  const takesRequests = live && standing === 'host' && !plan.for_two;
  const delay = takesRequests && discoverDelay(plan.starts_at);
  // What needs an answer, and a pair's one reading, come before the facts.
  const isAsked = plan.status === 'open' && plan.requests?.some(({ status }) => status === 'requested');
  const requests = takesRequests && <WaitingRequests plan={plan} />;
  const readings = isGoing(standing) && <PlanReadings plan={plan} />;
  useEffect(() => {
    if (standing === 'host' || standing === 'requested') void offerNotifications();
  }, [standing]);
  return (
    <>
      <PlanHeading plan={plan} />
      <HeldNote held={plan.held} editable={live} />
      <HeldNote held={plan.request_held} />
      {isGoing(standing) && <PlanNotice plan={plan} />}
      {isGoing(standing) && <OverlapNote type="plan" id={plan.id} />}
      {plan.under_review && <Note tone="warning" icon="eye-off-outline" label={t('underReview')} />}
      {isAsked && requests}
      {plan.kind === 'one_to_one' && readings}
      <PlanFacts plan={plan} />
      {!!delay && <Note icon="compass-outline" label={delay} />}
      {!isAsked && requests}
      {plan.kind !== 'one_to_one' && readings}
      {!!plan.description && (
        <RowGroup title={t('detail.about')}>
          <Text selectable>{plan.description}</Text>
        </RowGroup>
      )}
      <PlanPeople plan={plan} />
      {live && standing === 'host' && <HostActions plan={plan} />}
      {live && plan.my_request?.status === 'confirmed' && (
        <MoveButton action="leave" planId={plan.id} requestId={plan.my_request.id} />
      )}
    </>
  );
}
