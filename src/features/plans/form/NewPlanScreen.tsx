import type { NewPlanBody, PlanDetail } from '@contract/plans';
import { getRandomValues } from 'expo-crypto';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';

import { asFailure } from '@/api/failure';
import { changePlan, publishPlan } from '@/api/plans';
import { useMe } from '@/api/profiles';

import { newDraft, type PlanSuggestion } from './draft';
import { PlanForm } from './PlanForm';

export function NewPlanScreen({ suggestion }: { suggestion: PlanSuggestion }): ReactElement {
  const city = useMe().data?.city ?? null;
  const [initial] = useState(() => newDraft(city, suggestion));
  const [clientId] = useState(() => uuid({ random: getRandomValues(new Uint8Array(16)) }));
  const mayExist = useRef(false);

  async function publish(body: NewPlanBody): Promise<PlanDetail> {
    try {
      const plan = await publishPlan({ ...body, client_id: clientId });
      // An attempt that got no answer may have made the plan, without what was typed since.
      return mayExist.current ? await changePlan(plan.id, body) : plan;
    } catch (error) {
      if (asFailure(error).status === 0) mayExist.current = true;
      throw error;
    }
  }

  return <PlanForm initial={initial} save={publish} onSaved={({ id }) => router.replace(`/plans/${id}`)} />;
}
