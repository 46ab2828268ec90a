import type { PlanDetail } from '@contract/plans';
import { useState, type ReactElement } from 'react';

import { changePlan, usePlan } from '@/api/plans';
import { useSession } from '@/auth/session';
import { goBack } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/state/States';
import { useStrings } from '@/i18n';
import { planFormStrings } from '@/i18n/en/plan-form';

import { isOver, phaseOf } from '../standing';
import { draftOf } from './draft';
import { PlanForm } from './PlanForm';

export function EditPlanScreen({ id }: { id: string }): ReactElement {
  const t = useStrings(planFormStrings);
  const { data: plan, error, refetch, isFetchedAfterMount } = usePlan(id);
  // The form starts from the server's copy: a saved one could undo a change made on another device.
  if (plan && isFetchedAfterMount) return <Editor plan={plan} />;
  return (
    <Screen title={t('edit.title')}>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}</Screen>
  );
}

function Editor({ plan }: { plan: PlanDetail }): ReactElement {
  const t = useStrings(planFormStrings);
  const userId = useSession((session) => session.userId);
  // Settled once, so that a plan which ends meanwhile doesn't take the typed text with it.
  const [initial] = useState(() => (plan.host.id === userId && !isOver(phaseOf(plan)) ? draftOf(plan) : undefined));

  if (!initial) {
    return (
      <Screen title={t('edit.title')}>
        <EmptyState icon="lock-closed-outline" title={t('closed.title')} message={t('closed.message')} />
      </Screen>
    );
  }
  return (
    <PlanForm
      initial={initial}
      published={plan}
      save={(body) => changePlan(plan.id, body)}
      onSaved={() => goBack(`/plans/${plan.id}`)}
    />
  );
}
