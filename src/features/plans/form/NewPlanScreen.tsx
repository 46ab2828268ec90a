import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { changePlan, publishPlan } from '@/api/plans';
import { useMe } from '@/api/profiles';
import { useCreateOnce } from '@/hooks/useCreateOnce';

import { newDraft, type PlanSuggestion } from './draft';
import { PlanForm } from './PlanForm';

export function NewPlanScreen({ suggestion }: { suggestion: PlanSuggestion }): ReactElement {
  const city = useMe().data?.city ?? null;
  const [initial] = useState(() => newDraft(city, suggestion));
  const publish = useCreateOnce(publishPlan, changePlan);

  return <PlanForm initial={initial} save={publish} onSaved={({ id }) => router.replace(`/plans/${id}`)} />;
}
